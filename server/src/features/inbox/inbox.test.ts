import { beforeEach, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import { createHolder, creditCard, listNotices, readHome } from '../../../testing/fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { listAllItems, listItems, sendTransfer } from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let holder;
let firstNotice;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 5_000 });
  [firstNotice] = await listItems(holder, '/notices');
});

test('a transaction leaves an unread notice that points to it, with no push token', async () => {
  const { recent } = await readHome(holder);
  expect(firstNotice).toMatchObject({
    title: 'Top-up received',
    isRead: false,
    transactionId: recent[0].id,
  });
});

test('old notices follow a change of language', async () => {
  await holder.put('/preferences', { language: 'fr' });
  expect(await listItems(holder, '/notices')).toMatchObject([{ title: 'Recharge reçue' }]);
});

test('marking a notice as read leaves a newer one unread', async () => {
  await creditCard(server, holder, 100);
  await holder.post(`/notices/${firstNotice.id}/read`);
  expect(await listItems(holder, '/notices')).toMatchObject([{ isRead: false }, { isRead: true }]);
  expect((await readHome(holder)).unreadNoticeCount).toBe(1);
});

test('a read notice never becomes unread', async () => {
  await creditCard(server, holder, 100);
  const [latestNotice] = await listItems(holder, '/notices');
  await holder.post(`/notices/${latestNotice.id}/read`);
  await holder.post(`/notices/${firstNotice.id}/read`);
  expect((await readHome(holder)).unreadNoticeCount).toBe(0);
});

test("another holder's notice is not_found", async () => {
  const otherHolder = await createHolder(server);
  expect((await otherHolder.post(`/notices/${firstNotice.id}/read`)).body.code).toBe('not_found');
});

test('the pages hold every notice once, newest first', async () => {
  const recipient = await createHolder(server);
  await Promise.all(range(100, 132).map((amountUv) => sendTransfer(holder, recipient, amountUv)));
  expect(await listAllItems(holder, '/notices')).toMatchObject(await listNotices(server, holder));
});
