import { expect, test } from '@jest/globals';
import { getOpeningStatus, getWeekMinute } from './opening-status.ts';

const createInterval = (startHour, endHour) => ({
  startMinute: startHour * 60,
  endMinute: endHour * 60,
});
const FRIDAY_OVERNIGHT = [[], [], [], [], [createInterval(6, 26)], [], []];

function getStatusAt(week, instant, timeZone = 'Africa/Porto-Novo') {
  return getOpeningStatus(week, getWeekMinute(new Date(instant), timeZone));
}

test('Fr 06:00-02:00 is open on Saturday at 01:00, until 02:00', () => {
  expect(getStatusAt(FRIDAY_OVERNIGHT, '2027-01-09T01:00+01:00')).toEqual({
    state: 'open',
    nextChange: { dayIndex: 5, dayMinute: 120, minutesFromNow: 60 },
  });
});

test('Fr 06:00-02:00 is closed on Saturday at 02:00, until the next Friday', () => {
  expect(getStatusAt(FRIDAY_OVERNIGHT, '2027-01-09T02:00+01:00')).toMatchObject({
    state: 'closed',
    nextChange: { dayIndex: 4, dayMinute: 360 },
  });
});

test('the status follows the given time zone', () => {
  const status = getStatusAt(FRIDAY_OVERNIGHT, '2027-01-09T02:00+01:00', 'Africa/Abidjan');
  expect(status.state).toBe('open');
});

test("Sunday's overnight hours continue into Monday", () => {
  const week = [[], [], [], [], [], [], [createInterval(18, 26)]];
  expect(getStatusAt(week, '2027-01-11T00:00+01:00')).toEqual({
    state: 'open',
    nextChange: { dayIndex: 0, dayMinute: 120, minutesFromNow: 120 },
  });
});

test('midnight between two open days is not a closing time', () => {
  const week = [[createInterval(0, 24)], [createInterval(0, 20)], [], [], [], [], []];
  const { nextChange } = getStatusAt(week, '2027-01-11T10:00+01:00');
  expect(nextChange).toMatchObject({ dayIndex: 1, dayMinute: 20 * 60 });
});

test('a station that never closes has no next change', () => {
  const week = Array(7).fill([createInterval(0, 24)]);
  expect(getStatusAt(week, '2027-01-10T23:59+01:00')).toEqual({ state: 'open' });
});

test('unreadable hours are unknown', () => {
  expect(getStatusAt(null, '2027-01-10T12:00+01:00')).toEqual({ state: 'unknown' });
});
