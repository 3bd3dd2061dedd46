import { defineStrings } from '../../../platform/strings.ts';

export const searchStrings = defineStrings({
  fr: {
    title: 'Titulaires',
    description: 'Chaque fiche que vous ouvrez est inscrite au journal.',
    text: 'Numéro de téléphone ou nom',
    textHint: 'Ajoutez la ville ou l’entreprise pour préciser un nom.',
    search: 'Rechercher',
    noMatches:
      'Aucun titulaire trouvé. Un numéro doit être complet\u00A0; sinon, cherchez par nom.',
    tooManyMatches: 'Il y a d’autres résultats. Précisez la recherche.',
    matches: 'Résultats',
  },
  en: {
    title: 'Holders',
    description: 'The log records each holder whose page you open.',
    text: 'Phone number or name',
    textHint: 'Add the city or the company to narrow a name down.',
    search: 'Search',
    noMatches: 'No holder found. A number has to be complete; otherwise, search by name.',
    tooManyMatches: 'There are more results. Narrow the search down.',
    matches: 'Results',
  },
});

export const holderStrings = defineStrings({
  fr: {
    card: 'Carte',
    phone: 'Numéro',
    noPhone: 'Détaché',
    city: 'Ville',
    company: 'Entreprise',
    signedUp: 'Inscription',
    recoveryCode: 'Code de secours',
    recoveryCodeSet: 'Créé',
    recoveryCodeMissing: 'Aucun',
    statuses: { active: 'Active', frozen: 'Gelée', closed: 'Compte supprimé' },
    balance: 'Solde',
    available: 'Disponible',
    points: 'Points',
    recoveryRequired:
      'Trop de codes PIN incorrects. Le titulaire doit passer par «\u00A0PIN oublié\u00A0» dans l’application.',
    signInsClosed:
      'Les nouvelles connexions sont fermées. Un appareil déjà connecté, ou un nouveau PIN, les rouvre.',
    approvedRefund:
      'Un remboursement validé attend son paiement, au numéro d’origine. Prévenez la finance si ce numéro a changé de mains.',
    describeLockout: (instant: string) => `Code PIN bloqué jusqu’au ${instant}.`,
    describePumpOnly: (instant: string) =>
      `Code PIN remplacé\u00A0: la carte ne paie qu’à la pompe jusqu’au ${instant}.`,
    sessions: 'Sessions',
    noSessions: 'Aucun appareil n’est connecté.',
    proof: 'Preuve',
    pinProved: 'SMS et PIN',
    smsOnly: 'SMS seul',
  },
  en: {
    card: 'Card',
    phone: 'Number',
    noPhone: 'Detached',
    city: 'City',
    company: 'Company',
    signedUp: 'Signed up',
    recoveryCode: 'Recovery code',
    recoveryCodeSet: 'Created',
    recoveryCodeMissing: 'None',
    statuses: { active: 'Active', frozen: 'Frozen', closed: 'Deleted account' },
    balance: 'Balance',
    available: 'Available',
    points: 'Points',
    recoveryRequired: 'Too many wrong PINs. The holder has to use “Forgot PIN” in the app.',
    signInsClosed: 'New sign-ins are closed. A signed-in device, or a PIN reset, reopens them.',
    approvedRefund:
      'An approved refund awaits payment to its original number. Tell finance if that number has changed hands.',
    describeLockout: (instant: string) => `The PIN is locked out until ${instant}.`,
    describePumpOnly: (instant: string) =>
      `After a PIN reset, the card pays only at a pump until ${instant}.`,
    sessions: 'Sessions',
    noSessions: 'No device is signed in.',
    proof: 'Proof',
    pinProved: 'SMS and PIN',
    smsOnly: 'SMS only',
  },
});

export const transactionStrings = defineStrings({
  fr: {
    title: 'Opérations',
    empty: 'Cette carte n’a encore aucune opération.',
    type: 'Type',
    counterparty: 'Avec',
    receipt: 'Reçu',
    statuses: {
      pending: 'En attente',
      succeeded: 'Réussie',
      failed: 'Échouée',
      expired: 'Expirée',
    },
    returned: 'Rendu\u00A0:',
    seeTopUp: 'Passerelle',
    reverse: 'Annuler le transfert',
    reverseEffect:
      'Rend à l’expéditeur ce qui reste du transfert, dans la limite du solde disponible du destinataire.',
  },
  en: {
    title: 'Transactions',
    empty: 'This card has no transaction yet.',
    type: 'Type',
    counterparty: 'With',
    receipt: 'Receipt',
    statuses: { pending: 'Pending', succeeded: 'Completed', failed: 'Failed', expired: 'Expired' },
    returned: 'Returned:',
    seeTopUp: 'Gateway',
    reverse: 'Reverse',
    reverseEffect:
      'Returns what remains of the transfer to its sender, up to the recipient’s available balance.',
  },
});
