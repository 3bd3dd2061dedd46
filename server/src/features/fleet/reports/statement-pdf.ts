import { formatLitres, formatNumber, formatUv } from '@fuel-card/domain/format';
import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import { describeWarning } from '@fuel-card/domain/refuel-warnings';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import { createDateTimeCell, formatPdfDate, formatPdfMonth } from '../../../documents/pdf-dates.ts';
import type { PdfCell, PdfTable } from '../../../documents/pdf-report.ts';
import { writePdf } from '../../../documents/pdf-writer.ts';
import type { NamedRefuelRow } from '../refuels/list-refuels.ts';
import type { FleetStatement } from './read-statement.ts';
import { STATEMENT_TEXTS } from './statement-texts.ts';

/** A longer month gets only its summary, since layout takes seconds per thousand lines. */
const MAX_LISTED_SALES = 1_000;

function createSummaryTable({ language, vehicles }: FleetStatement): PdfTable {
  const texts = STATEMENT_TEXTS[language];
  return {
    title: texts.summary,
    columns: [
      { title: texts.vehicle, width: 117 },
      { title: texts.saleCount, width: 44, alignment: 'right' },
      { title: texts.litres, width: 60, alignment: 'right' },
      { title: texts.distance, width: 70, alignment: 'right' },
      { title: texts.consumption, width: 54, alignment: 'right' },
      { title: texts.costPerKm, width: 50, alignment: 'right' },
      { title: texts.amount, width: 72, alignment: 'right' },
    ],
    rows: vehicles.map(({ plate, saleCount, litres, amountUv, consumption }) => {
      const { distanceKm, lPer100km, costPerKmUv } = consumption ?? {};
      const figures = [saleCount, litres, distanceKm, lPer100km, costPerKmUv, amountUv];
      return [
        plate ?? texts.noVehicle,
        ...figures.map((figure) => (figure === undefined ? '–' : formatNumber(figure, language))),
      ];
    }),
    emptyText: texts.empty,
  };
}

function toSaleRow(line: NamedRefuelRow, { language, timeZone }: FleetStatement): PdfCell[] {
  const texts = STATEMENT_TEXTS[language];
  const warnings = line.warnings.map((warning) => describeWarning(warning, language));
  const tankState = line.isTankFull ? texts.full : texts.partial;
  return [
    createDateTimeCell(line.createdAt, timeZone),
    { text: line.driverName ?? texts.owner, detail: [line.stationName, ...warnings].join(' · ') },
    getReceiptNumber(line.id),
    line.odometerKm === null
      ? '–'
      : { text: formatNumber(line.odometerKm, language), detail: tankState },
    { text: formatNumber(line.litres, language), detail: FUEL_NAMES[language][line.fuelType] },
    formatNumber(line.amountUv, language),
  ];
}

function createSaleTables(statement: FleetStatement): PdfTable[] {
  const texts = STATEMENT_TEXTS[statement.language];
  if (statement.total.saleCount > MAX_LISTED_SALES) {
    return [{ title: texts.sales, columns: [], rows: [], emptyText: texts.linesInCsv }];
  }
  return statement.vehicles.map(({ plate, lines }) => ({
    title: plate ?? texts.noVehicle,
    columns: [
      { title: texts.date, width: 56 },
      { title: texts.driver, width: 149 },
      { title: texts.receipt, width: 86 },
      { title: texts.odometer, width: 72, alignment: 'right' },
      { title: texts.litres, width: 46, alignment: 'right' },
      { title: texts.amount, width: 66, alignment: 'right' },
    ],
    rows: lines.map((line) => toSaleRow(line, statement)),
    emptyText: texts.empty,
  }));
}

export function writeFleetStatementPdf(statement: FleetStatement): Promise<Buffer> {
  const { language, networkName, month, timeZone, issuedAt, total, vehicles } = statement;
  const texts = STATEMENT_TEXTS[language];
  const vehicleCount = vehicles.filter(({ plate }) => plate !== null).length;
  return writePdf({
    language,
    networkName,
    title: texts.title,
    subtitle: formatPdfMonth(month, language),
    addressLines: statement.companyDetails,
    figures: [
      { label: texts.vehicleCount, value: formatNumber(vehicleCount, language) },
      { label: texts.saleCount, value: formatNumber(total.saleCount, language) },
      { label: texts.litres, value: formatLitres(total.litres, language) },
      { label: texts.total, value: formatUv(total.amountUv, language) },
    ],
    tables: [createSummaryTable(statement), ...createSaleTables(statement)],
    footer: `${networkName} · ${texts.issuedOn} ${formatPdfDate(issuedAt, timeZone)}`,
  });
}
