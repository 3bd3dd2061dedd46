import { TYPES_BY_CATEGORY } from '@fuel-card/domain/history';
import { RefusalError } from '@fuel-card/domain/refusal';
import { TRANSACTION_TYPES } from '@fuel-card/domain/transaction';
import Joi from 'joi';
import { holderAccess } from '../../access/holder-access.ts';
import type { Feature } from '../../feature.ts';
import { createFileResponse } from '../../http/file-response.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { monthSchema, statementFormatSchema } from '../../http/schemas.ts';
import { toTransaction, transactionsTable } from '../../tables/transactions.ts';
import type { HistoryApi } from './contract.ts';
import { historyCursorSchema, listTransactions } from './list-transactions.ts';
import { readConsumption } from './read-consumption.ts';
import { readStatement } from './read-statement.ts';
import { writeStatementCsv } from './statement-csv.ts';
import { writeStatementPdf } from './statement-pdf.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';

const DEFAULT_MONTH_COUNT = 12;
const MAX_MONTH_COUNT = 24;

const STATEMENT_WRITERS = {
  csv: { maxLineCount: 10_000, writeStatement: writeStatementCsv },
  pdf: { maxLineCount: 1_000, writeStatement: writeStatementPdf },
};

const routes: Routes<HistoryApi> = {
  'GET /transactions': defineRoute({
    summary: "List the card's transactions, newest first",
    access: holderAccess,
    query: {
      type: Joi.string().valid(...TRANSACTION_TYPES),
      category: Joi.string().valid(...Object.keys(TYPES_BY_CATEGORY)),
      month: monthSchema,
      cursor: historyCursorSchema,
    },
    handle: ({ caller, query }, { database }) => listTransactions(database, caller.cardId, query),
  }),

  'GET /transactions/:id': defineRoute({
    summary: 'Read one transaction',
    access: holderAccess,
    async handle({ caller, params }, { loader }) {
      const transaction = await loader.findRow(transactionsTable.byId, params.id);
      if (transaction?.cardId !== caller.cardId) throw new RefusalError({ code: 'not_found' });
      return toTransaction(transaction);
    },
  }),

  'GET /consumption': defineRoute({
    summary: 'Read the litres and the UV of fuel bought in each of the last months',
    access: holderAccess,
    query: { monthCount: Joi.number().integer().min(1).max(MAX_MONTH_COUNT) },
    handle: async ({ caller, query: { monthCount = DEFAULT_MONTH_COUNT } }, services) => ({
      items: await readConsumption(caller.cardId, monthCount, services),
    }),
  }),

  'GET /statement': defineRoute({
    summary: "Export a month's statement, with its opening and closing balance",
    access: holderAccess,
    query: { month: monthSchema.required(), format: statementFormatSchema.required() },
    async handle({ caller: { cardId }, query: { month, format } }, services) {
      await services.rateLimits.countDocumentRequest(cardId);
      const { maxLineCount, writeStatement } = STATEMENT_WRITERS[format];
      const statement = await readStatement({ cardId, month, maxLineCount }, services);
      const baseName = `${STATEMENT_TEXTS[statement.language].fileName}-${month}`;
      return createFileResponse(baseName, format, await writeStatement(statement));
    },
  }),
};

export const historyFeature: Feature = { routes };
