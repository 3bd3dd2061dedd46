const UV_PER_EARNED_POINT = 100;
export const UV_PER_POINT = 5;
const MIN_CONVERT = 100;

// The wallet's rules in plain arithmetic, sharing no code with the server. Each function changes
// its model cards, and returns `ok` or the code of the refusal.

export function createModelCard(balanceUv) {
  const budget = { monthlyLimitUv: null, perTxLimitUv: null, mode: 'warn' };
  return { balanceUv, pointsBalance: 0, monthSpendUv: 0, budget };
}

function applyDebit(card, amountUv) {
  const { monthlyLimitUv, perTxLimitUv, mode } = card.budget;
  if (amountUv > card.balanceUv) return 'insufficient_balance';
  const isOverBudget =
    amountUv > (perTxLimitUv ?? Infinity) ||
    card.monthSpendUv + amountUv > (monthlyLimitUv ?? Infinity);
  if (isOverBudget && mode === 'block') return 'over_budget';
  card.balanceUv -= amountUv;
  card.monthSpendUv += amountUv;
  return 'ok';
}

export function applyTransfer(card, recipientCard, amountUv) {
  const outcome = applyDebit(card, amountUv);
  if (outcome === 'ok') recipientCard.balanceUv += amountUv;
  return outcome;
}

export function applySale(card, amountUv) {
  const outcome = applyDebit(card, amountUv);
  if (outcome === 'ok') card.pointsBalance += Math.floor(amountUv / UV_PER_EARNED_POINT);
  return outcome;
}

export function applySaleRefund(card, amountUv) {
  const pointsEarned = Math.floor(amountUv / UV_PER_EARNED_POINT);
  const missingPoints = Math.max(0, pointsEarned - card.pointsBalance);
  card.balanceUv += amountUv - missingPoints * UV_PER_POINT;
  card.pointsBalance -= pointsEarned - missingPoints;
  card.monthSpendUv -= amountUv;
  return 'ok';
}

export function applyConversion(card, points) {
  if (points < MIN_CONVERT) return 'invalid_request';
  if (points > card.pointsBalance) return 'insufficient_balance';
  card.pointsBalance -= points;
  card.balanceUv += points * UV_PER_POINT;
  return 'ok';
}
