import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { SentPush } from '../../../src/stand-ins/push.ts';

const REPLY_TIMEOUT_MS = 10_000;
const CANVAS_SIZE = 600;
const POSITION_IN_COTONOU = '6.372,2.41';

// By default the decoder fetches its wasm from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const pageQuery = new URLSearchParams(location.search);
const phonePort = Number(pageQuery.get('phonePort') ?? Number(location.port) + 1);
const phoneOrigin = `http://${location.hostname}:${phonePort}`;

export function getPhoneUrl(): string {
  const settings = {
    apiUrl: location.origin,
    position: POSITION_IN_COTONOU,
    stadiaApiKey: pageQuery.get('stadiaApiKey') ?? '',
  };
  return `${phoneOrigin}/?${new URLSearchParams(settings).toString()}`;
}

/** Makes the app refresh, as a push does on a real phone. */
export function announcePush(frame: HTMLIFrameElement | null): void {
  // The message holds no data, and the frame may not have reached `phoneOrigin` yet.
  frame?.contentWindow?.postMessage({ type: 'push-arrived' }, '*');
}

/** Acts as a tap on the notification. */
export function openPush(frame: HTMLIFrameElement | null, data: SentPush['data']): void {
  frame?.contentWindow?.postMessage({ type: 'open-push', data }, phoneOrigin);
}

/** The browser entry in `dev/phone` replies with the QR code on its screen, or with null. */
function requestQrSvg(frame: HTMLIFrameElement | null): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);
    signal.onabort = () => reject(new Error('The phone app does not answer. Reload this page.'));
    function handleMessage({
      origin,
      data,
    }: MessageEvent<{ type: string; svg: string | null }>): void {
      if (origin === phoneOrigin && data.type === 'qr-code') resolve(data.svg);
    }
    window.addEventListener('message', handleMessage, { signal });
    frame?.contentWindow?.postMessage({ type: 'read-qr-code' }, phoneOrigin);
  });
}

/** Decodes the picture on the phone's screen, as the terminal's camera would. */
export async function readQrCode(frame: HTMLIFrameElement | null): Promise<string> {
  const svg = await requestQrSvg(frame);
  if (!svg) throw new Error('The phone shows no QR code. Tap Pay on the phone first.');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(CANVAS_SIZE, CANVAS_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0, CANVAS_SIZE, CANVAS_SIZE);
  const [barcode] = await new BarcodeDetector({ formats: ['qr_code'] }).detect(canvas);
  if (!barcode) throw new Error('The QR code on the phone is unreadable. Generate a new one.');
  return barcode.rawValue;
}
