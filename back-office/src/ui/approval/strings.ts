import { defineStrings } from '../../platform/strings.ts';

export const approvalRequestStrings = defineStrings({
  fr: {
    reference: 'Référence',
    referenceHint: 'Numéro de ticket, de pièce ou de virement. Il ne sert qu’une fois.',
    submit: 'Demander la validation',
    requested: 'Demande enregistrée. Une autre personne doit la valider.',
    kinds: {
      adjustment: 'Régularisation de carte',
      review: 'Règlement d’un écart',
      payout: 'Versement à une station',
      refund: 'Remboursement',
      'order-cancellation': 'Annulation de commande',
      'transfer-reversal': 'Annulation de transfert',
    },
  },
  en: {
    reference: 'Reference',
    referenceHint: 'A ticket, voucher or bank transfer number. It can be used only once.',
    submit: 'Request approval',
    requested: 'Request saved. Another person has to approve it.',
    kinds: {
      adjustment: 'Card adjustment',
      review: 'Exception settlement',
      payout: 'Station payout',
      refund: 'Refund',
      'order-cancellation': 'Order cancellation',
      'transfer-reversal': 'Transfer reversal',
    },
  },
});
