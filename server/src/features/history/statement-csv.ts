import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { Language } from '@fuel-card/domain/language';
import { getReceiptNumber, TRANSACTION_TYPE_NAMES } from '@fuel-card/domain/transaction';
import { createCsvTimeFormat } from '../../documents/csv-time-format.ts';
import { writeCsvRecords, type CsvCell } from '../../documents/csv-writer.ts';
import type { Statement, StatementLine } from './read-statement.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';

const COLUMNS = [
  'date',
  'receipt',
  'operation',
  'counterparty',
  'note',
  'fuel',
  'litres',
  'fee',
  'points',
  'amount',
  'balance',
] as const;

type CsvRecord = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

function toRecord(
  line: StatementLine,
  language: Language,
  timeFormat: Intl.DateTimeFormat,
): CsvRecord {
  return {
    date: timeFormat.format(line.postedAt),
    receipt: getReceiptNumber(line.id),
    operation: TRANSACTION_TYPE_NAMES[language][line.type],
    counterparty: line.counterpartyName,
    note: line.note,
    fuel: line.fuelType && FUEL_NAMES[language][line.fuelType],
    // A correction stores the litres that it takes off, so the column adds up to the net.
    litres: line.litres && {
      decimal: line.type === 'fuel_correction' ? `-${line.litres}` : line.litres,
    },
    fee: line.feeUv,
    points: line.pointsEarned - (line.pointsConverted ?? 0),
    amount: line.amountUv,
    balance: line.runningBalanceUv,
  };
}

export function writeStatementCsv(statement: Statement): Buffer {
  const { language, timeZone, openingUv, closingUv, lines } = statement;
  const timeFormat = createCsvTimeFormat(timeZone);
  const texts = STATEMENT_TEXTS[language];
  const records: CsvRecord[] = [
    texts,
    { operation: texts.openingBalance, balance: openingUv },
    ...lines.map((line) => toRecord(line, language, timeFormat)),
    { operation: texts.closingBalance, balance: closingUv },
  ];
  return writeCsvRecords(COLUMNS, records, language);
}
