import type { EmptyResponse, IdParams, List } from '../../http/endpoint.ts';

export interface Notice {
  id: string;
  title: string;
  body: string;
  isRead: boolean;
  createdAt: string;
  transactionId?: string;
  /** The app's path that a tap opens, for a notice that is not about a transaction. */
  link?: string;
}

export interface InboxApi {
  /** In the holder's language, newest first. */
  'GET /notices': { query: { cursor?: string }; response: List<Notice> };
  /** Marks this notice and all older ones as read. */
  'POST /notices/:id/read': { params: IdParams; response: EmptyResponse };
}
