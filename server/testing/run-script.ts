import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs an entry point of `server/src` with only the variables in `environment`. */
export function runScript(path, environment) {
  const scriptPath = fileURLToPath(new URL(`../src/${path}`, import.meta.url));
  return new Promise((resolve) => {
    execFile(process.execPath, [scriptPath], { env: environment }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
