import { formatUv } from '@fuel-card/domain/format';
import type { Language, Localized } from '@fuel-card/domain/language';
import {
  FAILURE_REASON_TEXTS,
  TRANSACTION_TYPE_NAMES,
  type TransactionType,
} from '@fuel-card/domain/transaction';
import type { NoticeText } from '../tables/notices.ts';
import type { TransactionRow } from '../tables/transactions.ts';

interface Phrases {
  succeededTitles: Partial<Record<TransactionType, string>>;
  failedTitles: Partial<Record<TransactionType, string>>;
  failedTitle: string;
  overBudget: string;
  balanceUnchanged: string;
}

const PHRASES: Localized<Phrases> = {
  fr: {
    succeededTitles: { topup: 'Recharge reçue', fuel: 'Carburant payé' },
    failedTitles: {
      topup: 'Recharge échouée',
      fuel: 'Paiement non effectué',
      transfer_out: 'Transfert non effectué',
      purchase: 'Achat non effectué',
    },
    failedTitle: 'Opération non effectuée',
    overBudget: 'Attention, budget dépassé.',
    balanceUnchanged: 'Votre solde n’a pas changé.',
  },
  en: {
    succeededTitles: { topup: 'Top-up received', fuel: 'Fuel paid' },
    failedTitles: {
      topup: 'Top-up failed',
      fuel: 'Payment not completed',
      transfer_out: 'Transfer not completed',
      purchase: 'Purchase not completed',
    },
    failedTitle: 'Operation not completed',
    overBudget: 'You are over budget.',
    balanceUnchanged: 'Your balance was not changed.',
  },
};

function createText(transaction: TransactionRow, language: Language): NoticeText {
  const { type, counterpartyName, driverName, failureReason } = transaction;
  const phrases = PHRASES[language];
  const amount = formatUv(Math.abs(transaction.amountUv), language);
  const summary = [amount, driverName, counterpartyName].filter(Boolean).join(' · ');
  if (failureReason) {
    return {
      title: phrases.failedTitles[type] ?? phrases.failedTitle,
      body: `${summary} – ${FAILURE_REASON_TEXTS[language][failureReason]}. ${phrases.balanceUnchanged}`,
    };
  }
  return {
    title: phrases.succeededTitles[type] ?? TRANSACTION_TYPE_NAMES[language][type],
    body: transaction.isOverBudget ? `${summary} – ${phrases.overBudget}` : summary,
  };
}

export function createTransactionTexts(transaction: TransactionRow): Localized<NoticeText> {
  return { fr: createText(transaction, 'fr'), en: createText(transaction, 'en') };
}
