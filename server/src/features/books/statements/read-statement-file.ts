import {
  acceptCell,
  createIdentifierParser,
  createKeywordParser,
  parseAmountCell,
  type CellParser,
} from '../../../documents/import/cells.ts';
import type { ImportPreview } from '../../../documents/import/contract.ts';
import { createDayParser } from '../../../documents/import/date-cells.ts';
import type { MappingSources } from '../../../documents/import/headers.ts';
import {
  streamImport,
  type ImportDefinition,
  type ImportedRow,
} from '../../../documents/import/read-import.ts';
import { encodeArray } from '../../../platform/database/array-parameter.ts';
import type { Services } from '../../../services.ts';
import type { StatementField, StatementRequest } from '../contract.ts';
import { CFA_NAMES, EMPTY_MARKERS, HEADERS, STATUS_KEYWORDS, TYPE_KEYWORDS } from './keywords.ts';
import type { LineBatch } from './match-lines.ts';

const MAX_IDENTIFIER_LENGTH = 200;

/** Our reference, with or without its dashes, alone or inside a label. */
const REFERENCE_PATTERN = /(?<![0-9a-f])[0-9a-f]{8}(?:-?[0-9a-f]{4}){3}-?[0-9a-f]{12}(?![0-9a-f])/i;

interface FileLine {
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
  return createKeywordParser({ [currency]: names }, 'other_currency');
}

/** Both columns are searched, since exports disagree on which one "Transaction ID" is. */
function findReferenceId({
  reference = '',
  operatorTransactionId = '',
}: FileLine): string | undefined {
  return (REFERENCE_PATTERN.exec(reference) ?? REFERENCE_PATTERN.exec(operatorTransactionId))?.[0];
}

function encodeLines(lines: ImportedRow<FileLine>[]): LineBatch {
  const columns = [
    lines.map((line) => line.rowNumber),
    lines.map((line) => line.reference),
    lines.map(findReferenceId),
    lines.map((line) => line.operatorTransactionId),
    lines.map((line) => line.day),
    lines.map((line) => line.amount),
  ];
  return columns.map((values) => encodeArray(values, 'text'));
}

/** Reads the lines that say that the operator collected money. */
export async function readStatementFile(
  request: StatementRequest,
  { database, config }: Services,
): Promise<{ preview: ImportPreview<StatementField>; lineBatches: LineBatch[] }> {
  const lastStatement = await database('operatorStatements')
    .where({ operatorId: request.operatorId })
    .orderBy('sequence', 'desc')
    .first<MappingSources['remembered']>('mapping', 'columnNames');

  const definition: ImportDefinition<FileLine> = {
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
    remembered: lastStatement,
    isSkipped: ({ status, type, amount }) =>
      status === 'unpaid' || type === 'other' || amount === 0,
    findRowError: ({ reference, operatorTransactionId }) =>
      (reference ?? operatorTransactionId) ? undefined : { field: 'reference', problem: 'empty' },
  };
  const lineBatches: LineBatch[] = [];
  const preview = await streamImport(request, definition, (lines) =>
    lineBatches.push(encodeLines(lines)),
  );

  if (preview.mapping.reference ?? preview.mapping.operatorTransactionId)
    return { preview, lineBatches };
  const missingFields: StatementField[] = ['reference', ...preview.missingFields];
  return { preview: { ...preview, missingFields, errorCount: 0, errors: [] }, lineBatches };
}
