import { formatNumber } from '@fuel-card/domain/format';
import { defineStrings } from '../../platform/strings.ts';

export const dashboardStrings = defineStrings({
  fr: {
    title: 'Tableau de bord',
    sales: 'Ventes du mois',
    describeSaleCount: (count: number) =>
      `${formatNumber(count, 'fr')} ${count > 1 ? 'ventes' : 'vente'}`,
    owed: {
      holdersUv: 'Dû aux titulaires',
      stationsUv: 'Dû aux stations',
      refundsUv: 'Remboursements dus',
    },
    asOfToday: 'À ce jour',
    dailySales: 'Ventes par jour',
    dailySalesNote: 'Carburant, en UV, corrections déduites',
    noSales: 'Aucune vente ce mois-ci.',
    topStations: 'Premières stations',
    fuelSales: 'Ventes par carburant',
    operators: 'Recharges réussies',
    noTopUps: 'Aucune recharge ce mois-ci.',
    describeSuccesses: (succeeded: string, finished: string) => `${succeeded} sur ${finished}`,
    describeDelay: (seconds: number) => `délai moyen ${seconds}\u00A0s`,
    describeLateCount: (count: string) => `${count} en retard`,
    queuesTitle: 'À traiter',
    queues: {
      reviewItemCount: 'Écarts',
      approvalCount: 'Validations',
      refundCount: 'Remboursements',
    },
  },
  en: {
    title: 'Dashboard',
    sales: 'Sales in the month',
    describeSaleCount: (count) => `${formatNumber(count, 'en')} ${count === 1 ? 'sale' : 'sales'}`,
    owed: {
      holdersUv: 'Owed to holders',
      stationsUv: 'Owed to stations',
      refundsUv: 'Refunds owed',
    },
    asOfToday: 'As of today',
    dailySales: 'Sales by day',
    dailySalesNote: 'Fuel, in UV, net of corrections',
    noSales: 'No sales in this month.',
    topStations: 'Top stations',
    fuelSales: 'Sales by fuel',
    operators: 'Top-up success rate',
    noTopUps: 'No top-ups in this month.',
    describeSuccesses: (succeeded, finished) => `${succeeded} of ${finished}`,
    describeDelay: (seconds) => `mean delay ${seconds}\u00A0s`,
    describeLateCount: (count) => `${count} late`,
    queuesTitle: 'Awaiting staff',
    queues: { reviewItemCount: 'Review queue', approvalCount: 'Approvals', refundCount: 'Refunds' },
  },
});
