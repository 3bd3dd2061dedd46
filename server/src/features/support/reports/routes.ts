import { RefusalError } from '@fuel-card/domain/refusal';
import {
  MAX_OPERATOR_REFERENCE_LENGTH,
  MAX_REPORT_ANSWER_LENGTH,
  REPORT_STATUSES,
} from '@fuel-card/domain/support';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import Joi from 'joi';
import { holderAccess } from '../../../access/holder-access.ts';
import { supportAccess } from '../../../access/staff-access.ts';
import { insertStaffLog, type StaffAction } from '../../../access/staff-log.ts';
import { createPageQuerySchema, readPage } from '../../../http/read-page.ts';
import { defineRoute } from '../../../http/route.ts';
import { createTextSchema } from '../../../http/schemas.ts';
import { topUpsTable, type TopUpRow } from '../../../tables/top-ups.ts';
import { queryGateway } from '../../../wallet/gateway-reports.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import type { QueuedReport } from '../contract.ts';
import { logHolderView } from '../holders/log-holder-view.ts';
import { logOperation } from '../log-operation.ts';
import type { SupportRoutes } from '../schemas.ts';
import { closeReport } from './close-report.ts';
import { openReport } from './open-report.ts';
import { findReport, readTopUpRecord, selectReports } from './read-reports.ts';

function describeAction(action: string, { id, cardId }: TopUpRow, staffId: string): StaffAction {
  return { staffId, action, cardId, subjectId: id, subjectName: getReceiptNumber(id) };
}

export const reportRoutes: SupportRoutes<
  | 'GET /top-ups/:id/report'
  | 'POST /top-ups/:id/report'
  | 'GET /staff/top-up-reports'
  | 'POST /staff/top-up-reports/:id/close'
  | 'GET /staff/top-ups/:id'
  | 'POST /staff/top-ups/:id/query'
> = {
  'GET /top-ups/:id/report': defineRoute({
    summary: "Read the status of a top-up's report",
    access: holderAccess,
    async handle({ caller, params }, { database, loader }) {
      const topUp = await getRequestedRow(loader, topUpsTable, params.id);
      if (topUp.cardId !== caller.cardId) throw new RefusalError({ code: 'not_found' });
      return { report: await findReport(database, topUp.id) };
    },
  }),

  'POST /top-ups/:id/report': defineRoute({
    summary: 'Report a top-up as charged but not credited',
    access: holderAccess,
    body: {
      operatorReference: createTextSchema(MAX_OPERATOR_REFERENCE_LENGTH, { isBlankAbsent: true }),
    },
    async handle({ caller, params, body }, { database, runner }) {
      await runner.run(openReport(params.id, caller.cardId, body.operatorReference));
      return { report: await findReport(database, params.id) };
    },
  }),

  'GET /staff/top-up-reports': defineRoute({
    summary: 'List the top-ups reported as charged but not credited',
    access: supportAccess,
    query: {
      ...createPageQuerySchema(['createdAt', 'amount']),
      status: Joi.string().valid(...REPORT_STATUSES),
    },
    handle: ({ query: { status, ...pageQuery } }, { database }) =>
      readPage<QueuedReport>(database, selectReports(database), pageQuery, { filters: { status } }),
  }),

  'POST /staff/top-up-reports/:id/close': defineRoute({
    summary: 'Close a report with an answer to the holder',
    access: supportAccess,
    body: { answer: createTextSchema(MAX_REPORT_ANSWER_LENGTH).required() },
    async handle({ caller, params, body }, { loader, runner }) {
      const topUp = await getRequestedRow(loader, topUpsTable, params.id);
      const action = describeAction('report_closed', topUp, caller.id);
      return runner.run(logOperation(closeReport(topUp, body.answer), action));
    },
  }),

  'GET /staff/top-ups/:id': defineRoute({
    summary: "Read a top-up, with the gateway's events and the holder's report",
    access: supportAccess,
    async handle({ caller, params }, services) {
      const topUp = await readTopUpRecord(services.database, params.id);
      await logHolderView(caller.id, topUp.cardId, services);
      return topUp;
    },
  }),

  'POST /staff/top-ups/:id/query': defineRoute({
    summary: 'Ask the gateway about a top-up again, and act on its answer',
    access: supportAccess,
    async handle({ caller, params }, services) {
      const { database, loader, clock, logger } = services;
      const topUp = await getRequestedRow(loader, topUpsTable, params.id);
      await insertStaffLog(
        database,
        describeAction('gateway_queried', topUp, caller.id),
        clock.now(),
      );
      try {
        return { answer: (await queryGateway(topUp, services)).status };
      } catch (error) {
        logger.warn({ error, reference: topUp.id }, 'gateway status query failed');
        return { answer: 'no_answer' as const };
      }
    },
  }),
};
