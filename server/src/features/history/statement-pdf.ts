import { formatLitres, formatNumber, formatUv } from '@fuel-card/domain/format';
import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { Language } from '@fuel-card/domain/language';
import { getReceiptNumber, TRANSACTION_TYPE_NAMES } from '@fuel-card/domain/transaction';
import { compact, sumBy } from 'es-toolkit';
import { createDateTimeCell, formatPdfDate, formatPdfMonth } from '../../documents/pdf-dates.ts';
import type { PdfCell } from '../../documents/pdf-report.ts';
import { writePdf } from '../../documents/pdf-writer.ts';
import type { Statement, StatementLine } from './read-statement.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';

function describeLine(line: StatementLine, language: Language): string {
  const texts = STATEMENT_TEXTS[language];
  return compact([
    line.counterpartyName,
    line.fuelType && FUEL_NAMES[language][line.fuelType],
    line.litres && formatLitres(line.litres, language),
    line.feeUv && `${texts.fee} ${formatUv(line.feeUv, language)}`,
    line.pointsConverted &&
      `${formatNumber(line.pointsConverted, language)} ${texts.points.toLowerCase()}`,
    line.note,
  ]).join(' · ');
}

function toRow(line: StatementLine, { language, timeZone }: Statement): PdfCell[] {
  return [
    createDateTimeCell(line.postedAt, timeZone),
    { text: TRANSACTION_TYPE_NAMES[language][line.type], detail: describeLine(line, language) },
    getReceiptNumber(line.id),
    (line.amountUv > 0 ? '+' : '') + formatNumber(line.amountUv, language),
    formatNumber(line.runningBalanceUv, language),
  ];
}

export function writeStatementPdf(statement: Statement): Promise<Buffer> {
  const { language, networkName, month, timeZone, issuedAt, lines } = statement;
  const texts = STATEMENT_TEXTS[language];
  const moneyInUv = sumBy(lines, ({ amountUv }) => Math.max(0, amountUv));
  const moneyOutUv = sumBy(lines, ({ amountUv }) => Math.max(0, -amountUv));
  return writePdf({
    language,
    networkName,
    title: texts.title,
    subtitle: formatPdfMonth(month, language),
    addressLines: statement.holderDetails,
    figures: [
      { label: texts.openingBalance, value: formatUv(statement.openingUv, language) },
      { label: texts.moneyIn, value: formatUv(moneyInUv, language) },
      { label: texts.moneyOut, value: formatUv(moneyOutUv, language) },
      { label: texts.closingBalance, value: formatUv(statement.closingUv, language) },
    ],
    tables: [
      {
        columns: [
          { title: texts.date, width: 56 },
          { title: texts.operation, width: 209 },
          { title: texts.receipt, width: 86 },
          { title: texts.amount, width: 66, alignment: 'right' },
          { title: texts.balance, width: 66, alignment: 'right' },
        ],
        rows: lines.map((line) => toRow(line, statement)),
        emptyText: texts.empty,
      },
    ],
    footer: `${networkName} · ${texts.issuedOn} ${formatPdfDate(issuedAt, timeZone)}`,
  });
}
