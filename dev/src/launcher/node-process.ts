import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const STOP_TIMEOUT_MS = 15_000;

interface NodeProcessOptions {
  /** Prefixes each line of its output. */
  name: string;
  nodeArguments: string[];
  environment: Record<string, string>;
  workingDirectory?: URL;
  hiddenLinePattern?: RegExp;
}

/** Runs a child process until it is disposed. If it exits first, this process stops too. */
export function startNodeProcess(options: NodeProcessOptions): AsyncDisposable {
  const { name, nodeArguments, environment, workingDirectory, hiddenLinePattern } = options;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (line.trim() && !hiddenLinePattern?.test(line)) console.log(`[${name}] ${line}`);
    });
  }

  // Covers a crash, and a stop signal that arrives while this child is being started.
  process.once('exit', () => child.kill());

  let isDisposed = false;
  const exited = once(child, 'exit').then(() => {
    if (isDisposed) return;
    if (child.exitCode) {
      console.error(`The ${name} process exited with code ${child.exitCode}.`);
      process.exitCode = 1;
    }
    process.kill(process.pid, 'SIGTERM');
  });

  return {
    async [Symbol.asyncDispose]() {
      isDisposed = true;
      child.kill('SIGTERM');
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timer);
    },
  };
}
