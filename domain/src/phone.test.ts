import { expect, test } from '@jest/globals';
import { parsePhone } from './phone.ts';

const BENIN = { country: 'BJ', allowedCountries: ['BJ'] };

test.each([
  '01 97 00 00 01',
  '97 00 00 01',
  '01.97.00.00.01',
  '01-97-00-00-01',
  '+229 97 00 00 01',
  '(+229) 01 97 00 00 01',
  '00229 0197000001',
  '2290197000001',
  '22997000001',
  '\u202A+229\u00A001\u00A097\u00A000\u00A000\u00A001\u202C',
])('%j is one Beninese number', (text) => {
  expect(parsePhone(text, BENIN)).toEqual({ isValid: true, value: '+2290197000001' });
});

test('an Ivorian number keeps its leading zero', () => {
  const region = { country: 'CI', allowedCountries: ['CI'] };
  expect(parsePhone('07 07 00 00 01', region).value).toBe('+2250707000001');
});

test.each([
  ['', 'empty'],
  ['01 21 30 12 34', 'not_a_mobile_number'],
  ['call 0197000001', 'not_a_mobile_number'],
  ['97 00', 'not_a_mobile_number'],
  ['+2250707000001', 'country_not_allowed'],
])('%j is refused as %s', (text, problem) => {
  expect(parsePhone(text, BENIN)).toEqual({ isValid: false, problem });
});
