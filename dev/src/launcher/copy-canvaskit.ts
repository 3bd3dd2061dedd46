import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PHONE_DIRECTORY } from './phone-directory.ts';

/** Copies Skia's WebAssembly build, which draws the charts in a browser, to where Expo serves it. */
export function copyCanvasKit(): void {
  cpSync(
    createRequire(PHONE_DIRECTORY).resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    new URL('public/vendor/canvaskit.wasm', PHONE_DIRECTORY),
  );
}
