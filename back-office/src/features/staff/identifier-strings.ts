import { defineStrings } from '../../platform/strings.ts';
import { approvalRequestStrings } from '../../ui/approval/strings.ts';
import { uiStrings } from '../../ui/strings.ts';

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
