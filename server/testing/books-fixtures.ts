import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach } from '@jest/globals';
import { addMonths, getMonth } from '@fuel-card/domain/month';
import { getMonthPeriod } from '@fuel-card/domain/period';
import { countSecondsUntil, DAY_SECONDS } from '@fuel-card/domain/time';
import { completeTopUp, createHolder, createOperator, readHome, requestTopUp } from './fixtures.ts';
import { requireSuccess } from './http-client.ts';
import { createStaff } from './staff-fixtures.ts';

function createUpload(content, name = 'statement.csv') {
  return { name, base64: Buffer.from(content).toString('base64') };
}

/**
 * Two finance staff for the test file, and a new operator at 2% and a new holder for each test.
 * With `hasOwnMonth`, each test starts on the 10th of a new month.
 */
export function useBooks(server, { hasOwnMonth = false } = {}) {
  const books = {
    requester: undefined,
    approver: undefined,
    operator: undefined,
    holder: undefined,
    /** The month in which the test started. */
    month: undefined,

    advanceDays(dayCount) {
      return server.advanceClock(dayCount * DAY_SECONDS);
    },

    advanceClockTo(instant) {
      return server.advanceClock(countSecondsUntil(new Date(instant), server.clock.now()));
    },

    /** Returns the reference of a top-up that the gateway has not answered. */
    async startTopUp(amount = 5_000) {
      return (await requireSuccess(requestTopUp(books.holder, books.operator, amount))).id;
    },

    async creditTopUp(amount = 5_000) {
      const reference = await books.startTopUp(amount);
      await completeTopUp(server, reference);
      return reference;
    },

    async readBalance() {
      return (await readHome(books.holder)).balanceUv;
    },

    /** `lines` are rows under `header`. The period is the current month. */
    createStatement(lines, { header = 'Reference,Amount,Operator ID', ...fields } = {}) {
      return {
        operatorId: books.operator.id,
        ...getMonthPeriod(books.month),
        file: createUpload([header, ...lines].join('\n')),
        ...fields,
      };
    },

    previewStatement(lines, options?) {
      return requireSuccess(
        books.requester.post('/staff/statements/preview', books.createStatement(lines, options)),
      );
    },

    importStatement(lines, options?) {
      return requireSuccess(
        books.requester.post('/staff/statements', books.createStatement(lines, options)),
      );
    },

    async listReviewItems(query) {
      const path = `/staff/review-items?${new URLSearchParams(query)}`;
      return (await requireSuccess(books.requester.get(path))).items;
    },

    /** Imports a statement, and returns its exceptions. */
    async raiseExceptions(lines, options?) {
      const statement = await books.importStatement(lines, options);
      return books.listReviewItems({ statementId: statement.id });
    },

    requestApproval(kind, details, { staff = books.requester, ...fields } = {}) {
      const body = {
        details,
        reason: 'Checked with the operator',
        reference: randomUUID(),
        ...fields,
      };
      return staff.post(`/staff/approvals/${kind}`, body);
    },

    grantApproval(kind, { id }, staff = books.approver) {
      return staff.post(`/staff/approvals/${kind}/${id}/approve`);
    },

    /** A request and its approval, which must both succeed. */
    async moveMoney(kind, details, fields?) {
      const approval = await requireSuccess(books.requestApproval(kind, details, fields));
      await requireSuccess(books.grantApproval(kind, approval));
      return approval;
    },

    settleItem(item, resolution = 'card', details = {}) {
      return books.moveMoney('review', { reviewItemId: item.id, resolution, ...details });
    },

    /** What the ledger says that the test's operator has collected. */
    async readCollectedAmount() {
      const [{ sum }] = await server
        .database('ledgerEntries')
        .where({ accountId: books.operator.id })
        .sum('amount');
      return 0 - Number(sum);
    },
  };

  beforeAll(async () => {
    books.requester = await createStaff(server, 'finance');
    books.approver = await createStaff(server, 'finance', { fullName: 'Reine Agbo' });
    await server.database('staffSessions').update({ expiresAt: '2100-01-01' });
  });
  beforeEach(async () => {
    books.month = addMonths(getMonth(server.clock.now(), 'UTC'), hasOwnMonth ? 1 : 0);
    if (hasOwnMonth) await books.advanceClockTo(`${books.month}-10T09:00:00Z`);
    books.operator = await createOperator(server);
    books.holder = await createHolder(server);
  });
  return books;
}
