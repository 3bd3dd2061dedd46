import { defineStrings } from '../../platform/i18n.ts';
import { useErrorMessages, type DescribeRefusal } from '../../wallet/error-messages.ts';

const REASONS = [
  'recovery_code',
  'sms_code_required',
  'phone_missing',
  'phone_taken',
  'recovery_not_ready',
  'request_closed',
  'already_returned',
  'sender_closed',
  'already_credited',
] as const;

const useReasonStrings = defineStrings('support-refusals', {
  fr: {
    recovery_code: 'Ce code de secours ne correspond pas à ce numéro.',
    sms_code_required: 'Le code SMS a expiré. Vérifiez à nouveau votre numéro.',
    phone_missing: 'Votre carte n’a plus de numéro. Contactez l’assistance.',
    phone_taken:
      'Ce numéro a déjà une carte. S’il vient de vous être attribué, contactez l’assistance.',
    recovery_not_ready: 'Cette demande n’est plus valable.',
    request_closed: 'Cette demande est déjà close.',
    already_returned: 'Ce transfert a déjà été renvoyé.',
    sender_closed: 'L’expéditeur a fermé son compte.',
    already_credited: 'Cette recharge vient d’être créditée.',
  },
  en: {
    recovery_code: 'This recovery code does not match this number.',
    sms_code_required: 'The SMS code has expired. Verify your number again.',
    phone_missing: 'Your card has no number. Contact support.',
    phone_taken: 'This number already has a card. If it was just assigned to you, contact support.',
    recovery_not_ready: 'This request is no longer valid.',
    request_closed: 'This request is already closed.',
    already_returned: 'This transfer has already been sent back.',
    sender_closed: 'The sender has closed their account.',
    already_credited: 'This top-up has just been credited.',
  },
});

export function useDescribeRefusal(): DescribeRefusal {
  const t = useReasonStrings();
  return (refusal) => {
    const reason = REASONS.find((knownReason) => knownReason === refusal.reason);
    return reason && t(reason);
  };
}

export function useDescribeError(): (error: unknown) => string {
  return useErrorMessages(useDescribeRefusal()).describeError;
}
