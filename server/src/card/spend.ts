import {
  BUDGET_ALERT_PERCENT,
  hasReachedAlertThreshold,
  type Budget,
} from '@fuel-card/domain/budget';
import { getMonth, type Month } from '@fuel-card/domain/month';
import { MINUTE_SECONDS } from '@fuel-card/domain/time';
import { sendNotice } from '../notices/notice-writes.ts';
import type { Write } from '../operations/operation.ts';
import { updateCard, type CardRow } from '../tables/cards.ts';

const BUDGET_ALERT_TEXTS = {
  fr: {
    title: 'Budget du mois',
    body: `Vous avez utilisé au moins ${BUDGET_ALERT_PERCENT}\u00A0% de votre budget mensuel.`,
  },
  en: {
    title: 'Monthly budget',
    body: `You have used at least ${BUDGET_ALERT_PERCENT}% of your monthly budget.`,
  },
};

export function getBudget(card: CardRow): Budget {
  const { monthlyLimitUv, perTxLimitUv, budgetMode } = card;
  return { monthlyLimitUv, perTxLimitUv, mode: budgetMode };
}

// A time zone conversion is slow, and a month starts on a whole minute in every zone.
const monthsByTimeZone = new Map<string, Month>();
let cachedEpochMinute: number | undefined;

function getCachedMonth(now: Date, timeZone: string): Month {
  const epochMinute = Math.floor(now.getTime() / (MINUTE_SECONDS * 1000));
  if (epochMinute !== cachedEpochMinute) monthsByTimeZone.clear();
  cachedEpochMinute = epochMinute;
  const month = monthsByTimeZone.get(timeZone) ?? getMonth(now, timeZone);
  monthsByTimeZone.set(timeZone, month);
  return month;
}

/** Never earlier than the card's last stamp, so that a change of time zone reopens no budget. */
export function getCardMonth(card: CardRow, now: Date): Month {
  const month = getCachedMonth(now, card.timeZone);
  return month > card.month ? month : card.month;
}

/** `month` is the card's current month. */
export function getMonthSpendUv(card: CardRow, month: Month): number {
  return month === card.month ? card.monthSpendUv : 0;
}

interface Spend {
  cardId: string;
  /** The card's current month. */
  month: Month;
  spendMonth: Month;
  spendUv: number;
}

/** Stamps the card with `month`, and keeps its counter of that month's spend. */
export function countSpend({ cardId, month, spendMonth, spendUv }: Spend): Write {
  return updateCard(cardId, (card) => ({
    month,
    monthSpendUv: getMonthSpendUv(card, month) + (spendMonth === month ? spendUv : 0),
  }));
}

/** Alerts the holder the first time in `month` that a debit takes the spend to the threshold. */
export function sendBudgetAlert(card: CardRow, month: Month, spendUv: number, now: Date): Write[] {
  if (spendUv <= 0 || card.budgetAlertMonth === month) return [];
  if (!hasReachedAlertThreshold(getBudget(card), getMonthSpendUv(card, month) + spendUv)) return [];
  return [
    updateCard(card.id, { budgetAlertMonth: month }),
    sendNotice({ cardId: card.id, texts: BUDGET_ALERT_TEXTS, link: '/budget' }, now),
  ];
}
