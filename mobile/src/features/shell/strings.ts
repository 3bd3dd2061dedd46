import { defineStrings } from '../../platform/i18n.ts';

export const useStrings = defineStrings('shell', {
  fr: {
    crashTitle: 'L’application a rencontré un problème',
    crashAdvice: 'Si un paiement était en cours, vérifiez votre historique avant de le refaire.',
    unreadableTitle: 'Impossible d’ouvrir votre carte',
    unreadableAdvice:
      'Le stockage sécurisé du téléphone ne répond pas. Votre argent n’est pas concerné.',
    signInAgain: 'Me reconnecter par SMS',
    notFoundTitle: 'Cet écran n’existe pas',
    notFoundAdvice: 'Le lien est peut-être ancien, ou demande une mise à jour de l’application.',
  },
  en: {
    crashTitle: 'The app ran into a problem',
    crashAdvice: 'If a payment was under way, check your history before making it again.',
    unreadableTitle: 'Your card could not be opened',
    unreadableAdvice: 'The phone’s secure storage is not answering. Your money is not affected.',
    signInAgain: 'Sign in again by SMS',
    notFoundTitle: 'This screen does not exist',
    notFoundAdvice: 'The link may be old, or may need a newer version of the app.',
  },
});
