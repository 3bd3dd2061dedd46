import { defineStrings } from '../../platform/i18n.ts';

export const useFillStrings = defineStrings('fill', {
  fr: {
    title: 'Faire le plein',
    ceiling: 'Montant maximum',
    ceilingAdvice: 'Ce montant sera réservé. Vous ne payez que le carburant servi.',
    ceilingTooSmall: 'Ce montant est trop petit.',
    upTo: 'Jusqu’à {{litres}}',
    answerWithin: 'Temps pour répondre',
    approveTitle: 'Réserver pour le plein',
    heldTitle: 'Le pompiste peut servir',
    heldAdvice:
      'Vous pouvez ranger votre téléphone. Ce qui n’est pas servi sera libéré, au plus tard dans {{minutes}}\u00A0minutes.',
    held: 'réservés sur votre carte',
    heldOnCompanyCard: 'réservés sur la carte entreprise',
    maxCeiling: 'Vos règles permettent jusqu’à {{amount}}.',
    released: '{{amount}} non utilisés sont de nouveau disponibles.',
    voided: 'La station a annulé ce plein',
    lapsed: 'La réservation a expiré',
    voidedAdvice: 'Rien n’a été débité. Vos {{amount}} sont de nouveau disponibles.',
    lapsedAdvice:
      'Vos {{amount}} sont de nouveau disponibles. Si du carburant a été servi, il pourra être débité plus tard.',
  },
  en: {
    title: 'Fill the tank',
    ceiling: 'Maximum amount',
    ceilingAdvice: 'This amount will be held. You pay only for what is poured.',
    ceilingTooSmall: 'This amount is too small.',
    upTo: 'Up to {{litres}}',
    answerWithin: 'Time to answer',
    approveTitle: 'Hold for the fill',
    heldTitle: 'The attendant can pour',
    heldAdvice:
      'You can put your phone away. Whatever is not poured is released, within {{minutes}} minutes at most.',
    held: 'held on your card',
    heldOnCompanyCard: 'held on the company card',
    maxCeiling: 'Your rules allow up to {{amount}}.',
    released: 'The unused {{amount}} is available again.',
    voided: 'The station voided this fill',
    lapsed: 'The hold has lapsed',
    voidedAdvice: 'Nothing was charged. Your {{amount}} is available again.',
    lapsedAdvice:
      'Your {{amount}} is available again. If fuel was poured, it may be charged later.',
  },
});
