import type { ReviewKind, ReviewResolution } from '@fuel-card/domain/books';
import type { Database } from '../platform/database/connection.ts';
import { defineSelector, defineTable } from '../platform/database/table.ts';

export interface NewReviewItem {
  kind: ReviewKind;
  /** What the item is about: a top-up's reference, or a payment request's id. */
  reference: string;
  cardId: string | null;
  details: Record<string, unknown>;
  createdAt: Date;
}

export interface ReviewItemRow extends NewReviewItem {
  id: string;
  settledAt: Date | null;
  resolution: ReviewResolution | null;
  approvalId: string | null;
  /** What the settlement added to the money collected by the operator, beyond the top-up itself. */
  correctionUv: number;
  dismissalReason: string | null;
}

export const reviewItemsTable = defineTable<ReviewItemRow>()({
  name: 'review_items',
  columns: {
    id: 'uuid',
    kind: 'text',
    reference: 'text',
    cardId: 'uuid',
    details: 'jsonb',
    createdAt: 'timestamptz',
    settledAt: 'timestamptz',
    resolution: 'text',
    approvalId: 'uuid',
    correctionUv: 'bigint',
    dismissalReason: 'text',
  },
  mutableFields: [
    'cardId',
    'settledAt',
    'resolution',
    'approvalId',
    'correctionUv',
    'dismissalReason',
  ],
});

/** The settled items that changed what a top-up is booked at. */
export const correctionsByTopUp = defineSelector(
  reviewItemsTable,
  'reference',
  'correction_uv <> 0',
);

/** Keeps an event that moved no money for staff to settle. A repeat of it adds nothing. */
export async function insertReviewItem(database: Database, item: NewReviewItem): Promise<void> {
  await database('reviewItems').insert(item).onConflict(['kind', 'reference']).ignore();
}

/** Closes the open item, if any, that a later event has made pointless. */
export async function closeObsoleteReviewItem(
  database: Database,
  { kind, reference }: Pick<NewReviewItem, 'kind' | 'reference'>,
  now: Date,
): Promise<void> {
  await database('reviewItems')
    .where({ kind, reference, settledAt: null })
    .update({ settledAt: now, resolution: 'resolved_itself' });
}
