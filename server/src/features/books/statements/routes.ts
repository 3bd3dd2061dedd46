import { LINE_OUTCOMES } from '@fuel-card/domain/books';
import Joi from 'joi';
import type { Knex } from 'knex';
import { financeAccess } from '../../../access/staff-access.ts';
import {
  createImportSchemas,
  MAX_IMPORT_BODY_BYTES,
} from '../../../documents/import/request-schema.ts';
import { createPageQuerySchema, readItem, readPage } from '../../../http/read-page.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { uuidSchema } from '../../../http/schemas.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { OperatorRow } from '../../../tables/operators.ts';
import type { Statement, StatementLine, StatementsApi } from '../contract.ts';
import { periodSchemas } from '../period-schemas.ts';
import { importStatement, previewStatement } from './import-statement.ts';
import { HEADERS } from './keywords.ts';

const importOptions = {
  access: financeAccess,
  maxBodyBytes: MAX_IMPORT_BODY_BYTES,
  body: {
    operatorId: uuidSchema.required(),
    ...periodSchemas,
    ...createImportSchemas(Object.keys(HEADERS)),
  },
};

function selectStatements(database: Database): Knex.QueryBuilder {
  const openExceptionCount = database('operatorStatementLines')
    .join('reviewItems', 'reviewItems.id', 'reviewItemId')
    .where({ statementId: database.ref('statement.id'), settledAt: null })
    .whereNotNull('reviewItemId')
    .count();
  return database('operatorStatements as statement')
    .join('mobileMoneyOperators as operator', 'operator.id', 'operatorId')
    .join('staffMembers as importer', 'importer.id', 'importedBy')
    .select('statement.id', 'fileName', 'firstDay', 'lastDay', 'totals', 'statement.createdAt')
    .select('operator.name as operatorName', 'importer.fullName as importedByName')
    .select({ openExceptionCount });
}

export const statementRoutes: Routes<StatementsApi> = {
  'GET /staff/statement-operators': defineRoute({
    summary: 'List the operators whose statements can be imported, inactive ones included',
    access: financeAccess,
    handle: async (_, { database }) => ({
      items: await database<OperatorRow>('mobileMoneyOperators')
        .select('id', 'name')
        .orderBy('name'),
    }),
  }),

  'POST /staff/statements/preview': defineRoute({
    summary: "Reconcile an operator's statement without storing it",
    ...importOptions,
    handle: ({ body }, services) => previewStatement(body, services),
  }),

  'POST /staff/statements': defineRoute({
    summary: "Reconcile an operator's statement, and queue its exceptions for review",
    ...importOptions,
    async handle({ caller, body }, services) {
      const id = await importStatement(body, caller.id, services);
      return readItem<Statement>(services.database, selectStatements(services.database), id);
    },
  }),

  'GET /staff/statements': defineRoute({
    summary: 'List the imported statements',
    access: financeAccess,
    query: createPageQuerySchema(['createdAt', 'firstDay', 'operatorName'], 'DESC'),
    handle: ({ query }, { database }) =>
      readPage<Statement>(database, selectStatements(database), query, {
        searchFields: ['operatorName', 'fileName'],
      }),
  }),

  'GET /staff/statements/:id': defineRoute({
    summary: "Read a statement's totals by outcome",
    access: financeAccess,
    handle: ({ params }, { database }) =>
      readItem<Statement>(database, selectStatements(database), params.id),
  }),

  'GET /staff/statement-lines': defineRoute({
    summary: "List a statement's lines with their outcomes",
    access: financeAccess,
    query: {
      ...createPageQuerySchema(['position']),
      statementId: uuidSchema.required(),
      outcome: Joi.string().valid(...LINE_OUTCOMES),
    },
    handle({ query: { statementId, outcome, q, ...query } }, { database }) {
      const lines = database('operatorStatementLines')
        .where({ statementId })
        .select(database.raw(`statement_id || ':' || position as id`), 'position', 'rowNumber')
        .select('reference', 'operatorTransactionId', 'day', 'amount', 'outcome');
      // Identifiers have no accents, and the list's own search is too slow for 200,000 lines.
      if (q) {
        lines.whereRaw(
          `strpos(lower(concat(reference, ' ', operator_transaction_id) collate "C"), lower(?)) > 0`,
          [q],
        );
      }
      return readPage<StatementLine>(database, lines, query, { filters: { outcome } });
    },
  }),
};
