import { defineStrings } from '../../../platform/strings.ts';

export const reviewStrings = defineStrings({
  fr: {
    title: 'Écarts',
    description:
      'Écarts des relevés, notifications inattendues et ventes tardives. Chacun se règle une seule fois.',
    empty: 'Aucun écart à traiter.',
    search: 'Référence, opérateur, station',
    columns: { kind: 'Écart', parties: 'Concerne', expected: 'Recharge', reported: 'Déclaré' },
    kinds: {
      paid_not_credited: 'Payé, non crédité',
      credited_not_paid: 'Crédité, non payé',
      amount_mismatch: 'Autre montant',
      duplicate_payment: 'Doublon',
      unknown_reference: 'Référence inconnue',
      failure_after_success: 'Échec après un succès',
      payer_erased: 'Payé pour un compte supprimé',
      late_charge: 'Vente tardive',
    },
    explanations: {
      paid_not_credited: 'L’opérateur a encaissé cette recharge, mais la carte n’a rien reçu.',
      credited_not_paid:
        'La carte a été créditée, mais le relevé ne montre pas ce paiement. S’il date de la fin de la période, attendez le relevé suivant.',
      amount_mismatch: 'L’opérateur déclare un autre montant que celui de la recharge.',
      duplicate_payment:
        'Ce paiement figure une deuxième fois. Si le titulaire n’a payé qu’une fois, classez l’écart sans suite.',
      unknown_reference: 'Ce paiement ne correspond à aucune recharge connue.',
      failure_after_success: 'L’opérateur a annoncé un échec pour une recharge déjà créditée.',
      payer_erased: 'Cette recharge a été payée après l’effacement du compte et de son numéro.',
      late_charge: 'La station a déclaré ce plein après l’expiration de sa réservation.',
    },
    choices: {
      creditCard: 'Créditer la carte, frais déduits',
      debitCard: 'Débiter la carte',
      correctCard: 'Ajuster la carte au montant payé',
      takeLoss: 'Le réseau prend la perte à sa charge',
      takeDifference: 'Porter la différence au compte du réseau',
      keepMoney: 'Porter la somme au compte du réseau',
    },
    resolutions: {
      card: 'Réglé sur la carte',
      network: 'Réglé par le réseau',
      dismissed: 'Sans suite',
      resolved_itself: 'Résolu de lui-même',
    },
    settle: 'Régler',
    settlement: 'Règlement',
    dismiss: 'Classer',
    dismissTitle: 'Classer sans suite',
    dismissDescription: 'L’écart est clos, et aucun argent ne bouge.',
    dismissed: 'Écart classé',
  },
  en: {
    title: 'Review queue',
    description:
      'Statement exceptions, unexpected callbacks and late charges. Each is settled once.',
    empty: 'Nothing awaits review.',
    search: 'Reference, operator, station',
    columns: { kind: 'Exception', parties: 'Concerns', expected: 'Top-up', reported: 'Reported' },
    kinds: {
      paid_not_credited: 'Paid, not credited',
      credited_not_paid: 'Credited, not paid',
      amount_mismatch: 'Another amount',
      duplicate_payment: 'Duplicate',
      unknown_reference: 'Unknown reference',
      failure_after_success: 'Failure after a success',
      payer_erased: 'Paid for a deleted account',
      late_charge: 'Late charge',
    },
    explanations: {
      paid_not_credited: 'The operator collected this top-up, but the card received nothing.',
      credited_not_paid:
        'The card was credited, but the statement does not show this payment. If it is from the end of the period, wait for the next statement.',
      amount_mismatch: 'The operator reports another amount than the top-up’s.',
      duplicate_payment:
        'This payment is listed a second time. If the holder paid only once, dismiss it.',
      unknown_reference: 'This payment matches no known top-up.',
      failure_after_success:
        'The operator reported a failure for a top-up that was already credited.',
      payer_erased: 'This top-up was paid after its account and phone number were erased.',
      late_charge: 'The station reported this fill after its hold had lapsed.',
    },
    choices: {
      creditCard: 'Credit the card, less the fee',
      debitCard: 'Debit the card',
      correctCard: 'Bring the card to the amount paid',
      takeLoss: 'The network takes the loss',
      takeDifference: 'Book the difference to the network’s account',
      keepMoney: 'Book the money to the network’s account',
    },
    resolutions: {
      card: 'Settled on the card',
      network: 'Settled by the network',
      dismissed: 'Dismissed',
      resolved_itself: 'Resolved itself',
    },
    settle: 'Settle',
    settlement: 'Settlement',
    dismiss: 'Dismiss',
    dismissTitle: 'Dismiss this exception',
    dismissDescription: 'The exception is closed, and no money moves.',
    dismissed: 'Exception dismissed',
  },
});
