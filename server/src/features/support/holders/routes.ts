import { TRANSACTION_TYPES } from '@fuel-card/domain/transaction';
import Joi from 'joi';
import { supportAccess } from '../../../access/staff-access.ts';
import { createPageQuerySchema, readPage } from '../../../http/read-page.ts';
import { defineRoute } from '../../../http/route.ts';
import { nameSchema, uuidSchema } from '../../../http/schemas.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { toTransaction, type TransactionRow } from '../../../tables/transactions.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import type { SupportRoutes } from '../schemas.ts';
import { logHolderView } from './log-holder-view.ts';
import { readHolder } from './read-holder.ts';
import { searchHolders } from './search-holders.ts';

export const holderRoutes: SupportRoutes<
  'POST /staff/holder-searches' | 'GET /staff/holders/:id' | 'GET /staff/holder-transactions'
> = {
  'POST /staff/holder-searches': defineRoute({
    summary: 'Find holders by phone number or by name',
    access: supportAccess,
    body: { text: nameSchema.required() },
    handle: ({ body }, services) => searchHolders(body.text, services),
  }),

  'GET /staff/holders/:id': defineRoute({
    summary: "Read a holder's card and sessions. The staff log records it",
    access: supportAccess,
    async handle({ caller, params }, services) {
      const holder = await readHolder(params.id, services);
      await logHolderView(caller.id, holder.id, services);
      return holder;
    },
  }),

  'GET /staff/holder-transactions': defineRoute({
    summary: "List a holder's transactions. The staff log records it",
    access: supportAccess,
    query: {
      ...createPageQuerySchema(['sequence'], 'DESC'),
      cardId: uuidSchema.required(),
      type: Joi.string().valid(...TRANSACTION_TYPES),
    },
    async handle({ caller, query: { cardId, type, ...pageQuery } }, services) {
      const { database, loader } = services;
      const card = await getRequestedRow(loader, cardsTable, cardId);
      await logHolderView(caller.id, card.id, services);
      const page = await readPage<TransactionRow>(database, database('transactions'), pageQuery, {
        filters: { cardId, type },
        sortColumns: { sequence: ['month', 'sequence'] },
      });
      return { ...page, items: page.items.map(toTransaction) };
    },
  }),
};
