import { ConnectionError } from '@fuel-card/client/api-client';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { refuseWith } from '../../testing/api-stub.ts';
import { PIN, WRONG_PIN } from '../../testing/fixtures.ts';
import { createMemoryStore } from '../../testing/test-device.ts';
import { createPinVerifier } from '../platform/pin-verifier.ts';
import { unlockSession } from './unlock-session.ts';

let holder;
let session;

beforeEach(async () => {
  const request = jest.fn(() => Promise.reject(new ConnectionError()));
  holder = { api: { request }, pinVerifier: createPinVerifier(createMemoryStore()) };
  session = { lock: jest.fn(), unlock: jest.fn() };
  await holder.pinVerifier.savePin(PIN);
});

async function enterWrongPins(count) {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await expect(unlockSession(WRONG_PIN, holder, session)).rejects.toThrow();
  }
}

test('the right PIN unlocks without the server', async () => {
  await unlockSession(PIN, holder, session);

  expect(session.unlock).toHaveBeenCalled();
  expect(session.lock).not.toHaveBeenCalled();
});

test('after five wrong PINs, the right one no longer unlocks without the server', async () => {
  await enterWrongPins(5);

  await expect(unlockSession(PIN, holder, session)).rejects.toThrow('server_check_required');
  expect(session.unlock).not.toHaveBeenCalled();
});

test("the server's approval restores offline unlocking", async () => {
  await enterWrongPins(5);
  holder.api.request.mockResolvedValueOnce({});

  await unlockSession(PIN, holder, session);

  expect(await holder.pinVerifier.checkPin(PIN)).toBeUndefined();
});

test('the right PIN resets the count of attempts', async () => {
  await enterWrongPins(4);

  await unlockSession(PIN, holder, session);

  expect(await holder.pinVerifier.checkPin(WRONG_PIN)).toMatchObject({ attemptsLeft: 4 });
});

test('a wrong PIN also reaches the server, which counts it', async () => {
  await enterWrongPins(1);

  expect(holder.api.request).toHaveBeenCalledWith('POST /pin/verify', { body: { pin: WRONG_PIN } });
});

test('a PIN that the server has refused no longer unlocks offline', async () => {
  holder.api.request.mockImplementationOnce(refuseWith({ code: 'wrong_pin', attemptsLeft: 4 }));
  await unlockSession(PIN, holder, session);

  await expect(unlockSession(PIN, holder, session)).rejects.toThrow('server_check_required');
});

test('a rate limit does not lock the app again', async () => {
  holder.api.request.mockImplementationOnce(refuseWith({ code: 'rate_limited' }));

  await unlockSession(PIN, holder, session);

  expect(session.lock).not.toHaveBeenCalled();
});
