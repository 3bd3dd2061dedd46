import { DEMO_ATTENDANT, DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { WRONG_PIN } from '../../../testing/fixtures.ts';
import { createTerminal } from '../../../testing/fuel-fixtures.ts';
import { countOutcomes, createHttpClient, requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { createPairingCode } from '../../access/pairing-codes.ts';

const server = useTestServer();
let terminal;

beforeEach(async () => {
  terminal = await createTerminal(server);
});

function signIn(attendantId, pin, newPin?) {
  return terminal.post('/terminal/sign-in', { attendantId, pin, newPin });
}

function submitWrongPins(count) {
  return Promise.all(Array.from({ length: count }, () => signIn(terminal.attendantId, WRONG_PIN)));
}

describe('a pairing code', () => {
  let code;

  beforeEach(async () => {
    ({ code } = await createPairingCode(
      { stationId: terminal.stationId, terminalName: 'Pump 2' },
      server,
    ));
  });

  function pairTerminal(typedCode = code) {
    return server.anonymous.post('/terminal/pair', { code: typedCode });
  }

  test('gives a credential for its station', async () => {
    const { credential } = await requireSuccess(pairTerminal());
    const { body } = await createHttpClient(server.url, credential).get('/terminal/station');
    expect(body).toMatchObject({ terminalName: 'Pump 2', stationName: 'Cotonou Marina' });
  });

  test('is accepted in lower case with spaces', async () => {
    expect((await pairTerminal(code.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  });

  test('works once', async () => {
    const responses = await Promise.all([pairTerminal(), pairTerminal(), pairTerminal()]);
    expect(countOutcomes(responses)).toEqual({ ok: 1, code_invalid: 2 });
  });

  test('expires after 24 hours', async () => {
    await server.advanceClock(86_400);
    expect((await pairTerminal()).body.code).toBe('code_invalid');
  });
});

describe('signing in', () => {
  test('replaces the attendant, and keeps the shift', async () => {
    const { body } = await signIn(terminal.supervisorId, DEMO_SUPERVISOR.pin);
    expect(body).toMatchObject({ attendant: { name: 'Mariam Sanni' }, shiftId: terminal.shiftId });
  });

  test("is refused for another station's attendant", async () => {
    const { attendantId } = await createTerminal(server);
    expect((await signIn(attendantId, DEMO_ATTENDANT.pin)).body.code).toBe('not_found');
  });

  test('compares exactly 5 of 30 parallel wrong PINs', async () => {
    expect(countOutcomes(await submitWrongPins(30))).toEqual({ wrong_pin: 5, card_blocked: 25 });
  });

  test('refuses the right PIN during a lockout', async () => {
    await submitWrongPins(5);
    await server.advanceClock(1_799);
    expect((await signIn(terminal.attendantId, DEMO_ATTENDANT.pin)).body.reason).toBe(
      'pin_lockout',
    );
  });

  test('works again 30 minutes after a lockout', async () => {
    await submitWrongPins(5);
    await server.advanceClock(1_800);
    expect((await signIn(terminal.attendantId, DEMO_ATTENDANT.pin)).status).toBe(200);
  });

  test('resets the count of wrong PINs', async () => {
    await submitWrongPins(4);
    await signIn(terminal.attendantId, DEMO_ATTENDANT.pin);
    expect((await signIn(terminal.attendantId, WRONG_PIN)).body.attemptsLeft).toBe(4);
  });

  test('with a new PIN replaces the old one', async () => {
    await signIn(terminal.attendantId, DEMO_ATTENDANT.pin, '8024');
    expect((await signIn(terminal.attendantId, DEMO_ATTENDANT.pin)).body.code).toBe('wrong_pin');
    expect((await signIn(terminal.attendantId, '8024')).status).toBe(200);
  });

  test.each([
    ['1234', 'sequential_digits'],
    [DEMO_ATTENDANT.pin, 'unchanged'],
  ])('refuses the new PIN %s as %s', async (newPin, problem) => {
    const { body } = await signIn(terminal.attendantId, DEMO_ATTENDANT.pin, newPin);
    expect(body.fields).toEqual({ newPin: problem });
  });
});

test('an attendant cannot add another', async () => {
  const { body } = await terminal.post('/terminal/attendants', { name: 'Rissi Bio' });
  expect(body.reason).toBe('supervisor_required');
});

describe('a supervisor', () => {
  beforeEach(() => requireSuccess(signIn(terminal.supervisorId, DEMO_SUPERVISOR.pin)));

  test('adds an attendant, who must replace the temporary PIN to sign in', async () => {
    const { id, temporaryPin } = await requireSuccess(
      terminal.post('/terminal/attendants', { name: 'Rissi Bio' }),
    );
    const newPin = temporaryPin === '8024' ? '8025' : '8024';
    expect((await signIn(id, temporaryPin)).body.reason).toBe('temporary_pin');
    expect((await signIn(id, temporaryPin, newPin)).body.attendant).toEqual({
      id,
      name: 'Rissi Bio',
      role: 'attendant',
    });
  });

  test('cannot add a name twice, in any letter case', async () => {
    const { body } = await terminal.post('/terminal/attendants', { name: ' KOFFI  agbo' });
    expect(body.reason).toBe('name_taken');
  });

  test("ends an attendant's lockout by resetting the PIN", async () => {
    await submitWrongPins(5);
    const { body } = await terminal.post(`/terminal/attendants/${terminal.attendantId}/reset-pin`);
    expect((await signIn(terminal.attendantId, body.temporaryPin)).body.reason).toBe(
      'temporary_pin',
    );
  });

  test('signs an attendant out of other terminals by removing them', async () => {
    const secondTerminal = await createTerminal(server, terminal.stationId);
    await terminal.send('DELETE', `/terminal/attendants/${terminal.attendantId}`);
    expect((await secondTerminal.get('/terminal/sales')).body.reason).toBe('not_signed_in');
  });

  test('keeps a removed attendant from signing in', async () => {
    await terminal.send('DELETE', `/terminal/attendants/${terminal.attendantId}`);
    expect((await signIn(terminal.attendantId, DEMO_ATTENDANT.pin)).body.code).toBe('not_found');
  });

  test("cannot reset a supervisor's PIN", async () => {
    const { body } = await terminal.post(`/terminal/attendants/${terminal.supervisorId}/reset-pin`);
    expect(body.reason).toBe('is_supervisor');
  });

  test("cannot remove another station's attendant", async () => {
    const { attendantId } = await createTerminal(server);
    const { body } = await terminal.send('DELETE', `/terminal/attendants/${attendantId}`);
    expect(body.code).toBe('not_found');
  });
});
