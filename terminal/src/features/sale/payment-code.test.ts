import { expect, test } from '@jest/globals';
import { parsePaymentCode } from './payment-code.ts';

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

test.each(['', '0482193', '048219377', TOKEN.slice(1), 'WIFI:S:Station;;'])(
  '%j is not a payment code',
  (text) => {
    expect(parsePaymentCode(text)).toBeUndefined();
  },
);
