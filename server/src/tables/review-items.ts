import type { Database } from '../platform/database/connection.ts';

export type ReviewKind =
  | 'amount_mismatch'
  | 'unknown_reference'
  | 'failure_after_success'
  | 'payer_erased'
  | 'late_charge';

export interface NewReviewItem {
  kind: ReviewKind;
  /** What the item is about: a top-up's reference, or a payment request's id. */
  reference: string;
  cardId: string | null;
  details: Record<string, unknown>;
  createdAt: Date;
}

/** Keeps an event that moved no money for staff to settle. A repeat of it adds nothing. */
export async function insertReviewItem(database: Database, item: NewReviewItem): Promise<void> {
  await database('reviewItems').insert(item).onConflict(['kind', 'reference']).ignore();
}
