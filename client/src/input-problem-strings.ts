/** Keyed by the `problem` that `parseAmount`, `parseDecimal` and `parsePhone` return. */
export const INPUT_PROBLEM_STRINGS = {
  fr: {
    empty: 'Ce champ est obligatoire.',
    not_a_number: 'Saisissez un nombre en chiffres.',
    has_decimals: 'Saisissez un nombre entier, sans décimales.',
    too_many_decimals: 'Ce nombre a trop de décimales.',
    too_large: 'Ce nombre est trop grand.',
    not_a_mobile_number: 'Ce n’est pas un numéro de mobile valide.',
    country_not_allowed: 'Les numéros de ce pays ne sont pas acceptés.',
  },
  en: {
    empty: 'This field is required.',
    not_a_number: 'Enter a number, using digits.',
    has_decimals: 'Enter a whole number, with no decimals.',
    too_many_decimals: 'This number has too many decimals.',
    too_large: 'This number is too large.',
    not_a_mobile_number: 'This is not a valid mobile number.',
    country_not_allowed: 'Numbers from this country are not accepted.',
  },
} as const;
