import { defineStrings } from '../../../platform/strings.ts';

export const operatorStrings = defineStrings({
  fr: {
    title: 'Opérateurs',
    description: 'Les services Mobile Money par lesquels les titulaires rechargent leur carte.',
    empty: 'Ajoutez un opérateur pour que les titulaires puissent recharger.',
    create: 'Nouvel opérateur',
    operator: 'Opérateur',
    name: 'Nom',
    code: 'Code passerelle',
    codeHint: 'Son identifiant chez votre passerelle de paiement',
    logo: 'Logo',
    rates: 'Frais et limites',
    ratesHint: 'Un nouveau taux ne s’applique qu’aux recharges suivantes.',
    rate: 'Frais',
    formatPercent: (value: string) => `${value}\u00A0%`,
    minAmount: 'Recharge minimale',
    maxAmount: 'Recharge maximale',
    statuses: { true: 'Proposé', false: 'Suspendu' },
    active: 'Proposé aux titulaires',
  },
  en: {
    title: 'Operators',
    description: 'The Mobile Money services through which holders top up their cards.',
    empty: 'Add an operator, so that holders can top up.',
    create: 'New operator',
    operator: 'Operator',
    name: 'Name',
    code: 'Gateway code',
    codeHint: 'Its identifier at your payment gateway',
    logo: 'Logo',
    rates: 'Fee and limits',
    ratesHint: 'A new rate applies only to later top-ups.',
    rate: 'Fee',
    formatPercent: (value) => `${value}%`,
    minAmount: 'Minimum top-up',
    maxAmount: 'Maximum top-up',
    statuses: { true: 'Offered', false: 'Suspended' },
    active: 'Offered to holders',
  },
});

export const ruleStrings = defineStrings({
  fr: {
    title: 'Points et plafonds',
    points: 'Points de fidélité',
    pointsHint: 'Changer la valeur du point change aussi celle des points déjà gagnés.',
    pointsPerUvSpent: 'Points par UV dépensée',
    uvPerPoint: 'Valeur d’un point',
    minConvert: 'Conversion minimale',
    pointsUnit: 'points',
    describeExample: (spend: string, points: string, value: string) =>
      `Un achat de ${spend} rapporte ${points} points, soit ${value}.`,
    ceilings: 'Plafonds par carte',
    ceilingsHint:
      'À remplir si votre régulateur en fixe\u00A0: un champ vide ne limite rien. Un plafond ne refuse jamais un montant déjà encaissé ou remboursé.',
    ceilingLabels: {
      maxBalanceUv: 'Solde',
      maxMonthlyTopUpUv: 'Recharges par mois',
      maxDailyTransferUv: 'Transferts par jour',
    },
  },
  en: {
    title: 'Points and ceilings',
    points: 'Loyalty points',
    pointsHint: 'Changing the value of a point also changes that of the points already earned.',
    pointsPerUvSpent: 'Points per UV spent',
    uvPerPoint: 'Value of a point',
    minConvert: 'Minimum conversion',
    pointsUnit: 'points',
    describeExample: (spend, points, value) =>
      `A purchase of ${spend} earns ${points} points, worth ${value}.`,
    ceilings: 'Ceilings per card',
    ceilingsHint:
      'Fill these in if your regulator sets them: an empty field limits nothing. A ceiling never refuses money already collected or refunded.',
    ceilingLabels: {
      maxBalanceUv: 'Balance',
      maxMonthlyTopUpUv: 'Top-ups a month',
      maxDailyTransferUv: 'Transfers a day',
    },
  },
});
