import { formatNumber } from '@fuel-card/domain/format';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@fuel-card/domain/import-limits';
import { defineStrings } from '../../platform/strings.ts';

function formatFrenchRows(count: number): string {
  return `${formatNumber(count, 'fr')} ${count > 1 ? 'lignes' : 'ligne'}`;
}

function formatEnglishRows(count: number): string {
  return `${formatNumber(count, 'en')} ${count === 1 ? 'row' : 'rows'}`;
}

export const importStrings = defineStrings({
  fr: {
    fileTitle: '1. Fichier',
    fileHint: `CSV ou XLSX, jusqu’à ${MAX_IMPORT_MEGABYTES} Mo et ${formatFrenchRows(MAX_IMPORT_ROWS)}`,
    dropFile: 'Déposez un fichier ici',
    chooseFile: 'Choisir un fichier',
    reading: 'Lecture du fichier',
    columnsTitle: '2. Colonnes',
    columnsHint: 'Indiquez la colonne du fichier qui contient chaque information.',
    noColumn: 'Aucune colonne',
    columnRequired: 'Choisissez une colonne',
    previewTitle: '3. Aperçu',
    previewOutdated: 'Vérifiez le fichier avec ces réglages pour voir l’aperçu.',
    check: 'Vérifier',
    describeReadyRows: (count: number) => `Aucune erreur. ${formatFrenchRows(count)} à importer.`,
    describeSkippedRows: (count: number) => `Hors import\u00A0: ${formatFrenchRows(count)}.`,
    describeErrors: (count: number) =>
      `${formatNumber(count, 'fr')} ${count > 1 ? 'erreurs' : 'erreur'}. Rien n’est importé tant qu’il en reste une : corrigez le fichier, puis choisissez-le à nouveau.`,
    describeIgnoredSheets: (names: string) =>
      `Une seule feuille est lue. Non lues\u00A0: ${names}.`,
    describeCommit: (count: number) => `Importer ${formatFrenchRows(count)}`,
    errorColumns: {
      rowNumber: 'Ligne',
      field: 'Information',
      value: 'Valeur',
      problem: 'Problème',
    },
    errorsTitle: 'Erreurs par ligne',
    problems: {
      empty: 'La cellule est vide.',
      extra_cells:
        'La ligne a plus de cellules que l’en-tête. Mettez entre guillemets les textes qui contiennent le séparateur.',
      not_a_number: 'Ce n’est pas un nombre.',
      has_decimals: 'Un montant n’a pas de décimales.',
      negative: 'Le montant est négatif.',
      out_of_range: 'Le nombre est hors limites.',
      ambiguous_number:
        'Milliers ou décimales\u00A0? D’autres lignes emploient ce signe pour les décimales. Écrivez le nombre sans séparateur.',
      rounded_identifier: 'Le tableur a arrondi cet identifiant. Reprenez le fichier d’origine.',
      not_a_date: 'Ce n’est pas une date. Écrivez-la ainsi\u00A0: 2027-01-31.',
      ambiguous_date:
        'Le jour et le mois peuvent s’inverser. Écrivez la date ainsi\u00A0: 2027-01-31.',
      outside_period: 'La date est hors de la période choisie.',
    },
    refusals: {
      file_too_large: `Ce fichier dépasse ${MAX_IMPORT_MEGABYTES} Mo. Découpez-le.`,
      too_many_rows: `Ce fichier dépasse ${formatFrenchRows(MAX_IMPORT_ROWS)}. Découpez-le.`,
      content_too_large:
        'Ce fichier est trop volumineux une fois ouvert. N’en gardez que le tableau, et enregistrez-le en CSV.',
      unreadable_file:
        'Ce fichier est illisible. Enregistrez-le en CSV ou en XLSX, sans mot de passe.',
      unclosed_quote: 'Un guillemet ouvert à la ligne %{rowNumber} n’est pas refermé.',
      no_rows: 'Ce fichier n’a aucune ligne de données sous un en-tête.',
      invalid_rows: 'Le fichier contient des erreurs. Rien n’a été importé.',
    },
  },
  en: {
    fileTitle: '1. File',
    fileHint: `CSV or XLSX, up to ${MAX_IMPORT_MEGABYTES} MB and ${formatEnglishRows(MAX_IMPORT_ROWS)}`,
    dropFile: 'Drop a file here',
    chooseFile: 'Choose a file',
    reading: 'Reading the file',
    columnsTitle: '2. Columns',
    columnsHint: 'Say which column of the file holds each field.',
    noColumn: 'No column',
    columnRequired: 'Choose a column',
    previewTitle: '3. Preview',
    previewOutdated: 'Check the file with these settings to see the preview.',
    check: 'Check',
    describeReadyRows: (count) => `No errors. ${formatEnglishRows(count)} to import.`,
    describeSkippedRows: (count) => `Left out: ${formatEnglishRows(count)}.`,
    describeErrors: (count) =>
      `${formatNumber(count, 'en')} ${count === 1 ? 'error' : 'errors'}. Nothing is imported while one remains: correct the file, then choose it again.`,
    describeIgnoredSheets: (names) => `Only one sheet is read. Not read: ${names}.`,
    describeCommit: (count) => `Import ${formatEnglishRows(count)}`,
    errorColumns: { rowNumber: 'Row', field: 'Field', value: 'Value', problem: 'Problem' },
    errorsTitle: 'Errors by row',
    problems: {
      empty: 'The cell is empty.',
      extra_cells:
        'The row has more cells than the header. Put quotes around text that contains the separator.',
      not_a_number: 'This is not a number.',
      has_decimals: 'An amount has no decimals.',
      negative: 'The amount is negative.',
      out_of_range: 'The number is out of range.',
      ambiguous_number:
        'Thousands or decimals? Other rows use this mark for decimals. Write the number without a separator.',
      rounded_identifier: 'A spreadsheet program has rounded this id. Use the original file.',
      not_a_date: 'This is not a date. Write it as 2027-01-31.',
      ambiguous_date: 'The day and the month could be either way round. Write it as 2027-01-31.',
      outside_period: 'The date is outside the chosen period.',
    },
    refusals: {
      file_too_large: `This file is over ${MAX_IMPORT_MEGABYTES} MB. Split it.`,
      too_many_rows: `This file has over ${formatEnglishRows(MAX_IMPORT_ROWS)}. Split it.`,
      content_too_large:
        'This file is too large once opened. Keep only the table, and save it as CSV.',
      unreadable_file: 'This file cannot be read. Save it as CSV or XLSX, with no password.',
      unclosed_quote: 'A quote that opens on row %{rowNumber} is never closed.',
      no_rows: 'This file has no rows of data under a header.',
      invalid_rows: 'The file has errors. Nothing was imported.',
    },
  },
});
