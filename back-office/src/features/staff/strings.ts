import { defineStrings } from '../../platform/strings.ts';

export const staffStrings = defineStrings({
  fr: {
    title: 'Personnel',
    description: 'Chacun se connecte avec son mot de passe et une application d’authentification.',
    empty: 'Invitez un premier collègue.',
    identity: 'Identité et rôle',
    fullName: 'Nom complet',
    email: 'Adresse e-mail',
    role: 'Rôle',
    roleScopes: {
      admin: 'Administration\u00A0: tout, dont le réseau et le personnel',
      finance: 'Finance\u00A0: la comptabilité',
      support: 'Assistance\u00A0: les titulaires et les commandes',
    },
    active: 'Peut se connecter',
    statuses: {
      invited: 'Invité',
      enrolled: 'Actif',
      locked: 'Verrouillé',
      deactivated: 'Désactivé',
    },
    lastSignIn: 'Dernière connexion',
    invite: 'Inviter un collègue',
    createLink: 'Créer le lien',
    linkTitle: 'Lien d’activation',
    describeLink: (expiry: string) =>
      `Transmettez-le à cette seule personne. Il sert une fois, expire le ${expiry} et ne sera plus affiché.`,
    lostAccess: 'Mot de passe ou téléphone perdu',
    reset: 'Réinitialiser l’accès',
    resetEffect:
      'Le mot de passe, les codes et les sessions cessent de fonctionner. Un nouveau lien permet de réactiver l’accès.',
  },
  en: {
    title: 'Staff',
    description: 'Everyone signs in with their own password and an authenticator app.',
    empty: 'Invite a first colleague.',
    identity: 'Identity and role',
    fullName: 'Full name',
    email: 'Email address',
    role: 'Role',
    roleScopes: {
      admin: 'Admin: everything, including the network and staff',
      finance: 'Finance: the books',
      support: 'Support: holders and orders',
    },
    active: 'Can sign in',
    statuses: {
      invited: 'Invited',
      enrolled: 'Active',
      locked: 'Locked',
      deactivated: 'Deactivated',
    },
    lastSignIn: 'Last sign-in',
    invite: 'Invite a colleague',
    createLink: 'Create the link',
    linkTitle: 'Activation link',
    describeLink: (expiry) =>
      `Send it to this person only. It works once, expires on ${expiry} and will not be shown again.`,
    lostAccess: 'Lost password or phone',
    reset: 'Reset access',
    resetEffect:
      'The password, codes and sessions stop working. A new link sets the access up again.',
  },
});

export const logStrings = defineStrings({
  fr: {
    title: 'Journal',
    description: 'Qui a modifié quoi, et qui a consulté quel titulaire. Rien ne s’y efface.',
    empty: 'Les actions du personnel apparaîtront ici.',
    member: 'Auteur',
    action: 'Action',
    subject: 'Objet',
    details: 'Détails',
    serverCommand: 'Commande serveur',
    describeHolder: (name: string) => `Titulaire\u00A0: ${name}`,
    yes: 'oui',
    no: 'non',
  },
  en: {
    title: 'Log',
    description: 'Who changed what, and who looked at which holder. Nothing in it can be erased.',
    empty: 'Staff actions will appear here.',
    member: 'Staff member',
    action: 'Action',
    subject: 'Subject',
    details: 'Details',
    serverCommand: 'Server command',
    describeHolder: (name) => `Holder: ${name}`,
    yes: 'yes',
    no: 'no',
  },
});
