import { defineStrings } from '../../platform/i18n.ts';

/** Each `DeletionBlocker` is a key. */
export const useDeletionStrings = defineStrings('account-deletion', {
  fr: {
    balance: 'Il reste de l’argent sur votre carte. Dépensez-le ou faites-vous rembourser d’abord.',
    held_funds: 'Une somme est réservée sur votre carte. Attendez qu’elle soit libérée.',
    pending_top_up: 'Une recharge est en attente. Attendez son résultat.',
    pending_payment: 'Un paiement est en cours à la pompe. Terminez-le d’abord.',
    open_order: 'Une commande vous attend. Retirez-la ou annulez-la d’abord.',
    seeRefund: 'Me faire rembourser',
    seeOrders: 'Voir mes commandes',
    isFinal: 'La suppression est définitive',
    pointsLost_one: 'Vous perdrez {{points}} point',
    pointsLost_other: 'Vous perdrez {{points}} points',
    erased: 'Ce qui est effacé',
    erasedAdvice: 'Votre nom, votre numéro, vos notes, vos alertes et vos véhicules.',
    kept: 'Ce qui est conservé',
    keptAdvice: 'Les opérations, sans votre nom. Un remboursement déjà demandé vous sera versé.',
    confirm: 'Supprimer définitivement',
    pinAdvice: 'Pour supprimer définitivement votre compte.',
    deleted: 'Votre compte a été supprimé',
  },
  en: {
    balance: 'There is still money on your card. Spend it or have it refunded first.',
    held_funds: 'Some money is reserved on your card. Wait until it is released.',
    pending_top_up: 'A top-up is pending. Wait for its result.',
    pending_payment: 'A payment is in progress at the pump. Finish it first.',
    open_order: 'An order is waiting for you. Collect it or cancel it first.',
    seeRefund: 'Get a refund',
    seeOrders: 'See my orders',
    isFinal: 'Deleting cannot be undone',
    pointsLost_one: 'You will lose {{points}} point',
    pointsLost_other: 'You will lose {{points}} points',
    erased: 'What is erased',
    erasedAdvice: 'Your name, number, notes, alerts and vehicles.',
    kept: 'What is kept',
    keptAdvice:
      'The transactions, without your name. A refund already requested will still be paid.',
    confirm: 'Delete for good',
    pinAdvice: 'To delete your account for good.',
    deleted: 'Your account has been deleted',
  },
});
