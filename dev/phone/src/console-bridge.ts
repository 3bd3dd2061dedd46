import type { Unsubscribe } from '@fuel-card/mobile/platform/device.ts';
import { findTopmostElement } from './topmost-element.ts';

const IMAGE_SIZE = 400;
const QUIET_ZONE = 60;

/** Listens to one type of message from the console, which frames this page. */
export function subscribeToConsole(
  type: string,
  listener: (data: unknown, origin: string) => void,
): Unsubscribe {
  function handleMessage(event: MessageEvent<{ type?: string; data?: unknown } | null>): void {
    const isFromConsole =
      event.source === parent && URL.parse(event.origin)?.hostname === location.hostname;
    if (isFromConsole && event.data?.type === type) listener(event.data.data, event.origin);
  }
  addEventListener('message', handleMessage);
  return () => removeEventListener('message', handleMessage);
}

/** The QR code on the screen as a standalone SVG image, with its quiet zone. */
function serializeQrCode(): string | null {
  const symbol = findTopmostElement('[data-testid="qr-code"] svg')?.cloneNode(true);
  if (!(symbol instanceof SVGElement)) return null;
  for (const name of ['x', 'y']) symbol.setAttribute(name, String(QUIET_ZONE));
  for (const name of ['width', 'height'])
    symbol.setAttribute(name, String(IMAGE_SIZE - 2 * QUIET_ZONE));
  const content = `<rect width="100%" height="100%" fill="white"/>${symbol.outerHTML}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${content}</svg>`;
}

export function answerQrCodeRequests(): void {
  subscribeToConsole('read-qr-code', (_, origin) => {
    parent.postMessage({ type: 'qr-code', svg: serializeQrCode() }, origin);
  });
}
