import { defineStrings } from '../../platform/strings.ts';

export const booksStrings = defineStrings({
  fr: {
    closedAccount: 'Compte supprimé',
    awaitingApproval: 'À valider',
    openStates: { true: 'À traiter', false: 'Traités' },
    firstDay: 'Du',
    lastDay: 'Au',
    periodInvalid: 'Choisissez une date de fin après le début',
    exportCsv: 'Exporter en CSV',
    holderPhone: 'Numéro du titulaire',
    findCard: 'Chercher la carte',
    cardRequired: 'Saisissez le numéro, puis cherchez la carte',
    describeCard: (name: string, available: string) => `${name} · ${available} disponibles`,
  },
  en: {
    closedAccount: 'Deleted account',
    awaitingApproval: 'Awaiting approval',
    openStates: { true: 'Open', false: 'Closed' },
    firstDay: 'From',
    lastDay: 'To',
    periodInvalid: 'Choose an end date after the start',
    exportCsv: 'Export CSV',
    holderPhone: 'Holder’s number',
    findCard: 'Find the card',
    cardRequired: 'Enter the number, then find the card',
    describeCard: (name, available) => `${name} · ${available} available`,
  },
});
