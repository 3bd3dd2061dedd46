import { fork } from 'node:child_process';
import { on } from 'node:events';
import { fileURLToPath } from 'node:url';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { TableLayout, TableRequest, TableRow } from './extract-table.ts';
import { createFileRefusal } from './file-refusal.ts';
import type { ParserMessage } from './parser-process.ts';

const PARSER_PATH = fileURLToPath(new URL('parser-process.ts', import.meta.url));
const PARSER_HEAP_MEGABYTES = 512;
const PARSER_TIMEOUT_MS = 60_000;

/** A process, not a thread: a thread that exhausts its heap can abort the whole server. */
export async function runParser(
  request: TableRequest,
): Promise<{ layout: TableLayout; rows: TableRow[] }> {
  const parser = fork(PARSER_PATH, {
    execArgv: [`--max-old-space-size=${PARSER_HEAP_MEGABYTES}`, '--max-semi-space-size=8'],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: PARSER_TIMEOUT_MS,
  });
  const messages = on(parser, 'message', { close: ['close'] }) as AsyncIterable<[ParserMessage]>;
  parser.send(request);

  const rows: TableRow[] = [];
  for await (const [message] of messages) {
    if (message.kind === 'refusal') throw new RefusalError(message.refusal);
    if (message.kind === 'layout') return { layout: message.layout, rows };
    rows.push(...message.rows);
  }
  // The heap limit and the timeout both end the process with a signal.
  if (parser.signalCode) throw createFileRefusal('content_too_large');
  throw new Error(`The parser process exited with code ${String(parser.exitCode)}`);
}
