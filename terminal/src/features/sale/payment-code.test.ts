import { expect, test } from '@jest/globals';
import { groupCodeDigits, isPassCode, parsePaymentCode } from './payment-code.ts';

const TOKEN = '0123456789abcdef'.repeat(2);

test.each([
  ['unchanged', TOKEN],
  ['in upper case with a newline', `${TOKEN.toUpperCase()}\r\n`],
  ['from a QWERTY scanner on an AZERTY device', 'à&é"\'(-è_çqbcdef'.repeat(2)],
  ['from an AZERTY scanner on a QWERTY device', ')!@#$%^&*(qbcdef'.repeat(2)],
])('a token is read %s', (_, text) => {
  expect(parsePaymentCode(text)).toBe(TOKEN);
});

test.each(['04821937', '0482 1937', '0482-1937', ' 04.82.19.37 '])(
  'the short code %j is read',
  (text) => {
    expect(parsePaymentCode(text)).toBe('04821937');
  },
);

test.each([
  [`${TOKEN}01234567`, true],
  ['0482 1937 5560', true],
  [TOKEN, false],
  ['0482 1937', false],
])('%j is a fuel pass: %s', (text, expected) => {
  expect(isPassCode(parsePaymentCode(text))).toBe(expected);
});

test.each(['', '0482193', '048219377', TOKEN.slice(1), 'WIFI:S:Station;;'])(
  '%j is not a payment code',
  (text) => {
    expect(parsePaymentCode(text)).toBeUndefined();
  },
);

function typeCode(code) {
  return [...code].reduce((text, character) => groupCodeDigits(text + character), '');
}

test('typed digits are grouped in fours', () => {
  expect(typeCode('0482193755')).toBe('0482 1937 55');
});

test('a token that a scanner types survives the grouping of its first digits', () => {
  expect(parsePaymentCode(typeCode(TOKEN))).toBe(TOKEN);
});
