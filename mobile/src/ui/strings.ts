import { defineStrings } from '../platform/i18n.ts';

export const useCommonStrings = defineStrings('common', {
  fr: {
    back: 'Retour',
    close: 'Fermer',
    cancel: 'Annuler',
    continue: 'Continuer',
    done: 'Terminé',
    retry: 'Réessayer',
    backToHome: 'Retour à l’accueil',
    loading: 'Chargement…',
    loadFailed: 'Chargement impossible',
    loadFailedAdvice: 'Votre argent n’est pas concerné. Réessayez dans un instant.',
    connectionNeeded: 'Connexion requise',
    reloadsWhenOnline: 'Cet écran se chargera dès le retour de la connexion.',
    deleteDigit: 'Effacer le dernier chiffre',
    pinProgress: 'Chiffres saisis\u00A0: {{typedCount}} sur {{length}}',
  },
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    continue: 'Continue',
    done: 'Done',
    retry: 'Try again',
    backToHome: 'Back to Home',
    loading: 'Loading…',
    loadFailed: 'This could not be loaded',
    loadFailedAdvice: 'Your money is not affected. Try again in a moment.',
    connectionNeeded: 'Connection needed',
    reloadsWhenOnline: 'This screen will load as soon as the connection is back.',
    deleteDigit: 'Delete the last digit',
    pinProgress: '{{typedCount}} of {{length}} digits entered',
  },
});

/** Keyed by the `problem` that `parseAmount`, `parseDecimal` and `parsePhone` return. */
export const useInputProblemStrings = defineStrings('input-problems', {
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
});
