import { defineStrings } from '../../platform/strings.ts';
import { importStrings } from '../../ui/import/strings.ts';

export const booksIdentifierStrings = defineStrings({
  fr: {
    refusals: {
      ...importStrings.fr.refusals,
      approval_pending: 'Une demande attend déjà sa validation pour cet élément.',
      approval_outdated:
        'Le montant est maintenant de %{amountUv} UV. Rien n’a bougé\u00A0: rejetez cette demande, puis refaites-la.',
      already_approved: 'Cette demande est déjà validée. L’argent n’a bougé qu’une fois.',
      already_rejected: 'Cette demande a été rejetée. Rien n’a bougé.',
      already_settled: 'Cet écart est déjà réglé. Rien de plus n’a bougé.',
      second_person_required: 'Une autre personne doit valider votre demande.',
      card_closed: 'Cette carte est fermée\u00A0: elle ne peut être ni créditée ni débitée.',
      more_than_owed: 'Le réseau ne doit que %{owedUv} UV à cette station.',
      nothing_to_correct: 'Les comptes portent déjà le bon montant. Classez cet écart sans suite.',
      other_resolution_required:
        'Une correction antérieure de cette recharge a pris l’autre option. Prenez la même.',
      owed_to_holder: 'Cet argent revient au titulaire\u00A0: créditez sa carte.',
      statement_required:
        'La notification ne suffit pas. Importez d’abord le relevé de l’opérateur qui contient ce paiement.',
      refund_pending: 'Ce remboursement n’est pas encore validé. N’envoyez rien.',
      refund_approved: 'Ce remboursement est déjà validé.',
      refund_paid: 'Ce remboursement est déjà payé. N’envoyez rien.',
      refund_cancelled: 'Le titulaire a annulé ce remboursement. N’envoyez rien.',
      not_the_sender: 'L’envoi revient à la personne qui a demandé ce paiement.',
    },
    problems: {
      reference_used: 'Cette référence a déjà servi\u00A0: cherchez-la dans Validations.',
      no_card: 'Aucune carte n’a ce numéro',
      not_a_mobile_number: 'Saisissez un numéro de mobile',
      country_not_allowed: 'Ce pays n’est pas desservi',
    },
    logActions: {
      approval_requested: 'Mouvement d’argent demandé',
      approval_granted: 'Mouvement d’argent validé',
      approval_rejected: 'Mouvement d’argent rejeté',
      card_looked_up: 'Identité du titulaire consultée',
      refund_payee_viewed: 'Numéro à rembourser consulté',
      refund_paid: 'Remboursement envoyé',
      review_item_dismissed: 'Écart classé sans suite',
      statement_imported: 'Relevé importé',
    },
    logFields: {
      kind: 'Type',
      amountUv: 'Montant',
      reference: 'Référence',
      firstDay: 'Du',
      lastDay: 'Au',
      lineCount: 'Lignes',
    },
  },
  en: {
    refusals: {
      ...importStrings.en.refusals,
      approval_pending: 'A request for this already awaits approval.',
      approval_outdated:
        'The amount is now %{amountUv} UV. Nothing has moved: reject this request, then make a new one.',
      already_approved: 'This request is already approved. The money moved only once.',
      already_rejected: 'This request was rejected. Nothing has moved.',
      already_settled: 'This exception is already settled. Nothing more has moved.',
      second_person_required: 'Another person has to approve your request.',
      card_closed: 'This card is closed: it can be neither credited nor debited.',
      more_than_owed: 'The network owes this station only %{owedUv} UV.',
      nothing_to_correct: 'The books already show the right amount. Dismiss this exception.',
      other_resolution_required:
        'An earlier correction of this top-up took the other option. Take the same one.',
      owed_to_holder: 'This money is the holder’s: credit their card.',
      statement_required:
        'The callback is not enough. First import the operator’s statement that lists this payment.',
      refund_pending: 'This refund is not approved yet. Do not send anything.',
      refund_approved: 'This refund is already approved.',
      refund_paid: 'This refund is already paid. Do not send anything.',
      refund_cancelled: 'The holder has cancelled this refund. Do not send anything.',
      not_the_sender: 'The person who asked for this payment is the one to send it.',
    },
    problems: {
      reference_used: 'This reference is already used: look it up in Approvals.',
      no_card: 'No card has this number',
      not_a_mobile_number: 'Enter a mobile number',
      country_not_allowed: 'This country is not served',
    },
    logActions: {
      approval_requested: 'Movement of money requested',
      approval_granted: 'Movement of money approved',
      approval_rejected: 'Movement of money rejected',
      card_looked_up: 'Holder’s identity viewed',
      refund_payee_viewed: 'Refund’s payee viewed',
      refund_paid: 'Refund sent',
      review_item_dismissed: 'Exception dismissed',
      statement_imported: 'Statement imported',
    },
    logFields: {
      kind: 'Kind',
      amountUv: 'Amount',
      reference: 'Reference',
      firstDay: 'From',
      lastDay: 'To',
      lineCount: 'Lines',
    },
  },
});
