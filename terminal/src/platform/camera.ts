import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const SCAN_INTERVAL_MS = 150;

// By default the decoder is fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

/**
 * Shows the rear camera in `video`, and reports each QR code in view until `signal` aborts.
 * Rejects if the camera is missing, denied or busy.
 */
export async function scanQrCodes(
  video: HTMLVideoElement,
  onText: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    const detector = new BarcodeDetector({ formats: ['qr_code'] });
    while (!signal.aborted) {
      const [barcode] = await detector.detect(video);
      signal.throwIfAborted();
      if (barcode) onText(barcode.rawValue);
      await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}
