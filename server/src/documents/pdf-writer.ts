import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Mutex } from 'es-toolkit';
import { UnavailableError } from '../platform/unavailable-error.ts';
import type { PdfReport } from './pdf-report.ts';

const WORKER_URL = new URL('pdf-worker.ts', import.meta.url);
const MAX_UNFINISHED_REPORTS = 20;

const workerMutex = new Mutex();
let unfinishedCount = 0;

/** Layout is synchronous and slow, so it runs in a worker thread, one report at a time. */
export async function writePdf(report: PdfReport): Promise<Buffer> {
  if (unfinishedCount >= MAX_UNFINISHED_REPORTS)
    throw new UnavailableError('The PDF queue is full');
  unfinishedCount += 1;
  await workerMutex.acquire();
  try {
    const worker = new Worker(WORKER_URL, { workerData: report });
    const [bytes] = (await once(worker, 'message')) as [Uint8Array];
    return Buffer.from(bytes);
  } finally {
    workerMutex.release();
    unfinishedCount -= 1;
  }
}
