import { findTopUpAmountProblem, quoteTopUp } from '@fuel-card/domain/fees';
import type { Refusal } from '@fuel-card/domain/refusal';
import { addSeconds } from '@fuel-card/domain/time';
import type { Transaction } from '@fuel-card/domain/transaction';
import { createTransaction, recordTransaction } from '../../card/transactions.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRow, readRows, readWithQuery } from '../../operations/row-requests.ts';
import type { Database } from '../../platform/database/connection.ts';
import { insertRow } from '../../platform/database/row-writes.ts';
import type { OperatorCapabilities } from '../../ports/mobile-money-gateway.ts';
import type { Services } from '../../services.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import type { CeilingsRow } from '../../tables/ceilings.ts';
import { operatorsTable, type OperatorRow } from '../../tables/operators.ts';
import { pendingTopUpsByCard, topUpsTable, type TopUpRow } from '../../tables/top-ups.ts';
import { toTransaction } from '../../tables/transactions.ts';
import {
  findCeilingRefusal,
  readTopUpAllowances,
  type CeilingServices,
} from '../../wallet/ceilings.ts';
import type { TopUpRequest } from './contract.ts';
import { getNextPollTime, TOP_UP_TIMEOUT_SECONDS } from './poll-schedule.ts';

const MAX_PENDING_TOP_UPS = 3;

interface TopUpRows {
  card: CardRow;
  operator: OperatorRow;
  pendingTopUps: TopUpRow[];
  ceilingRefusal?: Refusal;
}

function findRequestRefusal(
  request: TopUpRequest,
  { minAmount, maxAmount, ratePercent, active }: OperatorRow,
  { amountStep, requiresOtp }: OperatorCapabilities,
): Refusal | undefined {
  if (!active) return { code: 'not_found', reason: 'operator_inactive' };
  const limits = { minAmount, maxAmount, amountStep };
  const problem = findTopUpAmountProblem(request.amount, limits);
  if (problem) return { code: 'invalid_request', fields: { amount: problem }, figures: limits };
  if (requiresOtp && !request.otp) return { code: 'invalid_request', fields: { otp: 'required' } };
  const { feeUv } = quoteTopUp(request.amount, ratePercent);
  if (feeUv !== request.feeUv) return { code: 'figures_changed', figures: { feeUv, ratePercent } };
  return undefined;
}

/** Ceilings apply here and never at settlement, when the operator has already taken the money. */
async function readCeilingRefusal(
  database: Database,
  cardId: string,
  netUv: number,
  services: CeilingServices,
): Promise<Refusal | undefined> {
  const allowances = await readTopUpAllowances(database, cardId, services);
  return (
    findCeilingRefusal(allowances.balance, netUv, 'balance_ceiling') ??
    findCeilingRefusal(allowances.monthly, netUv, 'monthly_top_up_ceiling')
  );
}

/** Commits the pending top-up. It moves no money. */
export function openTopUp(
  { id, cardId }: { id: string; cardId: string },
  request: TopUpRequest,
  ceilings: CeilingsRow,
  services: Pick<Services, 'mobileMoney' | 'config' | 'clock'>,
): Operation<Transaction> {
  const { mobileMoney, config } = services;
  const { amount, feeUv, operatorId } = request;
  const hasCeiling = ceilings.maxBalanceUv !== null || ceilings.maxMonthlyTopUpUv !== null;
  return defineOperation<TopUpRows, Transaction>({
    name: 'open-top-up',
    rows: {
      card: lockRow(cardsTable, cardId),
      operator: readRow(operatorsTable, request.operatorId),
      pendingTopUps: readRows(pendingTopUpsByCard, cardId),
      ...(hasCeiling && {
        ceilingRefusal: readWithQuery((database) =>
          readCeilingRefusal(database, cardId, amount - feeUv, services),
        ),
      }),
    },
    decide({ card, operator, pendingTopUps, ceilingRefusal }, now) {
      if (card.status === 'closed')
        return refuseOperation({ code: 'card_blocked', reason: 'closed' });
      const refusal = findRequestRefusal(request, operator, mobileMoney.capabilities(operator));
      if (refusal) return refuseOperation(refusal);
      if (pendingTopUps.length >= MAX_PENDING_TOP_UPS) {
        const figures = { limit: MAX_PENDING_TOP_UPS };
        return refuseOperation({ code: 'limit_reached', reason: 'pending_top_ups', figures });
      }
      if (ceilingRefusal) return refuseOperation(ceilingRefusal);

      const transaction = createTransaction(
        card,
        {
          id,
          type: 'topup',
          status: 'pending',
          amountUv: amount - feeUv,
          feeUv,
          operatorId,
          counterpartyName: operator.name,
        },
        now,
      );
      return acceptOperation(toTransaction(transaction), [
        ...recordTransaction(card, transaction),
        insertRow(topUpsTable, {
          id,
          cardId,
          operatorId,
          payerPhone: request.phone,
          amount,
          feeUv,
          ratePercent: operator.ratePercent,
          currency: config.network.currency,
          status: 'pending',
          providerState: null,
          nextAction: null,
          createdAt: now,
          expiresAt: addSeconds(now, TOP_UP_TIMEOUT_SECONDS),
          nextPollAt: getNextPollTime(now, now),
          settledAt: null,
        }),
      ]);
    },
  });
}
