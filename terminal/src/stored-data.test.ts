import {
  listReleaseNames,
  readRecording,
} from '@fuel-card/server/testing/stored-data/release-files';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { installBrowserGlobals } from '../testing/browser-globals.ts';

describe.each(listReleaseNames())('a terminal that ran %s', (releaseName) => {
  const recording = readRecording(releaseName, 'terminal');
  const fetch = jest.fn(async () => Response.json({ outcome: 'done', result: { id: 'opened' } }));

  beforeEach(() => {
    jest.resetModules();
    installBrowserGlobals(recording.localStorage, fetch);
  });

  test('keeps its pairing, its language and its current sale', async () => {
    const { credentialStore, currentSaleIdStore, languageStore } =
      await import('./platform/stores.ts');

    expect({
      credential: credentialStore.getValue(),
      language: languageStore.getValue(),
      saleId: currentSaleIdStore.getValue(),
    }).toEqual(recording.values);
  });

  test('returns to the sale that its pending operation opened', async () => {
    const { currentSaleIdStore } = await import('./platform/stores.ts');
    const { recoveryQuery } = await import('./features/sale/current-sale.ts');

    expect(await recoveryQuery.queryFn()).toMatchObject([{ key: recording.pendingKey }]);
    expect(currentSaleIdStore.getValue()).toBe('opened');
  });
});
