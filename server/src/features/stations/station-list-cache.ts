import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { queryRows, type Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { buildStationList } from './build-station-list.ts';

export interface EncodedStationList {
  version: string;
  json: string;
  gzippedJson: Uint8Array<ArrayBuffer>;
}

interface CacheEntry {
  checksum: string;
  list: Promise<EncodedStationList>;
}

// `xmin` is the transaction that last wrote a row, so any edit, even in SQL, changes the sum.
const SELECT_CHECKSUM = `
  select coalesce(sum(hashtextextended(id::text || xmin::text, 0)), 0) as checksum from stations`;

const entriesByDatabase = new WeakMap<Database, CacheEntry>();

async function encodeStationList(services: Services): Promise<EncodedStationList> {
  const list = await buildStationList(services);
  const json = JSON.stringify(list);
  return { version: list.version, json, gzippedJson: await promisify(gzip)(json) };
}

/** Builds the list once for each state of the table. Concurrent callers share that build. */
export async function getEncodedStationList(services: Services): Promise<EncodedStationList> {
  const { database } = services;
  const [{ checksum }] = (await queryRows(database, SELECT_CHECKSUM)) as [{ checksum: string }];
  const entry = entriesByDatabase.get(database);
  if (entry?.checksum === checksum) return entry.list;

  const list = encodeStationList(services);
  entriesByDatabase.set(database, { checksum, list });
  list.catch(() => entriesByDatabase.delete(database));
  return list;
}
