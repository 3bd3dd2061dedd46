import type {
  Content,
  CustomTableLayout,
  Style,
  TableCell,
  TDocumentDefinitions,
} from 'pdfmake/interfaces.js';
import type { PdfCell, PdfColumn, PdfReport, PdfTable } from './pdf-report.ts';
import { toPdfText } from './pdf-text.ts';

// The light palette of client/src/design-tokens.ts, which the server may not import.
const COLORS = {
  background: '#F6F3EC',
  divider: '#DED8CA',
  text: '#1B1F1A',
  textMuted: '#5C5F55',
  brand: '#0B3D2C',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BBD8CA',
  accent: '#FFB31A',
};

const PAGE_MARGIN = 40;
const BANNER_HEIGHT = 128;
const STRIPE_SLANT = 56;

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
  hLineColor: (lineIndex) => (lineIndex === 1 ? COLORS.text : COLORS.divider),
  vLineWidth: () => 0,
  paddingLeft: (columnIndex) => (columnIndex === 0 ? 0 : 8),
  paddingRight: () => 0,
  paddingTop: () => 5,
  paddingBottom: () => 5,
};

function drawBanner(pageWidth: number): Content {
  const stripes = [
    { left: pageWidth - 76, width: 30 },
    { left: pageWidth - 36, width: 10 },
  ];
  return {
    canvas: [
      { type: 'rect', x: 0, y: 0, w: pageWidth, h: BANNER_HEIGHT, color: COLORS.brand },
      ...stripes.map(({ left, width }) => ({
        type: 'polyline' as const,
        closePath: true,
        color: COLORS.accent,
        points: [
          { x: left, y: 0 },
          { x: left + width, y: 0 },
          { x: left + width - STRIPE_SLANT, y: BANNER_HEIGHT },
          { x: left - STRIPE_SLANT, y: BANNER_HEIGHT },
        ],
      })),
    ],
  };
}

function layOutFigures(figures: PdfReport['figures']): Content {
  if (figures.length === 0) return [];
  const cells = figures.map(({ label, value }): TableCell => ({
    stack: [
      { ...toPdfText(label), color: COLORS.textMuted },
      { ...toPdfText(value), fontSize: 14, bold: true },
    ],
    fillColor: COLORS.background,
    margin: [10, 8, 0, 8],
  }));
  return {
    table: { widths: figures.map(() => '*'), body: [cells] },
    layout: 'noBorders',
    marginTop: 16,
  };
}

function layOutCell(cell: PdfCell, { alignment }: PdfColumn): TableCell {
  // Only columns of figures get tabular digits: pdfkit caches no word that has a font feature.
  const style: Style = alignment === 'right' ? { alignment, fontFeatures: ['tnum'] } : {};
  if (typeof cell === 'string') return { ...toPdfText(cell), ...style };
  const detail = { ...toPdfText(cell.detail), fontSize: 8.5, color: COLORS.textMuted };
  return { stack: [toPdfText(cell.text), detail], ...style };
}

function layOutTable({ title, columns, rows, emptyText }: PdfTable): Content {
  const heading: Content = title
    ? { ...toPdfText(title), fontSize: 13, bold: true, marginBottom: 4 }
    : [];
  if (rows.length === 0) {
    return {
      stack: [heading, { ...toPdfText(emptyText), color: COLORS.textMuted }],
      marginTop: 20,
    };
  }
  const table = {
    headerRows: 1,
    dontBreakRows: true,
    widths: columns.map(({ width }) => width),
    body: [
      columns.map((column) => ({
        ...toPdfText(column.title),
        alignment: column.alignment,
        bold: true,
      })),
      ...rows.map((row) => columns.map((column, index) => layOutCell(row[index] ?? '', column))),
    ],
  };
  return { stack: [heading, { table, layout: TABLE_LAYOUT }], marginTop: 20 };
}

export function layOutReport(report: PdfReport): TDocumentDefinitions {
  const { networkName, title, subtitle } = report;
  return {
    info: { title: `${title} – ${subtitle}`, author: networkName },
    language: report.language,
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, 32, PAGE_MARGIN, 56],
    defaultStyle: { font: 'Barlow', fontSize: 9.5, color: COLORS.text },
    background: (pageNumber, { width }) => (pageNumber === 1 ? drawBanner(width) : null),
    footer: (pageNumber, pageCount) => ({
      columns: [
        toPdfText(report.footer),
        { text: `${pageNumber} / ${pageCount}`, width: 50, alignment: 'right' },
      ],
      fontSize: 8.5,
      color: COLORS.textMuted,
      margin: [PAGE_MARGIN, 16],
    }),
    content: [
      { ...toPdfText(networkName), fontSize: 12, bold: true, color: COLORS.onBrandMuted },
      { ...toPdfText(title), fontSize: 26, bold: true, color: COLORS.onBrand },
      { ...toPdfText(subtitle), fontSize: 14, color: COLORS.onBrand, marginBottom: 56 },
      report.addressLines.map((text, index) => ({
        ...toPdfText(text),
        fontSize: 11,
        bold: index === 0,
      })),
      layOutFigures(report.figures),
      report.tables.map(layOutTable),
    ],
  };
}
