import { defineStrings } from '../../../platform/strings.ts';

export const refundStrings = defineStrings({
  fr: {
    title: 'Remboursements',
    description:
      'Faites valider le remboursement, puis envoyez-le par Mobile Money. Le titulaire peut l’annuler jusqu’à la validation.',
    empty: 'Aucun remboursement à payer.',
    columns: { createdAt: 'Demandé le', reference: 'Référence' },
    statuses: { approved: 'À envoyer', paid: 'Payé', cancelled: 'Annulé' },
    prepare: 'Préparer le paiement',
    prepareDescription: 'N’envoyez rien pour l’instant. Le numéro s’affichera après la validation.',
    send: 'Envoyer',
    describeSending: (amount: string) =>
      `Envoyez ${amount} par Mobile Money à ce numéro, puis confirmez. Le numéro sera alors effacé.`,
    confirmSent: 'J’ai envoyé l’argent',
    paid: 'Remboursement payé',
  },
  en: {
    title: 'Refunds',
    description:
      'Have a refund approved, then send it by Mobile Money. The holder can cancel it until it is approved.',
    empty: 'No refund to pay.',
    columns: { createdAt: 'Requested', reference: 'Reference' },
    statuses: { approved: 'To send', paid: 'Paid', cancelled: 'Cancelled' },
    prepare: 'Prepare payment',
    prepareDescription: 'Do not send anything yet. The number shows once this is approved.',
    send: 'Send',
    describeSending: (amount) =>
      `Send ${amount} by Mobile Money to this number, then confirm. The number is then erased.`,
    confirmSent: 'I have sent the money',
    paid: 'Refund paid',
  },
});
