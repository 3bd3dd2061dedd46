import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs an entry point of `server/src` with only the settings in `environment`. */
export function runScript(path, environment) {
  const scriptPath = fileURLToPath(new URL(`../src/${path}`, import.meta.url));
  const env = { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...environment };
  return new Promise((resolve) => {
    execFile(process.execPath, [scriptPath], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
