import { defineStrings } from '../../platform/i18n.ts';

export const useStrings = defineStrings('attendants', {
  fr: {
    title: 'Équipe',
    supervisorsAdvice: 'Les superviseurs sont gérés par le réseau.',
    addAttendant: 'Ajouter un pompiste',
    name: 'Nom complet',
    add: 'Ajouter',
    resetPinOf: 'Réinitialiser le code PIN de {{name}}',
    resetAdvice:
      'Son code actuel ne fonctionnera plus. Vous recevrez un code provisoire à lui remettre.',
    reset: 'Réinitialiser',
    removeName: 'Retirer {{name}}',
    removeAdvice:
      'Cette personne ne pourra plus s’identifier. Ses ventes restent dans les rapports.',
    remove: 'Retirer',
    temporaryPinOf: 'Code PIN provisoire de {{name}}',
    temporaryPinAdvice:
      'Il ne s’affiche qu’une fois. À sa première connexion, le pompiste choisira son propre code.',
  },
  en: {
    title: 'Team',
    supervisorsAdvice: 'The network manages supervisors.',
    addAttendant: 'Add an attendant',
    name: 'Full name',
    add: 'Add',
    resetPinOf: 'Reset the PIN of {{name}}',
    resetAdvice: 'Their current PIN will stop working. You will get a temporary one to give them.',
    reset: 'Reset',
    removeName: 'Remove {{name}}',
    removeAdvice: 'They will no longer be able to sign in. Their sales stay in the reports.',
    remove: 'Remove',
    temporaryPinOf: 'Temporary PIN for {{name}}',
    temporaryPinAdvice:
      'It is shown only once. The attendant will choose their own PIN when they first sign in.',
  },
});
