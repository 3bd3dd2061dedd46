import { defineStrings } from '../../platform/i18n.ts';

export const useStrings = defineStrings('sign-in', {
  fr: {
    title: 'Qui est à la pompe\u00A0?',
    noAttendants: 'Aucune équipe pour l’instant',
    noAttendantsAdvice: 'Demandez au réseau de créer le superviseur de cette station.',
    enterPin: 'Saisissez votre code PIN',
    enterCurrentPin: 'Saisissez votre code PIN actuel',
    chooseNewPin: 'Choisissez votre nouveau code PIN',
    repeatNewPin: 'Saisissez-le une seconde fois',
    pinsDiffer: 'Les deux codes PIN sont différents. Recommencez.',
    changePin: 'Changer mon code PIN',
  },
  en: {
    title: 'Who is at the pump?',
    noAttendants: 'No team yet',
    noAttendantsAdvice: 'Ask the network to create this station’s supervisor.',
    enterPin: 'Enter your PIN',
    enterCurrentPin: 'Enter your current PIN',
    chooseNewPin: 'Choose your new PIN',
    repeatNewPin: 'Enter it once more',
    pinsDiffer: 'The two PINs differ. Start again.',
    changePin: 'Change my PIN',
  },
});
