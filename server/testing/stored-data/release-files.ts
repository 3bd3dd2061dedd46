import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const ROOT_URL = new URL('../../../stored-data/', import.meta.url);

export function listReleaseNames() {
  return readdirSync(ROOT_URL).filter((name) => name.startsWith('release-'));
}

/** The release that the `RELEASE` environment variable asks to record. */
export function getRecordedReleaseName() {
  if (!/^\d+(\.\d+)*$/.test(process.env.RELEASE)) {
    throw new Error('Set RELEASE to the number of the release to record, as in RELEASE=2');
  }
  return `release-${process.env.RELEASE}`;
}

export function readReleaseFile(releaseName, fileName) {
  return readFileSync(new URL(`${releaseName}/${fileName}`, ROOT_URL), 'utf8');
}

export function writeReleaseFile(releaseName, fileName, text) {
  mkdirSync(new URL(releaseName, ROOT_URL), { recursive: true });
  writeFileSync(new URL(`${releaseName}/${fileName}`, ROOT_URL), text);
}

/** `programName` is `server` or `terminal`. */
export function readRecording(releaseName, programName) {
  return JSON.parse(readReleaseFile(releaseName, `${programName}.generated.json`));
}

export function writeRecording(releaseName, programName, recording) {
  const json = JSON.stringify(recording, null, 1);
  writeReleaseFile(releaseName, `${programName}.generated.json`, `${json}\n`);
}
