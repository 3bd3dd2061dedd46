import { RECOVERY_WAIT_HOURS } from '@fuel-card/domain/support';
import { defineStrings } from '../../../platform/strings.ts';

export const recoveryStrings = defineStrings({
  fr: {
    title: 'PIN oubliés',
    description:
      'Les demandes des titulaires qui n’ont pas de code de secours. Ne demandez jamais un PIN, un code SMS ou un code de secours.',
    empty: 'Aucune demande n’attend de vérification.',
    statuses: {
      pending: 'Identité à vérifier',
      approved: 'Identité vérifiée',
      completed: 'PIN remplacé',
      cancelled: 'Annulée',
      rejected: 'Refusée',
      expired: 'Expirée',
    },
    readyAt: 'Fin de l’attente',
    approve: 'Confirmer l’identité',
    approveEffect: `Le titulaire pourra choisir un nouveau PIN dans ${RECOVERY_WAIT_HOURS} heures, sur le téléphone qui a fait la demande. D’ici là, l’ancien PIN peut l’annuler.`,
    requestNumber: 'Numéro de demande',
    requestNumberHint: 'Le titulaire lit ces 8 chiffres sur son téléphone.',
    reject: 'Refuser',
    rejectEffect: 'Le PIN reste inchangé. Le titulaire peut refaire une demande.',
  },
  en: {
    title: 'PIN resets',
    description:
      'Requests from holders who have no recovery code. Never ask for a PIN, an SMS code or a recovery code.',
    empty: 'No request awaits an identity check.',
    statuses: {
      pending: 'Identity to check',
      approved: 'Identity checked',
      completed: 'PIN reset',
      cancelled: 'Cancelled',
      rejected: 'Rejected',
      expired: 'Expired',
    },
    readyAt: 'End of the wait',
    approve: 'Confirm identity',
    approveEffect: `The holder can choose a new PIN in ${RECOVERY_WAIT_HOURS} hours, on the phone that made the request. Until then, the old PIN can cancel it.`,
    requestNumber: 'Request number',
    requestNumberHint: 'The holder reads these 8 digits from their phone.',
    reject: 'Reject',
    rejectEffect: 'The PIN stays as it is. The holder can make another request.',
  },
});
