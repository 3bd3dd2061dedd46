import { randomUUID } from 'node:crypto';
import { getMonth } from '@fuel-card/domain/month';
import { getMonthPeriod } from '@fuel-card/domain/period';
import { HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { completeTopUp, createHolder, requestTopUp } from '../../fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { deleteAccount } from '../../wallet-fixtures.ts';
import { addOperator, closeReviewItem } from './steps.ts';

const AMOUNT = 5_000;
const FAILURE = { status: 'failed' };

/** Returns the top-up's reference. */
async function startTopUp({ holder, operator }) {
  return (await requireSuccess(requestTopUp(holder, operator, AMOUNT))).id;
}

async function creditTopUp(context) {
  const reference = await startTopUp(context);
  await completeTopUp(context.server, reference);
  return reference;
}

async function addGatewayEvents(context) {
  const { server, holder, operator } = context;
  const { mobileMoney } = server;
  const repeatedReference = await creditTopUp(context);
  await completeTopUp(server, repeatedReference);
  await completeTopUp(server, repeatedReference, FAILURE);

  const mismatchedReference = await startTopUp(context);
  await completeTopUp(server, mismatchedReference, { status: 'succeeded', amount: 4_000 });
  await closeReviewItem(context, mismatchedReference, 'card');

  // With no callback, the poll finds the payment.
  await mobileMoney.settleCollection(await startTopUp(context), { status: 'succeeded' });
  await server.advanceClock(MINUTE_SECONDS);

  mobileMoney.collectBehavior = 'refuse';
  await requestTopUp(holder, operator, AMOUNT);
  mobileMoney.collectBehavior = 'accept';

  await mobileMoney.sendCallback({ reference: randomUUID(), status: 'succeeded', amount: AMOUNT });
}

async function payErasedAccount({ server, operator }) {
  const holder = await createHolder(server);
  const reference = await startTopUp({ holder, operator });
  await completeTopUp(server, reference, FAILURE);
  await requireSuccess(deleteAccount(holder));
  await completeTopUp(server, reference);
}

async function reportTimedOutTopUp({ server, holder, operator }) {
  const reference = await startTopUp({ holder, operator });
  await server.advanceClock(HOUR_SECONDS);
  await requireSuccess(holder.post(`/top-ups/${reference}/report`, { operatorReference: 'MP42' }));
  return reference;
}

async function addReports(context) {
  const { admin } = context;
  const ussdOperator = await addOperator(admin, { name: 'Tamarin Cash', code: 'ussd' });
  const redirectOperator = await addOperator(admin, { name: 'Lagune Pay', code: 'redirect' });
  await reportTimedOutTopUp({ ...context, operator: ussdOperator });
  const reference = await reportTimedOutTopUp({ ...context, operator: redirectOperator });
  const answer = 'The operator took no money';
  await requireSuccess(admin.post(`/staff/top-up-reports/${reference}/close`, { answer }));
}

/** The file omits the top-ups that were credited earlier, which gives `credited_not_paid`. */
async function importStatement(context) {
  const { server, admin, operator } = context;
  const matchedReference = await creditTopUp(context);
  const underpaidReference = await creditTopUp(context);
  const lateReference = await reportTimedOutTopUp(context);
  const day = server.clock.now().toISOString().slice(0, 10);
  const lines = [
    'Reference,Amount,Operator ID,Date',
    `${matchedReference},${AMOUNT},OP1,${day}`,
    `${matchedReference},${AMOUNT},OP2,${day}`,
    `${underpaidReference},4500,OP3,${day}`,
    `${lateReference},${AMOUNT},OP4,${day}`,
  ];
  const statement = {
    operatorId: operator.id,
    ...getMonthPeriod(getMonth(server.clock.now(), 'UTC')),
    file: { name: 'statement.csv', base64: btoa(lines.join('\n')) },
  };
  await requireSuccess(admin.post('/staff/statements', statement));
  await closeReviewItem(context, underpaidReference, 'network');
  await completeTopUp(server, lateReference);
}

export async function addTopUpRows(context) {
  // The stand-in returns no `providerState` of its own.
  const { mobileMoney } = context.server;
  const { collect } = mobileMoney;
  mobileMoney.collect = async (request) => ({ ...(await collect(request)), providerState: 'S1' });

  await addGatewayEvents(context);
  await payErasedAccount(context);
  await addReports(context);
  await importStatement(context);
}
