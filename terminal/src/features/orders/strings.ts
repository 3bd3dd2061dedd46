import { defineStrings } from '../../platform/i18n.ts';

export const useStrings = defineStrings('orders', {
  fr: {
    title: 'Commandes',
    noOrders: 'Aucune commande en attente',
    noOrdersAdvice: 'Les achats à retirer dans cette station s’afficheront ici.',
    placed: 'À préparer',
    ready: 'Prête',
    alreadyPaid: 'Déjà payée\u00A0: {{amount}}',
    markReady: 'Marquer prête',
    handOver: 'Remettre',
    handOverTitle: 'Remettre la commande',
    pickupCode: 'Code de retrait du client',
    pickupCodeLength: 'Le code de retrait compte {{length}} chiffres.',
    checkCode: 'Vérifier le code',
    codeAccepted: 'Code correct. Remettez ces articles au client.',
  },
  en: {
    title: 'Orders',
    noOrders: 'No orders waiting',
    noOrdersAdvice: 'Purchases to be collected at this station will appear here.',
    placed: 'To prepare',
    ready: 'Ready',
    alreadyPaid: 'Already paid: {{amount}}',
    markReady: 'Mark ready',
    handOver: 'Hand over',
    handOverTitle: 'Hand the order over',
    pickupCode: 'Customer’s pickup code',
    pickupCodeLength: 'A pickup code has {{length}} digits.',
    checkCode: 'Check the code',
    codeAccepted: 'The code is right. Give the customer these items.',
  },
});
