import { ConnectionError } from '@fuel-card/client/api-client';
import { RefusalError } from '@fuel-card/domain/refusal';
import { expect, jest, test } from '@jest/globals';
import { changePin } from './change-pin.ts';

const PINS = { pin: '2580', newPin: '7391' };
const NO_ANSWER = new ConnectionError();
const WRONG_PIN = new RefusalError({ code: 'wrong_pin' });

/** `PUT /pin` rejects with `changeError`, and `POST /pin/verify` with `verifyError` if given. */
function createHolder(changeError, verifyError?) {
  async function request(route) {
    const error = route === 'PUT /pin' ? changeError : verifyError;
    if (error) throw error;
  }
  return { api: { request }, pinVerifier: { savePin: jest.fn() } };
}

test('a repeat succeeds if the earlier request has already changed the PIN', async () => {
  const holder = createHolder(WRONG_PIN);

  await changePin(PINS, holder);

  expect(holder.pinVerifier.savePin).toHaveBeenCalledWith(PINS.newPin);
});

test.each([
  ['refuses', WRONG_PIN],
  ['cannot confirm', NO_ANSWER],
])('after a lost reply, a PIN that the server %s is not saved', async (_, verifyError) => {
  const holder = createHolder(NO_ANSWER, verifyError);

  await expect(changePin(PINS, holder)).rejects.toBe(NO_ANSWER);

  expect(holder.pinVerifier.savePin).not.toHaveBeenCalled();
});
