import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, renderWallet, typeText } from '../../../testing/render-app.tsx';

const POINTS = {
  pointsBalance: 120,
  minConvert: 100,
  uvPerPoint: '1.15',
  pointsPerUvSpent: '0.01',
};

async function typePoints(text) {
  await renderWallet({ 'GET /points': () => POINTS }, { path: '/points' });
  await typeText('Points to convert', text);
}

test('100 points at 1.15 are previewed as 115 UV', async () => {
  await typePoints('100');

  expect(screen.getByTestId('conversion-preview')).toHaveTextContent('You receive115 UV');
});

test.each([
  ['99', 'Convert at least 100 points.'],
  ['121', 'You do not have that many points.'],
])('converting %s of 120 points is refused before the PIN', async (text, expectedMessage) => {
  await typePoints(text);

  await pressButton('Convert');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
