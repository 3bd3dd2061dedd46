// Plain JavaScript, because a Node.js that is too old cannot load TypeScript.
import console from 'node:console';
import { readFileSync } from 'node:fs';
import process from 'node:process';
import { URL } from 'node:url';

const { engines } = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url), 'utf8'),
);
const minimumVersion = engines.node.replace('>=', '');
const currentVersion = process.versions.node;

if (currentVersion.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
  console.error(
    `Node.js ${currentVersion} is too old: install ${minimumVersion} or later (https://nodejs.org), then run npm ci again.`,
  );
  process.exit(1);
}
