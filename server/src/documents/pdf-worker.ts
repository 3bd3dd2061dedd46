import { fileURLToPath } from 'node:url';
import { parentPort, workerData } from 'node:worker_threads';
import pdfmake from 'pdfmake';
import { layOutReport } from './pdf-layout.ts';
import type { PdfReport } from './pdf-report.ts';

function resolveFontPath(weight: string): string {
  return fileURLToPath(
    import.meta.resolve(`@expo-google-fonts/barlow/${weight}/Barlow_${weight}.ttf`),
  );
}

const fontPaths = { normal: resolveFontPath('400Regular'), bold: resolveFontPath('600SemiBold') };

pdfmake.setFonts({ Barlow: fontPaths });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fontPaths).includes(path));

const pdf = pdfmake.createPdf(layOutReport(workerData as PdfReport));
parentPort?.postMessage(await pdf.getBuffer());
