import { defineStrings } from '../../../platform/i18n.ts';

export const useDriverStrings = defineStrings('fleet-drivers', {
  fr: {
    title: 'Conducteur',
    invite: 'Inviter un conducteur',
    inviteAdvice:
      'Le conducteur paiera du carburant avec votre solde, sans le voir. Il garde sa propre carte et son code PIN.',
    name: 'Nom',
    phone: 'Numéro de téléphone',
    limitHint: 'Vous pourrez ajouter d’autres règles ensuite.',
    send: 'Envoyer l’invitation',
    invitePinAdvice: 'Pour laisser {{name}}, au {{phone}}, payer avec votre solde.',
    invited: 'Invité',
    expired: 'Invitation expirée',
    active: 'Actif',
    frozen: 'Gelé',
    removed: 'Retiré',
    invitedAdvice:
      'Le conducteur a {{dayCount}}\u00A0jours pour accepter dans son application, en s’inscrivant d’abord si besoin.',
    inviteAgain: 'Inviter de nouveau',
    editRules: 'Modifier',
    freeze: 'Geler la carte',
    unfreeze: 'Réactiver la carte',
    unfreezePinAdvice: 'Pour laisser {{name}} payer de nouveau.',
    remove: 'Retirer ce conducteur',
    removeAction: 'Retirer',
    removeAdvice:
      '{{name}} ne pourra plus payer avec votre carte. Un plein déjà approuvé sera tout de même payé.',
  },
  en: {
    title: 'Driver',
    invite: 'Invite a driver',
    inviteAdvice:
      'The driver will pay for fuel from your balance, without seeing it. They keep their own card and PIN.',
    name: 'Name',
    phone: 'Phone number',
    limitHint: 'You can add other rules next.',
    send: 'Send the invitation',
    invitePinAdvice: 'To let {{name}}, on {{phone}}, pay from your balance.',
    invited: 'Invited',
    expired: 'Invitation expired',
    active: 'Active',
    frozen: 'Frozen',
    removed: 'Removed',
    invitedAdvice:
      'The driver has {{dayCount}} days to accept in their own app, after signing up if need be.',
    inviteAgain: 'Invite again',
    editRules: 'Edit',
    freeze: 'Freeze the card',
    unfreeze: 'Unfreeze the card',
    unfreezePinAdvice: 'To let {{name}} pay again.',
    remove: 'Remove this driver',
    removeAction: 'Remove',
    removeAdvice:
      '{{name}} will no longer be able to pay with your card. A fill that is already approved will still be paid.',
  },
});
