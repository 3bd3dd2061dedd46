import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../../../stored-data');

export function listReleaseNames() {
  return readdirSync(ROOT_DIRECTORY).filter((name) => name.startsWith('release-'));
}

/** `programName` is `server` or `phone`. */
export function getRecordingPath(releaseName, programName) {
  return join(ROOT_DIRECTORY, releaseName, `${programName}.generated.json`);
}
