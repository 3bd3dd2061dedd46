import { execFileSync } from 'node:child_process';
import { formatOpeningWeek } from '@fuel-card/domain/opening-hours';
import { expect, test } from '@jest/globals';
import { parseOpeningHours } from './opening-hours.ts';

test.each([
  '24/7',
  'off',
  'Mo-Fr 06:00-22:00; Sa 08:00-24:00',
  'Mo-Sa 07:00-12:30,15:00-19:00',
  'Mo-Th 06:00-22:00, Fr 06:00-02:00, Sa 08:00-20:00',
  'Su 18:00-02:00',
  'Mo-Fr 00:00-24:00; Sa-Su 09:00-24:00',
])('%s is written back unchanged', (text) => {
  expect(formatOpeningWeek(parseOpeningHours(text))).toBe(text);
});

test.each([
  ['24h/24', '24/7'],
  ['24H', '24/7'],
  ['Ouvert 24h/24 et 7j/7', '24/7'],
  ['7j/7 - 24 h sur 24', '24/7'],
  ['6h-22h', 'Mo-Su 06:00-22:00'],
  ['6h – 22h30, 7j/7', 'Mo-Su 06:00-22:30'],
  ['Tous les jours de 6 h à minuit', 'Mo-Su 06:00-24:00'],
  ['lun-sam 6h-22h', 'Mo-Sa 06:00-22:00'],
  ['LUN.-SAM. : 06H00 - 22H00', 'Mo-Sa 06:00-22:00'],
  ['Du lundi au samedi, de 6h à 22h', 'Mo-Sa 06:00-22:00'],
  ['6h-22h du lundi au samedi', 'Mo-Sa 06:00-22:00'],
  ['lun-sam 6h-22h, dim fermé', 'Mo-Sa 06:00-22:00'],
  ['6h-22h, fermé le dimanche', 'Mo-Sa 06:00-22:00'],
  ['24h/24 sauf dimanche et jours fériés', 'Mo-Sa 00:00-24:00'],
  ['lun-ven 7h-12h et 15h-19h', 'Mo-Fr 07:00-12:00,15:00-19:00'],
  ['lun-ven 6h-22h / week-end 8h-20h', 'Mo-Fr 06:00-22:00; Sa-Su 08:00-20:00'],
  ['lun-ven 6h-22h sam et dim 8h-20h', 'Mo-Fr 06:00-22:00; Sa-Su 08:00-20:00'],
  ['lun-ven 6h-22h\r\nsam 8h-20h', 'Mo-Fr 06:00-22:00; Sa 08:00-20:00'],
  ['Monday to Friday 6.30-21.00', 'Mo-Fr 06:30-21:00'],
  ['Mo-Sa 07:30-12:30; 14:30-18:30', 'Mo-Sa 07:30-12:30,14:30-18:30'],
  ['Mo-Sa 07:00-13:00; Mo-Sa 15:00-19:30', 'Mo-Sa 07:00-13:00,15:00-19:30'],
  ['Mo-Sa 06:00-21:00; Su,PH 08:00-20:00', 'Mo-Sa 06:00-21:00; Su 08:00-20:00'],
  ['Mo-Sa 06:00-21:00; PH off; Dec 25 off', 'Mo-Sa 06:00-21:00'],
])('%j is read as %s', (text, expected) => {
  expect(formatOpeningWeek(parseOpeningHours(text))).toBe(expected);
});

test.each([
  '',
  'unknown',
  'sur rendez-vous',
  '7j/7',
  'lun-sam',
  'dim fermé',
  'PH off',
  '6h',
  '6h-99h',
  'Apr-Oct: 00:00-24:00',
  'Mo-Su 06:00+',
])('%j is unknown, not closed', (text) => {
  expect(parseOpeningHours(text)).toBeNull();
});

test('hours past midnight belong to the day on which they start', () => {
  const friday = [{ startMinute: 6 * 60, endMinute: 26 * 60 }];
  expect(parseOpeningHours('Fr 06:00-02:00')).toEqual([[], [], [], [], friday, [], []]);
});

test("the week does not depend on the process's time zone", () => {
  const text = 'Mo-Sa 06:00-02:30';
  const script = `
    import { parseOpeningHours } from '${new URL('opening-hours.ts', import.meta.url)}';
    console.log(JSON.stringify(parseOpeningHours('${text}')));`;
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { TZ: 'Pacific/Chatham' },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toEqual(parseOpeningHours(text));
});
