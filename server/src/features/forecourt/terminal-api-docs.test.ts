import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DEMO_SUPERVISOR } from '@fuel-card/dev/ready-terminal';
import { beforeAll, expect, test } from '@jest/globals';
import { createHolder, createStation } from '../../../testing/fixtures.ts';
import {
  approveFill,
  confirmRequest,
  createTerminal,
  issueToken,
  sellFuel,
  submitSale,
} from '../../../testing/fuel-fixtures.ts';
import { sendPass } from '../../../testing/pass-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { createAttendant } from '../../access/attendants.ts';
import { createPairingCode } from '../../access/pairing-codes.ts';

const EXAMPLE_PATTERN = /```http\n(?<request>[^`]+)```\s+```json\n(?<answer>[^`]+)```/g;
const page = readFileSync(new URL('../../../../docs/terminal-api.md', import.meta.url), 'utf8');
const sections = page
  .split(/^## /m)
  .map((text) => ({
    title: text.split('\n')[0],
    examples: [...text.matchAll(EXAMPLE_PATTERN)].map(({ groups }) => groups),
  }))
  .filter(({ examples }) => examples.length > 0);

const server = useTestServer();
let holder;
let terminal;
/** The value of each `{{placeholder}}`. */
let values;

beforeAll(async () => {
  holder = await createHolder(server, { balanceUv: 100_000 });
});

function fillPlaceholders(text) {
  return text.replace(/{{(\w+)}}/g, (_, name) => values[name]);
}

/** A placeholder in a documented answer takes the value that the server returned. */
function capturePlaceholders(documented, actual) {
  for (const [field, value] of Object.entries(documented)) {
    if (typeof value === 'object') capturePlaceholders(value, actual?.[field]);
    else if (String(value).startsWith('{{')) values[value.slice(2, -2)] = actual?.[field];
  }
}

async function runExample({ request, answer }) {
  const [head, body] = fillPlaceholders(request).trim().split('\n\n');
  const [requestLine, ...headerLines] = head.split('\n');
  const [method, path] = requestLine.split(' ');
  const headers = headerLines.map((line) => line.split(': '));
  const response = await fetch(server.url + path, { method, headers, body });
  const actualAnswer = JSON.parse(await response.text());
  capturePlaceholders(JSON.parse(answer), actualAnswer);
  expect(actualAnswer).toMatchObject(JSON.parse(fillPlaceholders(answer)));
}

/** For each section, what the network and the holder do between its examples. */
const SCENARIOS = {
  async 'Getting ready to sell'(runNextExamples) {
    const { id: stationId } = await createStation(server);
    const { code } = await createPairingCode({ stationId, terminalName: 'Till' }, server);
    const supervisor = { stationId, name: 'Mariam Sanni', role: 'supervisor' };
    const { temporaryPin } = await createAttendant(supervisor, server);
    values = {
      pairingCode: code,
      temporaryPin,
      chosenPin: temporaryPin === '8024' ? '8025' : '8024',
    };
    await runNextExamples(4);
  },
  async 'Selling a fixed amount'(runNextExamples) {
    values.token = (await issueToken(holder)).token;
    await runNextExamples(1);
    await confirmRequest(holder, { id: values.saleId, amountUv: 3_000 });
    await runNextExamples(1);
  },
  async 'Filling the tank'(runNextExamples) {
    values.token = (await issueToken(holder)).token;
    await runNextExamples(1);
    await approveFill(holder, { id: values.saleId }, 10_000);
    await runNextExamples(2);
  },
  async 'Taking a fuel pass'(runNextExamples) {
    Object.assign(values, (await sendPass(server, holder)).claim);
    await runNextExamples(1);
  },
  async 'After a lost reply'(runNextExamples) {
    values.key = randomUUID();
    await submitSale(terminal, (await issueToken(holder)).token, 3_000, { key: values.key });
    await runNextExamples(1);
  },
  async 'Correcting a sale'(runNextExamples) {
    values.saleId = (await sellFuel(holder, terminal, 10_000)).id;
    await runNextExamples(2);
  },
  async 'Closing the shift'(runNextExamples) {
    await sellFuel(holder, terminal, 3_000);
    await runNextExamples(1);
  },
  Refusals: (runNextExamples) => runNextExamples(1),
};

test.each(sections)(
  'the examples under $title get their documented answers',
  async ({ title, examples }) => {
    terminal = await createTerminal(server);
    const { credential, shiftId, supervisorId } = terminal;
    values = { credential, shiftId, supervisorId, supervisorPin: DEMO_SUPERVISOR.pin };
    const remainingExamples = [...examples];

    await SCENARIOS[title](async (count) => {
      for (const example of remainingExamples.splice(0, count)) await runExample(example);
    });

    expect(remainingExamples).toEqual([]);
  },
);

test('every documented request has a documented answer', () => {
  expect(sections.flatMap(({ examples }) => examples)).toHaveLength(page.match(/```http/g).length);
});
