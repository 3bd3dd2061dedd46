import { randomUUID } from 'node:crypto';
import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import type { ApprovalKindName, Justification } from '@fuel-card/server/wallet/approvals/contract';
import type { ActionContext } from './action-context.ts';
import { formatMovement, type Movement } from './journal.ts';
import type { Population } from './population.ts';

const REASON = 'Checked by finance';

async function catchRefusal(request: Promise<unknown>): Promise<Refusal | undefined> {
  try {
    await request;
    return undefined;
  } catch (error) {
    if (error instanceof RefusalError) return error.refusal;
    throw error;
  }
}

/** An approval takes no key: after a refusal, only a rejection stops a repeated copy of it. */
async function approveOrReject(
  { approver }: Population,
  kind: ApprovalKindName,
  id: string,
): Promise<void> {
  const params = { id };
  const refusal = await catchRefusal(
    approver.send(`POST /staff/approvals/${kind}/:id/approve`, { params }),
  );
  if (!refusal) return;
  const rejectionRefusal = await catchRefusal(
    approver.send('POST /staff/approval-rejections/:id', { params, body: { reason: REASON } }),
  );
  if (rejectionRefusal?.reason !== 'already_approved') throw new RefusalError(refusal);
}

interface ApprovalRequest {
  kind: ApprovalKindName;
  sendRequest: (justification: Justification) => Promise<unknown>;
  /** Its expected effect, once approved. */
  movements: Movement[];
}

/** One staff member asks, and another approves. */
export async function requestAndApprove(
  { population, journal }: ActionContext,
  { kind, sendRequest, movements }: ApprovalRequest,
): Promise<void> {
  const reference = randomUUID();
  journal.movementsAwaitingApproval.set(reference, movements);
  // A refusal proves nothing, since a repeated copy of the request may have been stored.
  await catchRefusal(sendRequest({ reference, reason: REASON }));

  const { items } = await population.approver.read('GET /staff/approvals', {
    query: { status: 'pending', kind },
  });
  // Without a request of its own, this client races another for the oldest one.
  const approval = items.find((item) => item.reference === reference) ?? items.at(-1);
  if (!approval) throw new RefusalError({ code: 'not_found' });
  await approveOrReject(population, kind, approval.id);

  for (const movement of journal.movementsAwaitingApproval.get(approval.reference) ?? []) {
    journal.movementCounts.increment(formatMovement(movement));
  }
  journal.movementsAwaitingApproval.delete(approval.reference);
}
