import { LANGUAGES, type Language, type Localized } from '@fuel-card/domain/language';

export const LANGUAGE_NAMES: Localized<string> = { fr: 'Français', en: 'English' };

export function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

/** Maps each key to its placeholders. `name_one` and `name_other` become `name`, with `count`. */
type PlaceholdersByKey<Strings> = {
  [Key in keyof Strings as Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key]:
    Placeholder<Strings[Key]> | (Key extends `${string}_other` ? 'count' : never);
};

type ValuesArgument<Names> = [Names] extends [never]
  ? []
  : [values: Record<Names & string, string | number>];

export type Translate<Strings> = <Key extends keyof PlaceholdersByKey<Strings> & string>(
  key: Key,
  ...values: ValuesArgument<PlaceholdersByKey<Strings>[Key]>
) => string;

type Values = Record<string, string | number>;

/** Types i18next's `t` for one namespace, so that an omitted placeholder is a type error. */
export function createTranslate<Strings>(
  t: (keys: string[], options: { count: number | undefined; replace: Values }) => string,
): Translate<Strings> {
  function translate(key: string, values: Values = {}): string {
    const count = typeof values.count === 'number' ? values.count : undefined;
    // French has a third plural form, for exact millions, which reads like `other`.
    return t([key, `${key}_other`], { count, replace: values });
  }
  return translate;
}
