import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { runCreateOrganisationCommand } from '../dev/stack/serverProcess';
import type { AppDriver } from './support/AppDriver';
import { BuilderDriver } from './support/BuilderDriver';
import { EditorDriver } from './support/EditorDriver';
import { expect, test as baseTest } from './support/fixtures';
import { readPdfText } from './support/readPdfText';

const PASSWORD = 'a long enough password';

const test = baseTest.extend<{
  emailDomain: string;
  /** The administrator of an organisation that has nothing else. */
  admin: AppDriver;
  /** Invites a user through the screens, and returns the device on which they accepted. */
  inviteUser: (name: string, role: RegExp) => Promise<AppDriver>;
}>({
  emailDomain: ({}, provide) => provide(`n${randomUUID().slice(0, 6)}.example`),
  admin: async ({ app, backend, emailDomain }, provide) => {
    const account = { displayName: 'Ada Reed', email: `ada@${emailDomain}`, password: PASSWORD };
    await runCreateOrganisationCommand(backend.environment, 'Reed Repairs', account);
    await app.signIn(account);
    await provide(app);
  },
  inviteUser: ({ admin, emailDomain, mailbox, openDevice }, provide) =>
    provide(async (name, role) => {
      const email = `${name.toLowerCase()}@${emailDomain}`;
      await openMenuItem(admin, 'Users');
      await admin.pressButton('Invite user');
      await admin.page.getByLabel('Name', { exact: true }).fill(name);
      await admin.page.getByLabel('Email', { exact: true }).fill(email);
      await admin.page.getByRole('dialog').getByRole('radio', { name: role }).click();
      await admin.pressButton('Send invitation');
      await admin.pressButton('Done');

      const device = await openDevice();
      const { text } = await mailbox.waitForMessage(email);
      await device.page.goto(text.match(/http\S+/)![0]);
      await device.page.getByLabel('New password', { exact: true }).fill(PASSWORD);
      await device.pressButton('Save and sign in');
      await expect(device.page.getByText(/Last synced/)).toBeVisible();
      return device;
    }),
});

async function openMenuItem({ page }: AppDriver, name: string) {
  await page.getByRole('navigation', { name: 'Menu' }).getByRole('button', { name }).click();
}

async function startTemplate(admin: AppDriver, name: string) {
  const builder = new BuilderDriver(admin);
  await openMenuItem(admin, 'Templates');
  await builder.createTemplate(name);
  return builder;
}

async function addApprovalRoute(admin: AppDriver, approverName: string, address: string) {
  const { page } = admin;
  await openMenuItem(admin, 'Workflows');
  await admin.pressButton(/^Repair/);
  await admin.pressButton('Add route');
  await admin.pressButton(/^Approver:/);
  await page.getByRole('radio', { name: approverName }).click();
  await admin.pressButton(/^Create:/);
  await admin.pressButton('New format');
  await admin.pressButton(/^PDF/);
  await admin.pressButton('Save');
  await admin.pressButton(/^Send to:/);
  await admin.pressButton('New target');
  await admin.pressButton(/^Email/);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Accounts');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill(address);
  await admin.pressButton('Save');
  await expect(page.getByRole('button', { name: 'Send to: Accounts' })).toBeVisible();
  await admin.pressButton('Save');
  await expect(page.getByText('Workflow saved')).toBeVisible();
}

async function exportReport(admin: AppDriver) {
  await openMenuItem(admin, 'Reports');
  await admin.pressButton('New report');
  await admin.page.getByRole('radio', { name: 'Repair' }).click();
  await admin.pressButton('Export');
  const [download] = await Promise.all([
    admin.page.waitForEvent('download'),
    admin.pressButton(/^Export spreadsheet/),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('acceptance 1: a field user sees the template that a new organisation published', async ({
  admin,
  inviteUser,
}) => {
  const builder = await startTemplate(admin, 'Site visit');
  await builder.addField('Text', 'Customer');
  await builder.toggleSetting('Required');
  await builder.addField('Signature', 'Customer signature');
  await builder.publishTemplate();

  const tablet = await inviteUser('Finn', /^Field worker/);
  await tablet.pressButton('New form');

  await expect(tablet.page.getByRole('button', { name: 'Site visit' })).toBeVisible();
});

test('an empty organisation gets to an approved, delivered and reported form', async ({
  admin,
  emailDomain,
  inviteUser,
  mailbox,
}) => {
  const builder = await startTemplate(admin, 'Repair');
  await builder.addField('Number', 'Qty');
  await builder.addField('Number', 'Price');
  await builder.addField('Calculated', 'Amount');
  await builder.enterSetting('Formula', 'qty * price');
  await builder.addField('Option list', 'Damage');
  await builder.addSection('Damage details');
  await builder.addRule('Damage');
  await builder.addField('Text', 'Cause');
  await builder.publishTemplate();
  const manager = await inviteUser('Mona', /^Manager/);
  await addApprovalRoute(admin, 'Mona', `accounts@${emailDomain}`);
  const tablet = await inviteUser('Finn', /^Field worker/);

  const editor = new EditorDriver(tablet);
  await editor.createForm('Repair');
  await editor.enterText('Qty', '3');
  await editor.enterText('Price', '19.99');
  await editor.chooseButtonOption('Damage', 'Yes');
  await editor.enterText('Cause', 'Frost');
  await tablet.pressButton('Submit');
  await expect(tablet.page.getByText('No forms to process')).toBeVisible();
  await openMenuItem(manager, 'Approvals');
  await manager.pressButton('Approve');

  const { attachments } = await mailbox.waitForMessage(`accounts@${emailDomain}`);
  expect(await readPdfText(Buffer.from(attachments[0].base64, 'base64'))).toContain('59.97');
  expect(await exportReport(admin)).toMatch(/Finn.*,3,19\.99,59\.97,Yes/);
});
