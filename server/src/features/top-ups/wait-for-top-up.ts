import { RefusalError } from '@fuel-card/domain/refusal';
import { countSecondsUntil } from '@fuel-card/domain/time';
import { waitForChange } from '../../notices/long-poll.ts';
import type { Services } from '../../services.ts';
import { topUpsTable } from '../../tables/top-ups.ts';
import { toTransaction, transactionsTable } from '../../tables/transactions.ts';
import type { NextAction, TopUpProgress } from './contract.ts';

interface TopUpQuery {
  cardId: string;
  topUpId: string;
  wait?: number;
  knownAction?: NextAction['type'];
}

async function readProgress(
  { cardId, topUpId }: TopUpQuery,
  { loader, clock }: Services,
): Promise<TopUpProgress> {
  const topUp = await loader.findRow(topUpsTable.byId, topUpId);
  if (topUp?.cardId !== cardId) throw new RefusalError({ code: 'not_found' });
  const transaction = await loader.getRow(transactionsTable.byId, topUpId);
  return {
    transaction: toTransaction(transaction),
    nextAction: transaction.status === 'pending' ? (topUp.nextAction ?? undefined) : undefined,
    expiresInSeconds: countSecondsUntil(topUp.expiresAt, clock.now()),
  };
}

export function waitForTopUp(query: TopUpQuery, services: Services): Promise<TopUpProgress> {
  return waitForChange(services.wakeListener, {
    topic: query.topUpId,
    waitSeconds: query.wait ?? 0,
    readState: () => readProgress(query, services),
    hasChanged: ({ transaction, nextAction }) =>
      transaction.status !== 'pending' || nextAction?.type !== query.knownAction,
  });
}
