import { defineStrings } from '../platform/i18n.ts';

export const usePagedListStrings = defineStrings('paged-list', {
  fr: {
    showMore: 'Afficher la suite',
    moreWhenOnline: 'La suite se chargera dès le retour de la connexion.',
  },
  en: {
    showMore: 'Show more',
    moreWhenOnline: 'Anything older will load once the connection is back.',
  },
});
