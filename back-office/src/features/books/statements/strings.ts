import { formatNumber } from '@fuel-card/domain/format';
import { defineStrings } from '../../../platform/strings.ts';

export const statementStrings = defineStrings({
  fr: {
    title: 'Rapprochement',
    description: 'Comparez le relevé de chaque opérateur aux recharges créditées.',
    empty: 'Aucun relevé. Téléchargez-en un sur le portail de l’opérateur, puis importez-le.',
    importTitle: 'Importer un relevé',
    importDescription:
      'L’import ne déplace pas d’argent. Importer deux fois le même relevé ne crée aucun écart en double.',
    imported: 'Relevé importé',
    noOperators: 'Aucun opérateur. Ajoutez-en un avant d’importer un relevé.',
    chooseOperator: 'Choisissez l’opérateur et la période du relevé, puis son fichier.',
    operator: 'Opérateur',
    columns: {
      period: 'Période',
      importedAt: 'Importé le',
      matched: 'Lignes rapprochées',
      row: 'Ligne',
      outcome: 'Résultat',
    },
    reconciled: 'Rapproché',
    describeOpenCount: (count: number) => `${formatNumber(count, 'fr')} à traiter`,
    describeOtherOperator: (count: number) =>
      `Lignes écartées car leur recharge est d’un autre opérateur\u00A0: ${formatNumber(count, 'fr')}.`,
    mostlyUnpaid:
      'La plupart des recharges de la période manquent dans ce fichier. Vérifiez l’opérateur, la période et les colonnes avant d’importer.',
    tabs: { exceptions: 'Écarts', lines: 'Toutes les lignes' },
    noExceptions: 'Toutes les lignes sont rapprochées.',
    noLines: 'Ce relevé ne contient aucun paiement.',
    outcomes: {
      matched: 'Rapproché',
      paid_not_credited: 'Payé, non crédité',
      credited_not_paid: 'Crédité, non payé',
      other_amount: 'Autre montant',
      duplicate: 'Doublon',
    },
    fields: {
      reference: 'Notre référence',
      operatorTransactionId: 'Identifiant de l’opérateur',
      amount: 'Montant brut',
      day: 'Date',
      currency: 'Devise',
      status: 'Statut',
      type: 'Type d’opération',
    },
    problems: {
      negative:
        'Le montant est négatif. Indiquez la colonne du type d’opération pour écarter les sorties, ou retirez la ligne.',
      other_currency: 'Ce n’est pas la devise du réseau.',
      unknown_status:
        'Statut inconnu. Remplacez-le par «\u00A0Réussi\u00A0» ou «\u00A0Échoué\u00A0».',
      unknown_type:
        'Type inconnu. Remplacez-le par «\u00A0Paiement\u00A0» ou «\u00A0Reversement\u00A0», ou ne choisissez aucune colonne de type.',
    },
  },
  en: {
    title: 'Reconciliation',
    description: 'Compare each operator’s statement with the top-ups that were credited.',
    empty: 'No statements yet. Download one from the operator’s portal, then import it.',
    importTitle: 'Import a statement',
    importDescription:
      'An import moves no money. Importing the same statement again raises no exception twice.',
    imported: 'Statement imported',
    noOperators: 'No operators yet. Add one before importing a statement.',
    chooseOperator: 'Choose the statement’s operator and period, then its file.',
    operator: 'Operator',
    columns: {
      period: 'Period',
      importedAt: 'Imported',
      matched: 'Matched lines',
      row: 'Row',
      outcome: 'Outcome',
    },
    reconciled: 'Reconciled',
    describeOpenCount: (count) => `${formatNumber(count, 'en')} to settle`,
    describeOtherOperator: (count) =>
      `Lines left out because their top-up is another operator’s: ${formatNumber(count, 'en')}.`,
    mostlyUnpaid:
      'Most of the period’s top-ups are missing from this file. Check the operator, the period and the columns before importing.',
    tabs: { exceptions: 'Exceptions', lines: 'All lines' },
    noExceptions: 'Every line is matched.',
    noLines: 'This statement lists no payment.',
    outcomes: {
      matched: 'Matched',
      paid_not_credited: 'Paid, not credited',
      credited_not_paid: 'Credited, not paid',
      other_amount: 'Another amount',
      duplicate: 'Duplicate',
    },
    fields: {
      reference: 'Our reference',
      operatorTransactionId: 'Operator’s transaction id',
      amount: 'Gross amount',
      day: 'Date',
      currency: 'Currency',
      status: 'Status',
      type: 'Transaction type',
    },
    problems: {
      negative:
        'The amount is negative. Choose the transaction type’s column to leave payouts out, or remove the row.',
      other_currency: 'This is not the network’s currency.',
      unknown_status: 'Unknown status. Replace it with “Successful” or “Failed”.',
      unknown_type:
        'Unknown type. Replace it with “Payment” or “Payout”, or choose no column for the type.',
    },
  },
});
