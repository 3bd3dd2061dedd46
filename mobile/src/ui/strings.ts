import { INPUT_PROBLEM_STRINGS } from '@fuel-card/client/input-problem-strings';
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
    unsavedTitle: 'Quitter sans enregistrer\u00A0?',
    unsavedAdvice: 'Vos modifications seront perdues.',
    stay: 'Rester ici',
    leave: 'Quitter quand même',
    loading: 'Chargement…',
    loadFailed: 'Chargement impossible',
    loadFailedAdvice: 'Votre argent n’est pas concerné. Réessayez dans un instant.',
    unavailable: 'Introuvable',
    unavailableAdvice: 'Cet élément n’existe plus, ou ne concerne pas votre carte.',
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
    unsavedTitle: 'Leave without saving?',
    unsavedAdvice: 'Your changes will be lost.',
    stay: 'Stay here',
    leave: 'Leave anyway',
    loading: 'Loading…',
    loadFailed: 'This could not be loaded',
    loadFailedAdvice: 'Your money is not affected. Try again in a moment.',
    unavailable: 'Not available',
    unavailableAdvice: 'This no longer exists, or does not apply to your card.',
    connectionNeeded: 'Connection needed',
    reloadsWhenOnline: 'This screen will load as soon as the connection is back.',
    deleteDigit: 'Delete the last digit',
    pinProgress: '{{typedCount}} of {{length}} digits entered',
  },
});

/** Keyed by the `problem` that `parseAmount`, `parseDecimal` and `parsePhone` return. */
export const useInputProblemStrings = defineStrings('input-problems', INPUT_PROBLEM_STRINGS);
