import { defineStrings } from '../platform/strings.ts';

/** The column headers and field labels that several features share. */
export const labelStrings = defineStrings({
  fr: {
    actions: 'Actions',
    amount: 'Montant',
    date: 'Date',
    holder: 'Titulaire',
    reason: 'Motif',
    status: 'Statut',
  },
  en: {
    actions: 'Actions',
    amount: 'Amount',
    date: 'Date',
    holder: 'Holder',
    reason: 'Reason',
    status: 'Status',
  },
});

export const uiStrings = defineStrings({
  fr: {
    loading: 'Chargement',
    retry: 'Réessayer',
    cancel: 'Annuler',
    close: 'Fermer',
    save: 'Enregistrer',
    saved: 'Enregistré',
    search: 'Rechercher',
    all: 'Tous',
    noResults: 'Aucun résultat. Modifiez la recherche ou les filtres.',
    copy: 'Copier',
    copied: 'Copié',
    roles: { admin: 'Administration', finance: 'Finance', support: 'Assistance' },
  },
  en: {
    loading: 'Loading',
    retry: 'Try again',
    cancel: 'Cancel',
    close: 'Close',
    save: 'Save',
    saved: 'Saved',
    search: 'Search',
    all: 'All',
    noResults: 'No results. Change the search or the filters.',
    copy: 'Copy',
    copied: 'Copied',
    roles: { admin: 'Admin', finance: 'Finance', support: 'Support' },
  },
});
