import { expect, test } from '@jest/globals';
import { toPdfText } from './pdf-text.ts';

test.each([
  ['Sènami Ɖɔsu', 'Sènami Ɖɔsu', 'NotoSans'],
  ['Se\u0300nami d’Almeida', 'Sènami d’Almeida', 'Barlow'],
  ['Merci🙏🏿', 'Merci', 'Barlow'],
  ['=1+1 <b> #2', '=1+1 <b> #2', 'Barlow'],
])('%s is printed as %s in %s', (source, text, font) => {
  expect(toPdfText(source)).toEqual({ text, font });
});
