import { ConnectionError } from '@fuel-card/client/api-client';
import { RefusalError } from '@fuel-card/domain/refusal';
import { MINUTE_SECONDS } from '@fuel-card/domain/time';
import { defineStrings } from '../platform/i18n.ts';

/** Keyed by a refusal's field problem, reason or code. */
const REFUSAL_STRINGS = {
  fr: {
    token_invalid:
      'Ce code est inconnu, déjà utilisé ou expiré. Vérifiez-le ou demandez-en un nouveau.',
    token_expired: 'Ce code a expiré. Demandez au client d’en générer un nouveau.',
    pass_unknown: 'Ce pass est inconnu. Vérifiez le numéro et le code.',
    pass_claimed: 'Ce pass est déjà réservé à une vente en cours.',
    pass_used: 'Ce pass a déjà été utilisé.',
    pass_cancelled: 'Ce pass a été annulé.',
    pass_expired: 'Ce pass a expiré.',
    pass_lapsed: 'Ce pass a déjà été présenté et n’est plus valable.',
    too_many_wrong_codes: 'Trop de codes erronés. Le code QR fonctionne toujours.',
    code_invalid: 'Ce code n’est pas valide.',
    rate_limited: 'Trop d’essais.',
    operation_cancelled: 'La connexion a été coupée et rien n’a été enregistré. Réessayez.',
    out_of_stock: 'Ce carburant est signalé en rupture.',
    not_sold: 'Cette station ne vend pas ce carburant.',
    station_inactive: 'Cette station est hors service. Contactez le réseau.',
    not_signed_in: 'Identifiez-vous pour continuer.',
    no_open_shift: 'Ouvrez un quart pour vendre.',
    sale_in_progress:
      'Une vente de ce quart est en cours. Terminez-la d’abord dans l’onglet Vente.',
    wrong_pin: 'Code PIN incorrect.',
    pin_lockout: 'Trop de codes PIN erronés.',
    temporary_pin: 'Ce code PIN est provisoire. Identifiez-vous d’abord pour choisir le vôtre.',
    repeated_digits: 'Quatre chiffres identiques se devinent trop facilement.',
    sequential_digits: 'Une suite de chiffres se devine trop facilement.',
    unchanged: 'Choisissez un code PIN différent de l’ancien.',
    supervisor_required: 'Cette action est réservée à un superviseur.',
    name_taken: 'Ce nom existe déjà dans l’équipe. Ajoutez une initiale.',
    too_many_attendants: 'L’équipe est au complet. Retirez d’abord un pompiste.',
    sale_too_old: 'Le délai de correction de cette vente est passé. Contactez le réseau.',
    figures_changed: 'Cette vente vient d’être corrigée ailleurs. Vérifiez son nouveau montant.',
    card_closed: 'Le client a supprimé son compte. Contactez le réseau.',
    order_collected: 'Cette commande a déjà été remise.',
    order_cancelled: 'Cette commande a été annulée. Ne la remettez pas.',
    not_found: 'Cet élément est introuvable dans cette station.',
  },
  en: {
    token_invalid: 'This code is unknown, already used or expired. Check it, or ask for a new one.',
    token_expired: 'This code has expired. Ask the customer to generate a new one.',
    pass_unknown: 'This pass is unknown. Check the number and the code.',
    pass_claimed: 'This pass is already reserved for a sale in progress.',
    pass_used: 'This pass was already used.',
    pass_cancelled: 'This pass was cancelled.',
    pass_expired: 'This pass has expired.',
    pass_lapsed: 'This pass was already presented, and is no longer valid.',
    too_many_wrong_codes: 'Too many wrong codes. The QR code still works.',
    code_invalid: 'This code is not valid.',
    rate_limited: 'Too many tries.',
    operation_cancelled: 'The connection dropped and nothing was recorded. Try again.',
    out_of_stock: 'This fuel is marked as out of stock.',
    not_sold: 'This station does not sell this fuel.',
    station_inactive: 'This station is out of service. Contact the network.',
    not_signed_in: 'Sign in to continue.',
    no_open_shift: 'Open a shift to sell.',
    sale_in_progress: 'A sale of this shift is in progress. Finish it first, in the Sale tab.',
    wrong_pin: 'Wrong PIN.',
    pin_lockout: 'Too many wrong PINs.',
    temporary_pin: 'This PIN is temporary. Sign in first, to choose your own.',
    repeated_digits: 'Four equal digits are too easy to guess.',
    sequential_digits: 'A run of digits is too easy to guess.',
    unchanged: 'Choose a PIN that differs from the old one.',
    supervisor_required: 'Only a supervisor can do this.',
    name_taken: 'The team already has this name. Add an initial.',
    too_many_attendants: 'The team is full. Remove an attendant first.',
    sale_too_old: 'It is too late to correct this sale. Contact the network.',
    figures_changed: 'This sale was just corrected elsewhere. Check its new amount.',
    card_closed: 'The customer has deleted their account. Contact the network.',
    order_collected: 'This order was already handed over.',
    order_cancelled: 'This order was cancelled. Do not hand it over.',
    not_found: 'This could not be found at this station.',
  },
} as const;

const useRefusalStrings = defineStrings('refusals', REFUSAL_STRINGS);

const useStrings = defineStrings('errors', {
  fr: {
    noAnswer: 'Le serveur n’a pas répondu. Vérifiez la connexion, puis réessayez.',
    unexpected: 'Cette action n’a pas abouti. Réessayez.',
    attemptsLeft_one: 'Il reste {{count}}\u00A0essai.',
    attemptsLeft_other: 'Il reste {{count}}\u00A0essais.',
    retryIn: 'Réessayez dans {{minutes}}\u00A0min.',
  },
  en: {
    noAnswer: 'The server did not answer. Check the connection, then try again.',
    unexpected: 'This did not go through. Try again.',
    attemptsLeft_one: '{{count}} try left.',
    attemptsLeft_other: '{{count}} tries left.',
    retryIn: 'Try again in {{minutes}}\u00A0min.',
  },
});

function hasRefusalString(key: string | undefined): key is keyof typeof REFUSAL_STRINGS.fr {
  return key !== undefined && key in REFUSAL_STRINGS.fr;
}

/** Returns a function that says what went wrong, and what to do. */
export function useErrorText(): (error: Error) => string {
  const t = useStrings();
  const translateRefusal = useRefusalStrings();

  return (error) => {
    if (error instanceof ConnectionError) return t('noAnswer');
    if (!(error instanceof RefusalError)) return t('unexpected');
    const { code, reason, fields = {}, attemptsLeft, retryAfterSeconds } = error.refusal;
    const key = [...Object.values(fields), reason, code].find(hasRefusalString);
    const text = key ? translateRefusal(key) : t('unexpected');
    if (retryAfterSeconds) {
      return `${text} ${t('retryIn', { minutes: Math.ceil(retryAfterSeconds / MINUTE_SECONDS) })}`;
    }
    return attemptsLeft ? `${text} ${t('attemptsLeft', { count: attemptsLeft })}` : text;
  };
}
