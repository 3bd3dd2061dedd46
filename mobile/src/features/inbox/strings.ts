import { defineStrings } from '../../platform/i18n.ts';

export const useStrings = defineStrings('inbox', {
  fr: {
    title: 'Notifications',
    unread: 'Nouveau',
    empty: 'Aucune notification',
    emptyAdvice: 'Chaque opération sur votre carte sera signalée ici.',
  },
  en: {
    title: 'Inbox',
    unread: 'New',
    empty: 'No notices yet',
    emptyAdvice: 'Every transaction on your card will be reported here.',
  },
});
