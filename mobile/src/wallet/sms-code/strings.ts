import { defineStrings } from '../../platform/i18n.ts';

export const useSmsCodeStrings = defineStrings('sms-code', {
  fr: {
    codeTitle: 'Vérifiez votre numéro',
    codeSentTo: 'Saisissez le code à 6 chiffres envoyé au {{phone}}.',
    codeSentToCard: 'Saisissez le code à 6 chiffres envoyé au numéro de votre carte.',
    code: 'Code SMS',
    codeIncomplete: 'Le code compte 6 chiffres.',
    resendCode: 'Renvoyer le code',
    resendIn: 'Nouveau code possible dans {{countdown}}',
    codeResent: 'Nouveau code envoyé',
  },
  en: {
    codeTitle: 'Verify your number',
    codeSentTo: 'Enter the 6-digit code sent to {{phone}}.',
    codeSentToCard: 'Enter the 6-digit code sent to your card’s number.',
    code: 'SMS code',
    codeIncomplete: 'The code has 6 digits.',
    resendCode: 'Send a new code',
    resendIn: 'New code available in {{countdown}}',
    codeResent: 'New code sent',
  },
});
