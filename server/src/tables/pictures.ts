import { randomUUID } from 'node:crypto';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { Database } from '../platform/database/connection.ts';

// SVG is left out because it can carry scripts. The patterns match the first bytes in hexadecimal.
const SIGNATURES = [
  { contentType: 'image/png', pattern: /^89504e470d0a1a0a/ },
  { contentType: 'image/jpeg', pattern: /^ffd8ff/ },
  { contentType: 'image/webp', pattern: /^52494646.{8}57454250/ },
];
const SIGNATURE_BYTES = 12;

export interface PictureRow {
  id: string;
  contentType: string;
  bytes: Buffer;
}

/** Stores a PNG, JPEG or WebP file, and returns its URL relative to the API. */
export async function savePicture(database: Database, bytes: Buffer): Promise<string> {
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTES);
  const contentType = SIGNATURES.find(({ pattern }) => pattern.test(signature))?.contentType;
  if (!contentType) throw new RefusalError({ code: 'invalid_request', reason: 'not_a_picture' });
  const id = randomUUID();
  await database<PictureRow>('pictures').insert({ id, contentType, bytes });
  return `/pictures/${id}`;
}
