import { PIN } from '@fuel-card/server/testing/fixtures';
import { requireSuccess } from '@fuel-card/server/testing/http-client';
import { createStaff } from '@fuel-card/server/testing/staff-fixtures';
import { createHolder } from '../harness/api-fixtures.ts';
import { fillForm, openBackOffice } from '../harness/back-office.ts';
import { expect, test } from '../harness/test.ts';
import { getRow, inspectPage, openDialog, requestApproval, submitDialog } from './books-steps.ts';

test('a refund goes from the queue to paid', async ({ page, server, backOfficeUrl }) => {
  const holder = await createHolder(server, { balanceUv: 7_777 });
  await requireSuccess(holder.post('/refunds', { amountUv: 7_777, pin: PIN }));
  const sender = await createStaff(server, 'finance');
  const row = getRow(page, '7,777');

  await openBackOffice(page, backOfficeUrl, sender, '/refunds');
  await requestApproval(await openDialog(row, 'Prepare payment'), 'REFUND-1');
  await openBackOffice(page, backOfficeUrl, await createStaff(server, 'finance'), '/approvals');
  const approvalDialog = await openDialog(row, 'Approve');
  await expect(approvalDialog).toContainText(`Awa Dossou · …${holder.phone.slice(-4)}`);
  await submitDialog(approvalDialog, 'Approve');
  await openBackOffice(page, backOfficeUrl, sender, '/refunds');
  const dialog = await openDialog(row, 'Send');
  await expect(dialog).toContainText(holder.phone);
  await inspectPage(page, 'refund');
  await submitDialog(dialog, 'I have sent the money');

  expect((await holder.get('/refunds')).body.items).toMatchObject([{ status: 'paid' }]);
});

test('an adjustment entered twice is refused beside its reference', async ({
  page,
  server,
  backOfficeUrl,
}) => {
  const holder = await createHolder(server, { balanceUv: 20_000 });
  await openBackOffice(page, backOfficeUrl, await createStaff(server, 'support'), '/approvals');

  async function enterAdjustment() {
    const dialog = await openDialog(page.getByRole('main'), 'Adjust a card');
    await fillForm(dialog, {
      'Holder’s number': holder.phone,
      Amount: '30 000',
      Reason: 'Cash paid at the desk',
      Reference: 'Ticket 42',
    });
    await expect(dialog).toContainText('Awa Dossou · 20,000 UV available');
    await dialog.getByRole('button', { name: 'Request approval' }).click();
    return dialog;
  }

  await expect(await enterAdjustment()).toBeHidden();
  await expect(await enterAdjustment()).toContainText('This reference is already used');
  await inspectPage(page, 'adjustment');
});
