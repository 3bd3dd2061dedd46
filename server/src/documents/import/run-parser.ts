import { fork } from 'node:child_process';
import { on } from 'node:events';
import { fileURLToPath } from 'node:url';
import { RefusalError } from '@fuel-card/domain/refusal';
import { Mutex } from 'es-toolkit';
import type { TableLayout, TableRequest, TableRow } from './extract-table.ts';
import { createFileRefusal } from './file-refusal.ts';
import type { ParserMessage } from './parser-process.ts';

const PARSER_PATH = fileURLToPath(new URL('parser-process.ts', import.meta.url));
const PARSER_HEAP_FLAGS = ['--max-old-space-size=512', '--max-semi-space-size=4'];
const PARSER_TIMEOUT_MS = 120_000;

/** One file at a time bounds the memory that imports take. */
const parserMutex = new Mutex();

/** A process, not a thread: a thread that exhausts its heap can abort the whole server. */
export async function runParser(
  request: TableRequest,
  handleRows: (rows: TableRow[], layout: TableLayout) => Promise<void>,
): Promise<TableLayout> {
  using cleanup = new DisposableStack();
  await parserMutex.acquire();
  cleanup.defer(() => parserMutex.release());
  const parser = fork(PARSER_PATH, {
    execArgv: PARSER_HEAP_FLAGS,
    // The parser gets none of the server's secrets.
    env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE },
    serialization: 'advanced',
    timeout: PARSER_TIMEOUT_MS,
  });
  cleanup.use(parser);
  const messages = on(parser, 'message', { close: ['close'] }) as AsyncIterable<[ParserMessage]>;
  parser.send(request);

  let layout: TableLayout | undefined;
  for await (const [message] of messages) {
    if (message.kind === 'refusal') throw new RefusalError(message.refusal);
    if (message.kind === 'layout') layout = message.layout;
    if (!layout) throw new Error(`The parser sent ${message.kind} before the layout`);
    if (message.kind === 'end') return layout;
    parser.send('acknowledgement');
    if (message.kind === 'rows') await handleRows(message.rows, layout);
  }
  // The heap limit and the timeout both end the process with a signal.
  if (parser.signalCode) throw createFileRefusal('content_too_large');
  throw new Error(`The parser process exited with code ${String(parser.exitCode)}`);
}
