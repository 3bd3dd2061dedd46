import { defineStrings } from '../../platform/i18n.ts';

export const useReportStrings = defineStrings('reports', {
  fr: {
    month: 'Mois',
    format: 'Format',
    pdf: 'PDF',
    csv: 'CSV (tableur)',
    shareStatement: 'Partager le relevé',
    tooLong_pdf: 'Ce mois compte trop d’opérations pour un PDF. Choisissez le format CSV.',
    tooLong_csv: 'Ce mois compte trop d’opérations pour un relevé. Contactez l’assistance.',
    chartUnavailable: 'Le graphique n’a pas pu s’afficher. Les chiffres sont plus bas.',
    chartLabel: '{{title}}\u00A0: graphique par mois. Les chiffres suivent.',
  },
  en: {
    month: 'Month',
    format: 'Format',
    pdf: 'PDF',
    csv: 'CSV (spreadsheet)',
    shareStatement: 'Share the statement',
    tooLong_pdf: 'This month has too many transactions for a PDF. Choose CSV instead.',
    tooLong_csv: 'This month has too many transactions for a statement. Contact support.',
    chartUnavailable: 'The chart could not be drawn. The figures are below.',
    chartLabel: '{{title}}: a chart by month. The figures follow.',
  },
});
