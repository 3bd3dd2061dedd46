const IN_APP_PATH = /^\/(?![/\\])/;

/** The fields are unknown because a push's data comes from outside the app. */
interface NoticeTarget {
  link?: unknown;
  transactionId?: unknown;
}

/** The screen that a notice or its push opens, if it has one. */
export function getNoticePath({ link, transactionId }: NoticeTarget): string | undefined {
  if (typeof link === 'string' && IN_APP_PATH.test(link)) return link;
  if (typeof transactionId !== 'string') return undefined;
  return `/transactions/${encodeURIComponent(transactionId)}`;
}
