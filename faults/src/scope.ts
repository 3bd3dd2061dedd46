import type { ChildProcess } from 'node:child_process';
import { once, setMaxListeners } from 'node:events';
import { mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** The lifetime of one run, and of every process, socket and file that it creates. */
export interface Scope {
  cleanup: AsyncDisposableStack;
  /** Aborts when the run ends, for any reason. */
  signal: AbortSignal;
  /** Ends the run with `error`. For the failure of a background task. */
  abort: (error: unknown) => void;
}

/** Runs `main` until it settles, times out or is interrupted, then releases its resources. */
export async function runInScope<Result>(
  timeoutMinutes: number,
  main: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const { promise: aborted, reject: abort } = Promise.withResolvers<never>();
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);

  await using cleanup = new AsyncDisposableStack();
  const timeoutError = new Error(`The run exceeded its timeout of ${timeoutMinutes} minutes`);
  cleanup.use(setTimeout(abort, timeoutMinutes * 60_000, timeoutError));
  const handleSignal = (name: string): void => abort(new Error(`Interrupted by ${name}`));
  for (const name of STOP_SIGNALS) {
    process.on(name, handleSignal);
    cleanup.defer(() => void process.off(name, handleSignal));
  }
  try {
    return await Promise.race([main({ cleanup, signal: controller.signal, abort }), aborted]);
  } finally {
    controller.abort();
  }
}

export function createScratchDirectory({ cleanup, signal }: Scope): string {
  signal.throwIfAborted();
  return cleanup.use(mkdtempDisposableSync(join(tmpdir(), 'fuel-card-'))).path;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (hasExited(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Starts a process that gets `stopSignal` when the scope ends, if it is still running. */
export function startProcess<Child extends ChildProcess>(
  { cleanup, signal }: Scope,
  stopSignal: NodeJS.Signals,
  spawnChild: () => Child,
): Child {
  signal.throwIfAborted();
  return cleanup.adopt(spawnChild(), (child) => stopProcess(child, stopSignal));
}

/** Ends the run if `child` exits without a signal from this process. */
export function abortOnCrash({ abort }: Scope, child: ChildProcess, getLog: () => string): void {
  child.once('error', abort).once('exit', (code, signal) => {
    if (child.killed) return;
    abort(
      new Error(`${child.spawnargs.join(' ')} exited with ${code ?? signal ?? ''}\n${getLog()}`),
    );
  });
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) await once(child, 'exit');
  if (child.exitCode === 0) return;
  throw new Error(
    `${child.spawnargs.join(' ')} exited with ${child.exitCode ?? child.signalCode ?? ''}`,
  );
}
