import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default, the library downloads this file from a CDN.
const WASM_PATH = fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: readFileSync(WASM_PATH) } });

/** Decodes the QR code from a screenshot of the whole screen, as a terminal's camera sees it. */
export async function decodeQrCode(page: Page) {
  await expect(page.getByTestId('qr-code').filter({ visible: true })).toBeVisible();
  // Many hardware scanners cannot read light modules on a dark ground.
  const options = { formats: ['QRCode'], tryInvert: false };
  const results = await readBarcodes(await page.screenshot(), options);
  expect(results).toHaveLength(1);
  return results[0].text;
}
