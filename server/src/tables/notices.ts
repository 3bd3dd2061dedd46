import type { Localized } from '@fuel-card/domain/language';
import { defineTable } from '../platform/database/table.ts';

export interface NoticeText {
  title: string;
  body: string;
}

export interface NoticeRow {
  id: string;
  cardId: string;
  transactionId: string | null;
  /** The app's path that a tap opens, for a notice that is not about a transaction. */
  link: string | null;
  /** Every language is stored, so that the inbox follows a change of language. */
  texts: Localized<NoticeText>;
  createdAt: Date;
}

export const noticesTable = defineTable<NoticeRow>()({
  name: 'notices',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    transactionId: 'uuid',
    link: 'text',
    texts: 'json',
    createdAt: 'timestamptz',
  },
  mutableFields: [],
});
