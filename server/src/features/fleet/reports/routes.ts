import { holderAccess } from '../../../access/holder-access.ts';
import { getCardMonth } from '../../../card/spend.ts';
import { createFileResponse } from '../../../http/file-response.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { monthSchema, statementFormatSchema } from '../../../http/schemas.ts';
import type { ReportsApi } from '../contract.ts';
import { getCompany } from '../look-ups.ts';
import { readOverview } from './read-overview.ts';
import { readFleetStatement } from './read-statement.ts';
import { writeFleetStatementCsv } from './statement-csv.ts';
import { writeFleetStatementPdf } from './statement-pdf.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';

const STATEMENT_WRITERS = { csv: writeFleetStatementCsv, pdf: writeFleetStatementPdf };

export const reportRoutes: Routes<ReportsApi> = {
  'GET /fleet/overview': defineRoute({
    summary: "Read a month's spend by driver and by vehicle, and what awaits the owner",
    access: holderAccess,
    query: { month: monthSchema },
    async handle({ caller, query }, services) {
      const { card } = await getCompany(caller.cardId, services);
      const month = query.month ?? getCardMonth(card, services.clock.now());
      return readOverview(card.id, month, services);
    },
  }),

  'GET /fleet/statement': defineRoute({
    summary: "Export a month's statement by vehicle",
    access: holderAccess,
    query: { month: monthSchema.required(), format: statementFormatSchema.required() },
    async handle({ caller, query: { month, format } }, services) {
      const company = await getCompany(caller.cardId, services);
      await services.rateLimits.countDocumentRequest(caller.cardId);
      const statement = await readFleetStatement(company, month, services);
      const baseName = `${STATEMENT_TEXTS[statement.language].fileName}-${month}`;
      return createFileResponse(baseName, format, await STATEMENT_WRITERS[format](statement));
    },
  }),
};
