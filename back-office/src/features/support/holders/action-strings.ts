import { defineStrings } from '../../../platform/strings.ts';

export const actionStrings = defineStrings({
  fr: {
    freeze: 'Geler la carte',
    freezeEffect:
      'Les paiements s’arrêtent et tous les appareils sont déconnectés. La carte reçoit toujours de l’argent.',
    revokesRecoveryCode: 'Invalider aussi le code de secours, s’il a pu être volé',
    revokeCode: 'Invalider le code de secours',
    revokeCodeEffect:
      'À faire si le code a pu être volé. Seule l’assistance pourra alors dégeler la carte.',
    unfreeze: 'Dégeler la carte',
    unfreezeEffect:
      'Vérifiez d’abord l’identité du titulaire. Il se reconnecte ensuite avec un code SMS et son PIN.',
    detach: 'Détacher le numéro',
    detachEffect:
      'Le numéro redevient libre pour une inscription. L’argent reste sur cette carte, et ses appareils connectés le restent. Un remboursement en cours attendra le prochain numéro.',
    attach: 'Rattacher un numéro',
    attachEffect:
      'Vérifiez d’abord l’identité du titulaire. Il se connecte ensuite avec ce numéro et son PIN.',
    newPhone: 'Nouveau numéro',
  },
  en: {
    freeze: 'Freeze the card',
    freezeEffect: 'Payments stop and every device is signed out. The card still receives money.',
    revokesRecoveryCode: 'Also cancel the recovery code, if it may have been stolen',
    revokeCode: 'Cancel the recovery code',
    revokeCodeEffect:
      'Do this if the code may have been stolen. Only support can then unfreeze the card.',
    unfreeze: 'Unfreeze the card',
    unfreezeEffect:
      'Check the holder’s identity first. They then sign in with an SMS code and their PIN.',
    detach: 'Detach the number',
    detachEffect:
      'The number becomes free for a new sign-up. The money stays on this card, and its signed-in devices stay signed in. A pending refund waits for the next number.',
    attach: 'Attach a number',
    attachEffect:
      'Check the holder’s identity first. They then sign in with this number and their PIN.',
    newPhone: 'New number',
  },
});
