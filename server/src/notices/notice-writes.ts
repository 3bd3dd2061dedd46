import { randomUUIDv7 } from 'node:crypto';
import type { Localized } from '@fuel-card/domain/language';
import type { NoticeRow, NoticeText } from '../tables/notices.ts';

export type NoticeWrite = { kind: 'notice'; notice: NoticeRow } | { kind: 'wake'; topic: string };

interface NewNotice {
  cardId: string;
  /** Also the push's text: never put a balance, a phone number or a note in it. */
  texts: Localized<NoticeText>;
  transactionId?: string;
  link?: string;
}

/** Adds a notice to the holder's inbox, and pushes it to their devices after the commit. */
export function sendNotice(
  { cardId, texts, transactionId, link }: NewNotice,
  now: Date,
): NoticeWrite {
  const notice = {
    id: randomUUIDv7(),
    cardId,
    transactionId: transactionId ?? null,
    link: link ?? null,
    texts,
    createdAt: now,
  };
  return { kind: 'notice', notice };
}

/** On commit, wakes the long polls that wait on `topic`, a row's id, in every server process. */
export function wakeWaiters(topic: string): NoticeWrite {
  return { kind: 'wake', topic };
}
