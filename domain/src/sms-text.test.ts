import { expect, test } from '@jest/globals';
import { toGsmText } from './sms-text.ts';

test('characters outside GSM-7 lose their accent or become their ASCII form', () => {
  expect(toGsmText('Reçu à l’hôtel Étoile\u202F: 5\u00A0000…')).toBe(
    "Recu à l'hotel Étoile : 5 000...",
  );
});
