import { expect, test } from '@jest/globals';
import { maskName } from './transfer.ts';

test.each([
  ['Awa Dossou', 'Aw••• Do•••'],
  ['Ly Ba', 'L••• B•••'],
  ['E\u0301lodie', 'Él•••'],
  ['Jean Marie Koffi Adjovi', 'Je••• Ma••• Ko•••'],
  ['A😀😀', 'A😀•••'],
])('the name %s is masked as %s', (fullName, expected) => {
  expect(maskName(fullName)).toBe(expected);
});
