import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from '@fuel-card/server/testing/wait-until';

export const STARTUP_TIMEOUT_MS = 180_000;

/** Runs a script of `dev/src` in its own process group, and collects its output. */
export function startScript(fileName, environment = {}, nodeArguments = []) {
  const path = fileURLToPath(new URL(`../src/${fileName}`, import.meta.url));
  const child = spawn(process.execPath, [...nodeArguments, path], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', PHONE_PORT: '0', ...environment },
    detached: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const closed = once(child, 'close');

  async function waitForExit() {
    const [exitCode] = await closed;
    return { exitCode, lines: output.trimEnd().split('\n') };
  }

  return {
    isProcessGroupAlive() {
      try {
        return process.kill(-child.pid, 0);
      } catch {
        return false;
      }
    },
    waitForExit,
    waitForOutput: (pattern) =>
      waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`${fileName} exited early:\n${output}`);
        return pattern.exec(output);
      }, STARTUP_TIMEOUT_MS),
    /** Signals only the script's own process. */
    interrupt() {
      child.kill('SIGINT');
      return waitForExit();
    },
  };
}
