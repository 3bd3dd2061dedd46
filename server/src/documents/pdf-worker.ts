import { fileURLToPath } from 'node:url';
import { parentPort, workerData } from 'node:worker_threads';
import pdfmake from 'pdfmake';
import { layOutReport } from './pdf-layout.ts';
import type { PdfReport } from './pdf-report.ts';

function resolveFontPaths(packageName: string, family: string): { normal: string; bold: string } {
  const resolveWeight = (weight: string): string =>
    fileURLToPath(import.meta.resolve(`${packageName}/${weight}/${family}_${weight}.ttf`));
  return { normal: resolveWeight('400Regular'), bold: resolveWeight('600SemiBold') };
}

const fonts = {
  Barlow: resolveFontPaths('@expo-google-fonts/barlow', 'Barlow'),
  NotoSans: resolveFontPaths('@expo-google-fonts/noto-sans', 'NotoSans'),
};
const fontPaths = Object.values(fonts).flatMap(({ normal, bold }) => [normal, bold]);

pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontPaths.includes(path));

const pdf = pdfmake.createPdf(layOutReport(workerData as PdfReport));
parentPort?.postMessage(await pdf.getBuffer());
