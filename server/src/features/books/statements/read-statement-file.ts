import {
  acceptCell,
  createIdentifierParser,
  createKeywordParser,
  normalizeKeyword,
  parseAmountCell,
  refuseCell,
  type CellParser,
} from '../../../documents/import/cells.ts';
import type { ColumnMapping } from '../../../documents/import/contract.ts';
import { createDayParser } from '../../../documents/import/date-cells.ts';
import { readImport, type ImportResult } from '../../../documents/import/read-import.ts';
import type { Services } from '../../../services.ts';
import type { StatementField, StatementRequest } from '../contract.ts';
import { CFA_NAMES, EMPTY_MARKERS, HEADERS, STATUS_KEYWORDS, TYPE_KEYWORDS } from './keywords.ts';

const MAX_IDENTIFIER_LENGTH = 200;

export interface FileLine {
  reference?: string;
  operatorTransactionId?: string;
  amount: number;
  day?: string;
  currency?: string;
  status?: keyof typeof STATUS_KEYWORDS;
  type?: keyof typeof TYPE_KEYWORDS;
}

const parseIdentifier = createIdentifierParser(MAX_IDENTIFIER_LENGTH);

const parseOptionalIdentifier: CellParser<string | undefined> = (cell, format) =>
  EMPTY_MARKERS.test(String(cell)) ? acceptCell(undefined) : parseIdentifier(cell, format);

function createCurrencyParser(currency: string): CellParser<string> {
  const names = [currency.toLowerCase(), ...(['XOF', 'XAF'].includes(currency) ? CFA_NAMES : [])];
  return (cell) =>
    names.includes(normalizeKeyword(cell)) ? acceptCell(currency) : refuseCell('other_currency');
}

/** Reads the lines that say that the operator collected money. */
export async function readStatementFile(
  request: StatementRequest,
  { database, config }: Services,
): Promise<ImportResult<FileLine>> {
  const lastStatement = await database('operatorStatements')
    .where({ operatorId: request.operatorId })
    .orderBy('sequence', 'desc')
    .first<{ mapping: ColumnMapping<StatementField> } | undefined>('mapping');

  const { preview, rows } = await readImport<FileLine>(request, {
    fields: {
      reference: { headers: HEADERS.reference, parse: parseOptionalIdentifier },
      operatorTransactionId: {
        headers: HEADERS.operatorTransactionId,
        parse: parseOptionalIdentifier,
      },
      amount: { headers: HEADERS.amount, isRequired: true, parse: parseAmountCell },
      day: { headers: HEADERS.day, parse: createDayParser(request) },
      currency: { headers: HEADERS.currency, parse: createCurrencyParser(config.network.currency) },
      status: {
        headers: HEADERS.status,
        isRequiredIfMapped: true,
        parse: createKeywordParser(STATUS_KEYWORDS, 'unknown_status'),
      },
      type: { headers: HEADERS.type, parse: createKeywordParser(TYPE_KEYWORDS, 'unknown_type') },
    },
    rememberedMapping: lastStatement?.mapping,
    isSkipped: ({ status, type, amount }) =>
      status === 'unpaid' || type === 'other' || amount === 0,
    findRowError: ({ reference, operatorTransactionId }) =>
      (reference ?? operatorTransactionId) ? undefined : { field: 'reference', problem: 'empty' },
  });

  if (preview.mapping.reference ?? preview.mapping.operatorTransactionId) return { preview, rows };
  const missingFields: StatementField[] = ['reference', ...preview.missingFields];
  return { preview: { ...preview, missingFields, errorCount: 0, errors: [] }, rows };
}
