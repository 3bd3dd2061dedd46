import { defineStrings } from '../../platform/i18n.ts';

export const useStrings = defineStrings('budget', {
  fr: {
    title: 'Budget et alertes',
    monthSpend: 'Dépensé ce mois-ci',
    monthlyLimit: 'Plafond mensuel',
    monthlyLimitHint: 'Carburant, transferts envoyés et boutique.',
    perTransactionLimit: 'Plafond par opération',
    noLimit: 'Aucun plafond',
    zeroLimit: 'Saisissez plus de 0, ou laissez vide pour n’avoir aucun plafond.',
    block: 'Bloquer au-delà d’un plafond',
    blockAdvice: 'Une dépense qui dépasse un plafond est refusée.',
    warnAdvice: 'Désactivé\u00A0: la dépense passe, et vous êtes averti.',
    alerts:
      'Chaque opération déclenche une alerte. Vous êtes aussi prévenu à {{percent}}\u00A0% du plafond mensuel.',
    save: 'Enregistrer',
    pinAdvice: 'Pour modifier votre budget.',
    saved: 'Budget enregistré',
  },
  en: {
    title: 'Budget and alerts',
    monthSpend: 'Spent so far this month',
    monthlyLimit: 'Monthly limit',
    monthlyLimitHint: 'Counts fuel, transfers sent and the shop.',
    perTransactionLimit: 'Limit per transaction',
    noLimit: 'No limit',
    zeroLimit: 'Enter more than 0, or leave it empty for no limit.',
    block: 'Block spending over a limit',
    blockAdvice: 'Anything that exceeds a limit is refused.',
    warnAdvice: 'Off: it goes through, and you are warned.',
    alerts:
      'Every transaction sends an alert. You are also told at {{percent}}% of the monthly limit.',
    save: 'Save',
    pinAdvice: 'To change your budget.',
    saved: 'Budget saved',
  },
});
