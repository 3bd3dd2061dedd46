import { BROKEN_RULE_TEXTS, DRIVER_RULE_NAMES } from '@fuel-card/domain/driver-rules';
import { defineStrings, useLanguage } from '../../platform/i18n.ts';
import type { DescribeRefusal } from '../../wallet/error-messages.ts';

/** Keyed by a refusal's reason, or by a field's problem. */
const FRENCH_MESSAGES = {
  driver_frozen: 'Cette carte entreprise est gelée.',
  driver_removed: 'Cette carte entreprise a été retirée.',
  company_frozen: 'Cette carte entreprise est gelée.',
  company_declined: 'La carte entreprise ne peut pas payer cet achat. Appelez votre responsable.',
  already_invited: 'Ce numéro est déjà dans votre liste de conducteurs.',
  already_driver: 'Vous pouvez déjà payer avec la carte de cette entreprise.',
  own_number: 'C’est votre propre numéro.',
  drivers: 'Votre liste de conducteurs est pleine. Retirez-en un d’abord.',
  vehicles: 'Votre liste de véhicules est pleine. Retirez-en un d’abord.',
  company_cards: 'Vous avez trop de cartes entreprise. Rendez-en une d’abord.',
  plate_taken: 'Un de vos véhicules a déjà cette plaque.',
  unknown_vehicle: 'Ce véhicule a été retiré. Choisissez-en un autre.',
  owner_required: 'Seul votre responsable peut encore corriger ce relevé.',
  pro_required: 'Cette fonction est réservée aux comptes professionnels.',
} as const;

const useStrings = defineStrings('fleet-refusals', {
  fr: FRENCH_MESSAGES,
  en: {
    driver_frozen: 'This company card is frozen.',
    driver_removed: 'This company card has been removed.',
    company_frozen: 'This company card is frozen.',
    company_declined: 'The company card cannot pay for this sale. Call your manager.',
    already_invited: 'This number is already in your list of drivers.',
    already_driver: 'You can already pay with this company’s card.',
    own_number: 'This is your own number.',
    drivers: 'Your list of drivers is full. Remove one first.',
    vehicles: 'Your list of vehicles is full. Remove one first.',
    company_cards: 'You have too many company cards. Give one back first.',
    plate_taken: 'One of your vehicles already has this plate.',
    unknown_vehicle: 'This vehicle has been removed. Choose another.',
    owner_required: 'Only your manager can still correct this reading.',
    pro_required: 'This is for professional accounts only.',
  },
});

function hasMessage(cause: string | undefined): cause is keyof typeof FRENCH_MESSAGES {
  return cause !== undefined && cause in FRENCH_MESSAGES;
}

export function useDescribeFleetRefusal(): DescribeRefusal {
  const t = useStrings();
  const language = useLanguage();
  return ({ reason, fields = {} }) => {
    const rule = DRIVER_RULE_NAMES.find((name) => name === reason);
    if (rule) return `${BROKEN_RULE_TEXTS[language][rule]}.`;
    const cause = [reason, ...Object.values(fields)].find(hasMessage);
    return cause && t(cause);
  };
}
