import { fileURLToPath } from 'node:url';
import { parentPort, workerData } from 'node:worker_threads';
import { cloneDeepWith } from 'es-toolkit';
import pdfmake from 'pdfmake';
import { layOutReport } from './pdf-layout.ts';
import type { PdfReport } from './pdf-report.ts';
import { toPrintableText } from './pdf-text.ts';

function resolveFontPath(weight: string): string {
  return fileURLToPath(
    import.meta.resolve(`@expo-google-fonts/barlow/${weight}/Barlow_${weight}.ttf`),
  );
}

const fontPaths = { normal: resolveFontPath('400Regular'), bold: resolveFontPath('600SemiBold') };

pdfmake.setFonts({ Barlow: fontPaths });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fontPaths).includes(path));

const report = cloneDeepWith(workerData as PdfReport, (value: unknown) =>
  typeof value === 'string' ? toPrintableText(value) : undefined,
);
const pdf = pdfmake.createPdf(layOutReport(report));
parentPort?.postMessage(await pdf.getBuffer());
