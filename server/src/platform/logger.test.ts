import { expect, jest, test } from '@jest/globals';
import {
  createHolder,
  createOperator,
  PIN,
  readSmsCode,
  requestTopUp,
  WRONG_PIN,
} from '../../testing/fixtures.ts';
import {
  confirmRequest,
  createTerminal,
  issueToken,
  submitSale,
} from '../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

async function throwWithInput(input) {
  throw new Error(`Rejected: ${JSON.stringify(input)}`);
}

test('the log holds no amount, phone number, PIN, code or token, even when a provider quotes them', async () => {
  const holder = await createHolder(server, { phone: '+2290196543217', balanceUv: 87_431 });
  const smsCode = await readSmsCode(server, holder.phone);
  const terminal = await createTerminal(server);
  const { token } = await issueToken(holder);
  const { body: request } = await submitSale(terminal, token, 43_219);
  await confirmRequest(holder, request, { pin: WRONG_PIN });
  await confirmRequest(holder, request);
  jest.spyOn(server.mobileMoney, 'collect').mockImplementation(throwWithInput);
  await requestTopUp(holder, await createOperator(server), 76_543);
  jest.spyOn(server.sms, 'send').mockImplementation(throwWithInput);
  await server.advanceClock(60);
  await server.anonymous.post('/auth/otp', { phone: holder.phone });

  // The fields left out are random or counters, and could hold four given digits by chance.
  const loggedText = server.logLines
    .map((line) => {
      const { time, pid, hostname, requestId, reference, ...fields } = JSON.parse(line);
      return JSON.stringify({ ...fields, error: fields.error?.message });
    })
    .join('\n');
  expect(loggedText).toContain('Rejected');
  const plantedValues = ['96543217', '87431', '43219', '76543', PIN, WRONG_PIN, smsCode, token];
  for (const value of [...plantedValues, holder.token, terminal.token]) {
    expect(loggedText).not.toContain(value);
  }
});
