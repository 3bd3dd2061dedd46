import { defineStrings } from '../../../platform/i18n.ts';

export const useCardStrings = defineStrings('fleet-driver-cards', {
  fr: {
    title: 'Carte entreprise',
    invited: 'Vous invite comme conducteur',
    frozen: 'Carte entreprise gelée',
    frozenAdvice: 'Appelez votre responsable. Votre carte personnelle n’est pas concernée.',
    allowanceRow: 'Carte entreprise · jusqu’à\u00A0{{amount}}',
    allowance: 'Vos règles permettent encore',
    noLimit: 'Sans plafond',
    invitationAdvice:
      'Vous paierez le carburant avec l’argent de l’entreprise et votre propre code PIN. Elle verra ces achats, et jamais votre carte personnelle.',
    accept: 'Accepter l’invitation',
    decline: 'Refuser l’invitation',
    declineAction: 'Refuser',
    declineAdvice: '{{company}} n’en sera pas informé.',
    giveBack: 'Rendre cette carte',
    giveBackAction: 'Rendre',
    giveBackAdvice: 'Vous ne pourrez plus payer pour {{company}} sans une nouvelle invitation.',
    gone: 'Cette carte n’est plus disponible',
    goneAdvice:
      'Elle a été retirée, ou l’invitation a expiré. Votre carte personnelle n’est pas concernée.',
    chooseTitle: 'Payer avec',
    personal: 'Carte personnelle',
    personalAdvice: 'Votre propre solde',
  },
  en: {
    title: 'Company card',
    invited: 'Invites you as a driver',
    frozen: 'Company card frozen',
    frozenAdvice: 'Call your manager. Your personal card is not affected.',
    allowanceRow: 'Company card · up to {{amount}}',
    allowance: 'Your rules still allow',
    noLimit: 'No limit',
    invitationAdvice:
      'You will pay for fuel with the company’s money and your own PIN. It will see those sales, and never your personal card.',
    accept: 'Accept the invitation',
    decline: 'Decline the invitation',
    declineAction: 'Decline',
    declineAdvice: '{{company}} will not be told.',
    giveBack: 'Give this card back',
    giveBackAction: 'Give back',
    giveBackAdvice: 'You will need a new invitation to pay for {{company}} again.',
    gone: 'This card is no longer available',
    goneAdvice:
      'It was removed, or the invitation has expired. Your personal card is not affected.',
    chooseTitle: 'Pay with',
    personal: 'Personal card',
    personalAdvice: 'Your own balance',
  },
});
