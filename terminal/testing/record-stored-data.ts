import { randomUUID } from 'node:crypto';
import {
  getRecordedReleaseName,
  writeRecording,
} from '@fuel-card/server/testing/stored-data/release-files';
import { installBrowserGlobals } from './browser-globals.ts';

const releaseName = getRecordedReleaseName();
const values = { credential: 'credential', language: 'en', saleId: randomUUID() };

// The request gets no answer, so its operation stays pending.
const sentRequest = Promise.withResolvers();
installBrowserGlobals({}, (_, request) => new Promise(() => sentRequest.resolve(request)));
const { credentialStore, currentSaleIdStore, languageStore } =
  await import('../src/platform/stores.ts');
const { runOperation } = await import('../src/platform/operations.ts');

credentialStore.setValue(values.credential);
languageStore.setValue(values.language);
currentSaleIdStore.setValue(values.saleId);
void runOperation('POST /terminal/fills', { body: { token: 'token', fuelType: 'diesel' } });
const pendingKey = (await sentRequest.promise).headers['idempotency-key'];

writeRecording(releaseName, 'terminal', { localStorage, values, pendingKey });
// The operation would otherwise retry forever.
process.exit();
