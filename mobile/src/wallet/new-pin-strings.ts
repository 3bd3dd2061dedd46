import { defineStrings } from '../platform/i18n.ts';

export const useNewPinStrings = defineStrings('new-pin', {
  fr: {
    advice: '4 chiffres pour ouvrir l’application et valider chaque paiement.',
    repeatTitle: 'Confirmez votre code PIN',
    repeatAdvice: 'Saisissez-le à nouveau. Ne le donnez à personne, pas même au pompiste.',
    repeated_digits: 'Quatre chiffres identiques se devinent trop vite. Choisissez un autre code.',
    sequential_digits: 'Une suite de chiffres se devine trop vite. Choisissez un autre code.',
    unchanged: 'C’est votre code actuel. Choisissez-en un autre.',
    mismatch: 'Les deux codes sont différents. Recommencez.',
  },
  en: {
    advice: '4 digits to open the app and to approve every payment.',
    repeatTitle: 'Confirm your PIN',
    repeatAdvice: 'Enter it again. Never give it to anyone, not even the attendant.',
    repeated_digits: 'Four equal digits are too easy to guess. Choose another PIN.',
    sequential_digits: 'A run of digits is too easy to guess. Choose another PIN.',
    unchanged: 'This is your current PIN. Choose another one.',
    mismatch: 'The two PINs are different. Start again.',
  },
});
