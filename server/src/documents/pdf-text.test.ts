import { expect, test } from '@jest/globals';
import { toPrintableText } from './pdf-text.ts';

test.each([
  ['Sènami Ɖɔsu', 'Sènami Dosu'],
  ['Merci🙏🏿', 'Merci'],
  ['=1+1 <b> #2', '=1+1 <b> #2'],
])('%s is printed as %s', (text, expected) => {
  expect(toPrintableText(text)).toBe(expected);
});
