import { defineStrings } from '../platform/i18n.ts';

export const useBudgetProgressStrings = defineStrings('budget-progress', {
  fr: {
    budgetUsed: 'Part du budget dépensée',
    budgetLeft_one: 'Il reste {{amount}} pour aujourd’hui',
    budgetLeft_other: 'Il reste {{amount}} pour {{count}} jours',
    budgetExceeded: 'Budget dépassé de {{amount}}',
  },
  en: {
    budgetUsed: 'Share of the budget spent',
    budgetLeft_one: '{{amount}} left for today',
    budgetLeft_other: '{{amount}} left for {{count}} days',
    budgetExceeded: '{{amount}} over budget',
  },
});
