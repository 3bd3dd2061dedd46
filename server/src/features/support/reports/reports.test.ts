import { beforeEach, expect, test } from '@jest/globals';
import {
  completeTopUp,
  createHolder,
  createOperator,
  listNotices,
  requestTopUp,
} from '../../../../testing/fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { createStaff } from '../../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import { deleteAccount, listItems, readBalance } from '../../../../testing/wallet-fixtures.ts';

const POLLING_PERIOD_SECONDS = 73 * 3_600;

const server = useTestServer();
let operator, holder, staff, topUp;

const reportTopUp = ({ id }) =>
  holder.post(`/top-ups/${id}/report`, { operatorReference: 'MP-42' });
const readReport = async () => (await holder.get(`/top-ups/${topUp.id}/report`)).body.report;
const queryGateway = () => staff.post(`/staff/top-ups/${topUp.id}/query`);
const closeReport = () =>
  staff.post(`/staff/top-up-reports/${topUp.id}/close`, { answer: 'No charge was made' });

beforeEach(async () => {
  operator ??= await createOperator(server);
  holder = await createHolder(server);
  topUp = await requireSuccess(requestTopUp(holder, operator, 5_000));
  await server.advanceClock(POLLING_PERIOD_SECONDS);
  staff = await createStaff(server, 'support');
  await requireSuccess(reportTopUp(topUp));
});

test('a report sent twice is queued once', async () => {
  await requireSuccess(reportTopUp(topUp));
  const reports = await listItems(staff, '/staff/top-up-reports?status=open');
  expect(reports.filter(({ cardId }) => cardId === holder.cardId)).toMatchObject([
    { id: topUp.id, amount: 5_000, operatorReference: 'MP-42' },
  ]);
});

test('gateway queries and a late callback credit the top-up once', async () => {
  await server.mobileMoney.settleCollection(topUp.id, { status: 'succeeded' });
  await Promise.all([queryGateway(), queryGateway()]);
  expect(await readBalance(holder)).toBe(4_900);
  await completeTopUp(server, topUp.id);
  expect(await readBalance(holder)).toBe(4_900);
});

test('a report stays open while the gateway has no result', async () => {
  expect((await queryGateway()).body).toEqual({ answer: 'pending' });
  expect((await readReport()).status).toBe('open');
});

test("support sees the gateway's events", async () => {
  await completeTopUp(server, topUp.id, { status: 'failed' });
  const { events } = await requireSuccess(staff.get(`/staff/top-ups/${topUp.id}`));
  expect(events).toMatchObject([{ source: 'webhook', status: 'failed', effect: 'failed' }]);
});

test("closing a report gives the holder support's answer", async () => {
  await requireSuccess(closeReport());
  expect(await readReport()).toMatchObject({ status: 'closed', answer: 'No charge was made' });
  expect((await listNotices(server, holder))[0].title).toBe('Report answered');
});

test('a late credit resolves even a closed report', async () => {
  await requireSuccess(closeReport());
  await completeTopUp(server, topUp.id);
  expect((await readReport()).status).toBe('credited');
});

test('a credited top-up cannot be reported', async () => {
  const creditedTopUp = await requireSuccess(requestTopUp(holder, operator, 1_000));
  await completeTopUp(server, creditedTopUp.id);
  expect((await reportTopUp(creditedTopUp)).body.reason).toBe('already_credited');
});

test('an open report prevents deleting the account', async () => {
  expect((await deleteAccount(holder)).body.reason).toBe('open_report');
});

test('deleting the account erases its reports', async () => {
  await closeReport();
  await requireSuccess(deleteAccount(holder));
  expect(await server.database('topUpReports').where({ id: topUp.id })).toEqual([]);
});
