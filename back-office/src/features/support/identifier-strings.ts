import { defineStrings } from '../../platform/strings.ts';
import { supportStrings } from './strings.ts';

export const supportIdentifierStrings = defineStrings({
  fr: {
    refusals: {
      account_deleted: 'Ce compte a été supprimé.',
      phone_missing: 'Cette carte n’a déjà plus de numéro.',
      phone_attached: 'Cette carte a déjà un numéro.',
      payee_missing: 'Cette carte n’a plus de numéro. Le remboursement attend le prochain.',
      card_frozen: 'Cette carte est gelée. Le remboursement attend son dégel.',
      phone_taken: 'Ce numéro appartient à une autre carte. Détachez-le d’abord de celle-ci.',
      pin_missing:
        'L’inscription n’a jamais été terminée. La personne peut simplement se réinscrire.',
      request_closed: 'Cette demande a déjà été traitée ou annulée.',
      attached_by_same_person:
        'Vous avez rattaché un numéro à cette carte\u00A0: une autre personne doit vérifier l’identité.',
      already_returned: 'Ce transfert a déjà été entièrement rendu.',
      sender_closed: 'L’expéditeur a supprimé son compte.',
      nothing_available: 'Le destinataire n’a plus de solde disponible.',
      report_closed: 'Ce signalement est déjà résolu.',
    },
    problems: {
      wrong_request_number:
        'Ce n’est pas le numéro de cette demande\u00A0: elle vient peut-être d’un autre téléphone',
    },
    logActions: {
      holder_viewed: 'Titulaire consulté',
      card_frozen: 'Carte gelée',
      card_unfrozen: 'Carte dégelée',
      phone_detached: 'Numéro détaché',
      phone_attached: 'Numéro rattaché',
      recovery_approved: 'Identité vérifiée pour un PIN oublié',
      recovery_rejected: 'Demande de nouveau PIN refusée',
      gateway_queried: 'Passerelle interrogée',
      report_closed: 'Signalement clos',
    },
    logValues: { identityMethod: supportStrings.fr.identityMethods },
    logFields: {
      reason: 'Motif',
      identityMethod: 'Vérification',
      revokesRecoveryCode: 'Code de secours invalidé',
    },
  },
  en: {
    refusals: {
      account_deleted: 'This account has been deleted.',
      phone_missing: 'This card already has no number.',
      phone_attached: 'This card already has a number.',
      payee_missing: 'This card has no number. The refund waits for its next one.',
      card_frozen: 'This card is frozen. The refund waits until it is unfrozen.',
      phone_taken: 'This number belongs to another card. Detach it from that card first.',
      pin_missing: 'This sign-up was never finished. The person can simply sign up again.',
      request_closed: 'This request has already been decided or cancelled.',
      attached_by_same_person:
        'You attached a number to this card, so another person has to check the identity.',
      already_returned: 'This transfer has already been returned in full.',
      sender_closed: 'The sender has deleted their account.',
      nothing_available: 'The recipient has no available balance.',
      report_closed: 'This report is already resolved.',
    },
    problems: {
      wrong_request_number: 'This is not the request’s number: it may come from another phone',
    },
    logActions: {
      holder_viewed: 'Holder viewed',
      card_frozen: 'Card frozen',
      card_unfrozen: 'Card unfrozen',
      phone_detached: 'Number detached',
      phone_attached: 'Number attached',
      recovery_approved: 'Identity checked for a PIN reset',
      recovery_rejected: 'PIN reset rejected',
      gateway_queried: 'Gateway queried',
      report_closed: 'Report closed',
    },
    logValues: { identityMethod: supportStrings.en.identityMethods },
    logFields: {
      reason: 'Reason',
      identityMethod: 'Check',
      revokesRecoveryCode: 'Recovery code cancelled',
    },
  },
});
