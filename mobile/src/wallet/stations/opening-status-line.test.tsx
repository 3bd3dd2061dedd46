import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { OpeningStatusLine } from './opening-status-line.tsx';

const createDay = (startHour, endHour) => [
  { startMinute: startHour * 60, endMinute: endHour * 60 },
];
const WEEK = [createDay(6, 22), createDay(6, 22), createDay(0, 24), createDay(0, 24), [], [], []];

test.each([
  [0, 12, 'Open until 22:00'],
  [0, 23, 'Closed · opens at 06:00'],
  [2, 12, 'Open until Thursday midnight'],
  [3, 12, 'Open until midnight'],
  [5, 12, 'Closed · opens Monday at 06:00'],
])('on day %d at hour %d, the status reads "%s"', async (dayIndex, hour, expected) => {
  await render(<OpeningStatusLine week={WEEK} weekMinute={(dayIndex * 24 + hour) * 60} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
