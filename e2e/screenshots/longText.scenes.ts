import { randomUUID } from 'node:crypto';
import type { DemoOrganisation } from '../../dev/demo/demoOrganisation';
import { createRows, FormFiller } from '../../dev/demo/FormFiller';
import { getDueDate } from '../../dev/demo/getDueDate';
import { EditorDriver } from '../support/EditorDriver';
import { LONG_TITLE, LONG_WORD } from './longNames';
import { expect, scene } from './scene';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Wojciechowska de la Santísima Trinidad';
const LONG_WORK_ORDER = 'WO-2027-NORTH-YORKSHIRE-000041-REVISION-B';
const LONG_COMMENT = `The photo shows the old valve rather than the new one. Please go back, photograph the label, and add the serial number ${LONG_WORD} to the report before the customer's accounts close on Friday.`;

async function submitDamageReport(demo: DemoOrganisation, customer: string): Promise<string> {
  const form = new FormFiller(demo.users.field, demo.templates.serviceReport, {
    customer,
    address: LONG_TITLE,
    work_order: LONG_WORK_ORDER + customer.length,
    reported_fault: LONG_COMMENT,
    damage: 'yes',
    damage_cause: LONG_WORD,
    equipment_state: 'working',
    parts: createRows({ description: LONG_WORD, qty: '1250', unit_price: '98765.43' }),
    work_done: LONG_COMMENT,
  });
  await form.sign('customer_signature', LONG_NAME);
  await form.submit();
  return form.id;
}

/** Renames three users, and adds a returned form, a pending approval and an assigned job. */
async function seedLongText(demo: DemoOrganisation): Promise<void> {
  const { admin, field, secondField, manager, office } = demo.users;
  for (const [{ id, role }, displayName] of [
    [field, LONG_NAME],
    [secondField, LONG_WORD],
    [manager, `Dr ${LONG_NAME}`],
  ] as const) {
    await admin.api.put('/users/{id}', { path: { id }, body: { displayName, role } });
  }

  const returnedFormId = await submitDamageReport(demo, LONG_TITLE);
  const { items } = await manager.api.get('/approvals');
  for (const { id } of items.filter(({ formId }) => formId === returnedFormId)) {
    const body = { decision: 'rejected', comment: LONG_COMMENT } as const;
    await manager.api.post('/approvals/{id}/decision', { path: { id }, body });
  }
  await submitDamageReport(demo, LONG_WORD);
  await office.api.post('/dispatch/forms', {
    body: {
      id: randomUUID(),
      templateId: demo.templates.serviceReport.id,
      assigneeId: field.id,
      dueDate: getDueDate(-3),
      values: { customer: LONG_WORD, work_order: LONG_WORK_ORDER },
    },
  });
}

scene('long text', async ({ app, page, freshDemo, openDevice, capture }) => {
  await seedLongText(freshDemo);
  const editor = new EditorDriver(app);
  await app.signIn(freshDemo.users.field);
  await capture('inbox');
  await editor.openForm(LONG_TITLE);
  await capture('editor');
  await page.getByText('Work carried out').scrollIntoViewIfNeeded();
  await capture('editor-table');
  await app.pressButton('Send to co-worker');
  await capture('send-to-co-worker');
  await app.pressButton('Close');
  await app.pressButton('Form history');
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await capture('history');
  await app.open('submitted');
  await page.getByRole('button', { name: LONG_WORD }).first().click();
  await expect(page.getByText(LONG_COMMENT).first()).toBeVisible();
  await capture('submitted-form');
  await app.open('settings');
  await expect(page.getByText('Last sync', { exact: true })).toBeVisible();
  await capture('settings');

  const manager = await openDevice({ viewport: page.viewportSize() });
  await manager.signIn(freshDemo.users.manager, 'approvals');
  const approvalCard = manager.page.getByRole('button', { name: LONG_WORK_ORDER });
  await expect(approvalCard).toBeVisible();
  await capture('approvals', manager.page);
  await approvalCard.click();
  await expect(manager.page.getByRole('img', { name: /Page 1/ }).first()).toBeVisible();
  await capture('approval', manager.page);

  const admin = await openDevice({ viewport: page.viewportSize() });
  await admin.signIn(freshDemo.users.admin, 'dispatch');
  await expect(admin.page.getByText(LONG_WORK_ORDER).first()).toBeVisible();
  await capture('dispatch', admin.page);
  await admin.open('users');
  await expect(admin.page.getByText(LONG_WORD)).toBeVisible();
  await capture('users', admin.page);
  await admin.pressButton(`More actions for ${LONG_WORD}`);
  await admin.pressButton('Deactivate');
  await capture('users-deactivate', admin.page);
  await admin.open(`workflows/${freshDemo.templates.serviceReport.id}`);
  await expect(admin.page.getByText(`Dr ${LONG_NAME}`)).toBeVisible();
  await capture('workflow', admin.page);
});
