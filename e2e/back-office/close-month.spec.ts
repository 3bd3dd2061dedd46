import { readFile } from 'node:fs/promises';
import { addMonths, getMonth } from '@fuel-card/domain/month';
import { createStation, requestTopUp } from '@fuel-card/server/testing/fixtures';
import { sellFuel } from '@fuel-card/server/testing/fuel-fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { createStaff } from '@fuel-card/server/testing/staff-fixtures';
import { auditChecks } from '@fuel-card/server/features';
import { auditLedger } from '@fuel-card/server/ledger/audit';
import { createHolder, createTerminal, getOperator, settleTopUp } from '../harness/api-fixtures.ts';
import { openBackOffice, openMenuEntry } from '../harness/back-office.ts';
import { expect, test } from '../harness/test.ts';
import { getRow, grantApproval, inspectPage, openDialog, requestApproval } from './books-steps.ts';

const STATION_NAME = '=1+1 <b>Nord</b>';
const EXCEPTION_KINDS = ['Paid, not credited', 'Credited, not paid', 'Another amount', 'Duplicate'];

function advanceToNextMonth(server) {
  const now = server.clock.now();
  const target = Date.parse(`${addMonths(getMonth(now, 'UTC'), 1)}-10T09:00:00Z`);
  return server.advanceClock(Math.round((target - now.getTime()) / 1000));
}

/** A month of activity, and a statement for it with one exception of each kind. */
async function createMonth(server) {
  await advanceToNextMonth(server);
  const holder = await createHolder(server);
  const operator = await getOperator(holder);
  async function createTopUp(amount, { isCredited = true } = {}) {
    const { id } = await requireSuccess(requestTopUp(holder, operator, amount));
    if (isCredited) await settleTopUp(server, id);
    return id;
  }

  await createTopUp(2_000);
  const paidTwice = await createTopUp(3_000);
  const lines = [
    'Relevé marchand',
    '',
    'Libellé;Montant;Statut',
    `${await createTopUp(50_000)};50 000,00;Réussi`,
    `${await createTopUp(5_000, { isCredited: false })};5 000,00;Réussi`,
    `${await createTopUp(10_000)};9 000,00;Réussi`,
    `${paidTwice};3 000,00;Réussi`,
    `${paidTwice};3 000,00;Réussi`,
  ];
  const station = await createStation(server, { name: STATION_NAME });
  await sellFuel(holder, await createTerminal(server, station.id), 15_000);
  await advanceToNextMonth(server);
  return { cardId: holder.cardId, statementText: lines.join('\r\n') };
}

function chooseFile(page, text) {
  const file = { name: 'relevé.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
  return page.locator('input[type=file]').setInputFiles(file);
}

async function exportCsv(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('two people close a month whose statement has one exception of each kind', async ({
  page,
  startIsolatedServer,
  backOfficeUrl,
}) => {
  test.slow();
  const server = await startIsolatedServer();
  const url = new URL(new URL(backOfficeUrl).pathname, server.url).href;
  const { cardId, statementText } = await createMonth(server);
  const accountant = await createStaff(server, 'finance');
  const controller = await createStaff(server, 'finance', { fullName: 'Reine Agbo' });

  await test.step('a damaged file shows its error by row', async () => {
    await openBackOffice(page, url, accountant, '/statements');
    await page.getByRole('link', { name: 'Import a statement' }).click();
    await page.getByRole('combobox', { name: 'Operator' }).selectOption('Kora Money');
    await chooseFile(page, statementText.replace('9 000,00', '#REF!'));
    await page.getByLabel('Our reference').selectOption('Libellé');
    await page.getByRole('button', { name: 'Check' }).click();
    await expect(getRow(page, '#REF!').getByRole('cell')).toHaveText([
      '6',
      'Gross amount',
      '#REF!',
      'This is not a number.',
    ]);
    await inspectPage(page, 'import-errors');
  });

  await test.step('the statement is imported', async () => {
    await chooseFile(page, statementText);
    await expect(page.getByText('No errors. 5 rows to import.')).toBeVisible();
    await inspectPage(page, 'import-preview');
    await page.getByRole('button', { name: 'Import 5 rows' }).click();
    await expect(page.getByRole('button', { name: 'Settle' })).toHaveCount(4);
    await inspectPage(page, 'statement');
  });

  await test.step('one person asks to settle each exception and to pay the station', async () => {
    for (const [index, kind] of EXCEPTION_KINDS.entries()) {
      await requestApproval(await openDialog(getRow(page, kind), 'Settle'), `REC-${index}`);
    }
    await openMenuEntry(page, 'Station dues');
    await expect(getRow(page, STATION_NAME)).toContainText('15,000');
    await inspectPage(page, 'station-dues');
    expect(await exportCsv(page)).toContain(`"'${STATION_NAME}"`);
    await requestApproval(await openDialog(getRow(page, STATION_NAME), 'Pay'), 'BANK-1');
  });

  await test.step('a second person approves', async () => {
    await openBackOffice(page, url, controller, '/approvals');
    await expect(getRow(page, 'BANK-1')).toContainText('Checked with the <b>operator</b>');
    await inspectPage(page, 'approvals');
    for (const reference of ['REC-0', 'REC-1', 'REC-2', 'REC-3', 'BANK-1'])
      await grantApproval(page, reference);
  });

  await test.step('the month is closed', async () => {
    await openMenuEntry(page, 'Trial balance');
    await page.getByRole('button', { name: 'Previous month' }).click();
    await expect(page.getByText('Month closed')).toBeVisible();
    await inspectPage(page, 'trial-balance');
    expect(await exportCsv(page)).toContain('Total,0,0,80000,80000,65000,65000');
  });

  await test.step("the operator's account now equals the statement's total", async () => {
    await page.getByRole('button', { name: 'Next month' }).click();
    await expect(getRow(page, 'Kora Money')).toContainText('70,000');
    expect(await server.database('cards').where({ id: cardId }).first()).toMatchObject({
      balanceUv: 70_000 - 1_400 - 15_000,
    });
    expect(await auditLedger(server.database, auditChecks)).toEqual([]);
  });

  await test.step("the dashboard shows the month's sales", async () => {
    await openMenuEntry(page, 'Dashboard');
    await expect(page.getByRole('region', { name: 'Top stations' })).toBeVisible();
    await page.getByRole('button', { name: 'Previous month' }).click();
    await expect(page.getByRole('region', { name: 'Top stations' })).toContainText(STATION_NAME);
    await expect(page.getByRole('application', { name: 'Sales by day' })).toBeVisible();
    await inspectPage(page, 'dashboard');
  });
});
