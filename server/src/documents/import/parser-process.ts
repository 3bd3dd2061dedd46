// The entry point of the child process that `run-parser.ts` forks for one file.
import { once } from 'node:events';
import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import { chunk } from 'es-toolkit';
import {
  extractTable,
  type TableLayout,
  type TableRequest,
  type TableRow,
} from './extract-table.ts';
import { createFileRefusal } from './file-refusal.ts';

/** Small enough for the server to deserialize a message in about a millisecond. */
const ROWS_PER_MESSAGE = 500;

export type ParserMessage =
  | { kind: 'rows'; rows: TableRow[] }
  | { kind: 'layout'; layout: TableLayout }
  | { kind: 'refusal'; refusal: Refusal };

function sendMessage(message: ParserMessage): Promise<unknown> {
  return new Promise((resolve) => process.send?.(message, resolve));
}

const [request] = (await once(process, 'message')) as [TableRequest];
try {
  const table = await extractTable(request);
  for (const rows of chunk(table.rows, ROWS_PER_MESSAGE)) await sendMessage({ kind: 'rows', rows });
  await sendMessage({ kind: 'layout', layout: table.layout });
} catch (error) {
  const { refusal } = error instanceof RefusalError ? error : createFileRefusal('unreadable_file');
  await sendMessage({ kind: 'refusal', refusal });
}
