import { defineStrings } from '../../platform/strings.ts';
import { approvalRequestStrings } from '../../ui/approval/strings.ts';
import { uiStrings } from '../../ui/strings.ts';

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
      admin: 'Administration : tout, dont le réseau et le personnel',
      finance: 'Finance : la comptabilité',
      support: 'Assistance : les titulaires et les commandes',
    },
    active: 'Peut se connecter',
    status: 'État',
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
    log: {
      title: 'Journal',
      description: 'Qui a modifié quoi, et qui a consulté quel titulaire. Rien ne s’y efface.',
      empty: 'Les actions du personnel apparaîtront ici.',
      date: 'Date',
      member: 'Auteur',
      action: 'Action',
      subject: 'Objet',
      details: 'Détails',
      serverCommand: 'Commande serveur',
      describeHolder: (name: string) => `Titulaire : ${name}`,
      yes: 'oui',
      no: 'non',
    },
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
    status: 'Status',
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
    log: {
      title: 'Log',
      description: 'Who changed what, and who looked at which holder. Nothing in it can be erased.',
      empty: 'Staff actions will appear here.',
      date: 'Date',
      member: 'Staff member',
      action: 'Action',
      subject: 'Subject',
      details: 'Details',
      serverCommand: 'Server command',
      describeHolder: (name) => `Holder: ${name}`,
      yes: 'yes',
      no: 'no',
    },
  },
});

export const staffIdentifierStrings = defineStrings({
  fr: {
    refusals: {
      wrong_credentials:
        'Adresse, mot de passe ou code incorrect. Un code ne sert qu’une fois. Après 5 échecs, patientez 15 minutes.',
      invitation_invalid:
        'Ce lien a expiré ou a déjà servi. Demandez-en un autre à un administrateur.',
      own_access: 'Seul un autre administrateur peut modifier votre accès.',
    },
    logActions: {
      signed_in: 'Connexion',
      sign_in_locked: 'Connexion verrouillée',
      member_invited: 'Collègue invité',
      member_enrolled: 'Accès activé',
      member_updated: 'Collègue modifié',
      member_reset: 'Accès réinitialisé',
    },
    logFields: { email: 'E-mail', fullName: 'Nom', role: 'Rôle' },
    logValues: { role: uiStrings.fr.roles, kind: approvalRequestStrings.fr.kinds },
  },
  en: {
    refusals: {
      wrong_credentials:
        'Wrong address, password or code. A code works only once. After 5 failures, wait 15 minutes.',
      invitation_invalid: 'This link has expired or has been used. Ask an admin for another.',
      own_access: 'Only another admin can change your access.',
    },
    logActions: {
      signed_in: 'Signed in',
      sign_in_locked: 'Sign-in locked',
      member_invited: 'Colleague invited',
      member_enrolled: 'Access activated',
      member_updated: 'Colleague edited',
      member_reset: 'Access reset',
    },
    logFields: { email: 'Email', fullName: 'Name', role: 'Role' },
    logValues: { role: uiStrings.en.roles, kind: approvalRequestStrings.en.kinds },
  },
});
