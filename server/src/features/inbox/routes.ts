import { holderAccess } from '../../access/holder-access.ts';
import type { Feature } from '../../feature.ts';
import { sequenceCursorSchema } from '../../http/cursor-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import type { InboxApi } from './contract.ts';
import { listNotices, markNoticesRead } from './notices.ts';

const routes: Routes<InboxApi> = {
  'GET /notices': defineRoute({
    summary: "List the notices in the holder's language, newest first",
    access: holderAccess,
    query: { cursor: sequenceCursorSchema },
    handle: ({ caller, query }, { database }) => listNotices(database, caller.cardId, query.cursor),
  }),

  'POST /notices/:id/read': defineRoute({
    summary: 'Mark a notice and all older ones as read',
    access: holderAccess,
    async handle({ caller, params }, { database }) {
      await markNoticesRead(database, caller.cardId, params.id);
      return {};
    },
  }),
};

export const inboxFeature: Feature = { routes };
