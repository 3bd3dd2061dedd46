import { globSync } from 'node:fs';
import { join } from 'node:path';
import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { getI18n } from 'react-i18next';
import { defineStrings } from './i18n.ts';

const addResourceBundle = jest.spyOn(getI18n(), 'addResourceBundle');
for (const path of globSync(join(__dirname, '../**/*strings.ts'))) jest.requireActual(path);
const namespaces = addResourceBundle.mock.calls
  .filter(([language]) => language === 'fr')
  .map(([, namespace]) => namespace);

function getPlaceholdersByKey(language, namespace) {
  const entries = Object.entries(getI18n().getResourceBundle(language, namespace))
    // `defineStrings` derives these keys, for French only.
    .filter(([key]) => !key.endsWith('_zero'));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

test('no two string files share a namespace', () => {
  expect(namespaces).toEqual([...new Set(namespaces)]);
});

test.each(namespaces)('%s has the same keys and placeholders in both languages', (namespace) => {
  expect(getPlaceholdersByKey('en', namespace)).toEqual(getPlaceholdersByKey('fr', namespace));
});

test("a holder's text is inserted as it is", async () => {
  const useStrings = defineStrings('test', { fr: { to: 'À {{name}}' }, en: { to: 'To {{name}}' } });
  const { result } = await renderHook(useStrings);

  expect(result.current('to', { name: "<b>N'Da $t(to) $&" })).toBe("To <b>N'Da $t(to) $&");
});

test('zero takes the singular in French on an engine without Intl.PluralRules', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect(getI18n().t('unit', { ns: 'points', lng: 'fr', count: 0 })).toBe('point');
});
