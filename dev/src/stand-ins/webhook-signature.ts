import { createHmac } from 'node:crypto';
import { areDigestsEqual } from '@fuel-card/server/platform/secrets';
import type {
  CollectionReport,
  WebhookRequest,
  WebhookResult,
} from '@fuel-card/server/ports/mobile-money-gateway';

const WEBHOOK_SECRET = 'development-only-webhook-secret';
const SIGNATURE_HEADER = 'x-stand-in-signature';

export type CallbackEvent = CollectionReport & { reference: string };

function signBody(body: string | Uint8Array): string {
  return createHmac('sha256', WEBHOOK_SECRET).update(body).digest('hex');
}

export function createSignedCallback(event: CallbackEvent): RequestInit {
  const body = JSON.stringify(event);
  const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(body) };
  return { method: 'POST', headers, body };
}

export function parseSignedCallback({ method, headers, rawBody }: WebhookRequest): WebhookResult {
  if (method === 'GET') return { kind: 'ignore' };
  if (!areDigestsEqual(headers[SIGNATURE_HEADER] ?? '', signBody(rawBody)))
    return { kind: 'reject' };
  return { kind: 'event', event: JSON.parse(new TextDecoder().decode(rawBody)) as CallbackEvent };
}
