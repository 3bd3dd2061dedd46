// The entry point of the child process that `run-parser.ts` forks for one file.
import { once } from 'node:events';
import { flushCompileCache } from 'node:module';
import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import {
  extractTable,
  type TableLayout,
  type TableRequest,
  type TableRow,
} from './extract-table.ts';
import { createFileRefusal } from './file-refusal.ts';

export type ParserMessage =
  | { kind: 'layout'; layout: TableLayout }
  | { kind: 'rows'; rows: TableRow[] }
  | { kind: 'end' }
  | { kind: 'refusal'; refusal: Refusal };

/** Waits for the server's acknowledgement, so that messages never pile up in its event loop. */
async function sendMessage(message: ParserMessage): Promise<void> {
  process.send?.(message);
  await once(process, 'message');
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  const isTooLarge = (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
  return createFileRefusal(isTooLarge ? 'file_too_large' : 'unreadable_file').refusal;
}

// Node writes NODE_COMPILE_CACHE on a normal exit, and this process ends by a signal.
flushCompileCache();

const [request] = (await once(process, 'message')) as [TableRequest];
try {
  const { layout, rowBatches } = extractTable(request);
  await sendMessage({ kind: 'layout', layout });
  for (const rows of rowBatches) await sendMessage({ kind: 'rows', rows });
  await sendMessage({ kind: 'end' });
} catch (error) {
  await sendMessage({ kind: 'refusal', refusal: toRefusal(error) });
}
