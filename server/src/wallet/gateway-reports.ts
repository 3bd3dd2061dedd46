import { isEqual } from 'es-toolkit';
import { publishWakeTopics } from '../notices/wake-channel.ts';
import type { CollectionReport, NextAction } from '../ports/mobile-money-gateway.ts';
import type { Services } from '../services.ts';
import type { TopUpRow } from '../tables/top-ups.ts';
import { settleTopUp, type Settlement } from './settle-top-up.ts';

const MAX_GATEWAY_TEXT_LENGTH = 200;

/** A gateway's text is stored as a remark, so a character that PostgreSQL refuses is dropped. */
export function cleanGatewayText(text: string | undefined): string | null {
  return text?.slice(0, MAX_GATEWAY_TEXT_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '') ?? null;
}

/** Stores what the gateway says of a pending collection, and wakes the Pending screen. */
export async function saveGatewayProgress(
  topUpId: string,
  progress: { nextAction?: NextAction; providerState?: string },
  { database }: Services,
): Promise<void> {
  const { nextAction, providerState } = progress;
  if (!nextAction && !providerState) return;
  await database('topUps').where({ id: topUpId }).update({ nextAction, providerState });
  await publishWakeTopics(database, [topUpId]);
}

/** Acts on a report that is known to come from the gateway. */
export async function applyGatewayReport(
  topUp: Pick<TopUpRow, 'id' | 'cardId' | 'nextAction'>,
  report: CollectionReport,
  source: Settlement['source'],
  services: Services,
): Promise<void> {
  const { status, nextAction } = report;
  if (status === 'succeeded' || status === 'failed') {
    await services.runner.run(
      settleTopUp(topUp, {
        source,
        status,
        amount: report.amount === undefined ? null : String(report.amount),
        currency: cleanGatewayText(report.currency?.toUpperCase()),
        operatorTransactionId: cleanGatewayText(report.operatorTransactionId),
        reason: cleanGatewayText(report.reason),
      }),
    );
  } else if (!isEqual(nextAction, topUp.nextAction)) {
    await saveGatewayProgress(topUp.id, { nextAction }, services);
  }
}

/** Asks the gateway about a top-up, acts on the answer, and returns it. */
export async function queryGateway(topUp: TopUpRow, services: Services): Promise<CollectionReport> {
  const report = await services.mobileMoney.getStatus(topUp.id, topUp.providerState ?? undefined);
  await applyGatewayReport(topUp, report, 'poll', services);
  return report;
}
