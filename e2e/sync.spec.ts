import { JOB_SHEET } from '../__tests__/support/sync/jobSheet';
import type { Organisation } from '../dev/demo/organisation';
import { publishTemplate } from '../dev/demo/templates';
import type { AppDriver } from './support/AppDriver';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';

const getCard = (app: AppDriver, name: string | RegExp) =>
  app.page.getByRole('button', { name }).first();

/** Leaves the editor open on a new job sheet for Acme. */
async function startJobSheet(app: AppDriver, { users }: Organisation) {
  await publishTemplate(users.admin.api, { name: 'Job sheet', definition: JOB_SHEET });
  await app.signIn(users.field);
  const editor = new EditorDriver(app);
  await editor.createForm('Job sheet');
  await editor.enterText('Customer', 'Acme');
  return editor;
}

async function syncNow(app: AppDriver) {
  await app.waitForSync();
  await Promise.all([app.page.waitForResponse('**/sync/forms'), app.pressButton(/^Sync now/)]);
  await app.waitForSync();
}

async function saveAndSync(app: AppDriver) {
  await app.pressButton('Back');
  await syncNow(app);
}

test("acceptance 7: a hand-over reaches the co-worker's Inbox and the history", async ({
  app,
  organisation,
  openDevice,
}) => {
  const { secondField } = organisation.users;
  const editor = await startJobSheet(app, organisation);
  await editor.sendToCoworker(secondField.displayName, 'Please add the serial number');
  await expect(app.page.getByText('No forms to process')).toBeVisible();

  const coworkerApp = await openDevice();
  await coworkerApp.signIn(secondField);
  await expect(getCard(coworkerApp, 'Acme')).toContainText('Assigned');
  await new EditorDriver(coworkerApp).openForm('Acme');
  await coworkerApp.pressButton('Form history');
  await expect(coworkerApp.page.getByText(`Sent to ${secondField.displayName}`)).toBeVisible();
});

test('acceptance 11: a follow-up opens with the mapped values', async ({ app, organisation }) => {
  const editor = await startJobSheet(app, organisation);
  await editor.enterText('Serial number', 'A17');
  await editor.enterText('Notes', 'Not mapped');
  await app.pressButton('Submit');
  await expect(app.page.getByText('No forms to process')).toBeVisible();

  await app.pressButton('Submitted');
  await getCard(app, 'Acme').click();
  await app.pressButton('Create follow-up');
  await expect(editor.getTextBox('Customer')).toHaveValue('Acme');
  await expect(editor.getTextBox('Serial number')).toHaveValue('A17');
  await expect(editor.getTextBox('Notes')).toHaveValue('');
});

test('a draft that is pre-filled in one browser is completed in another', async ({
  app,
  organisation,
  openDevice,
}) => {
  const { field } = organisation.users;
  await startJobSheet(app, organisation);
  await app.pressButton('Take photo');
  await app.pressButton('Save photo');
  await saveAndSync(app);

  const tablet = await openDevice();
  const tabletEditor = new EditorDriver(tablet);
  await tablet.signIn(field);
  await tablet.goOffline();
  await tabletEditor.openForm('Acme');
  await expect(
    tablet.page.getByRole('button', { name: 'Open photo 1 of 1' }).locator('img'),
  ).toHaveJSProperty('complete', true);
  await tabletEditor.signField('Customer signature');
  await tablet.pressButton('Submit');
  await tablet.goOnline();
  await expect(tablet.page.getByText('No forms to process')).toBeVisible();

  await syncNow(app);
  await expect(app.page.getByText('No forms to process')).toBeVisible();
  const { forms } = await field.api.get('/forms');
  const { auditEntries } = await field.api.get('/forms/{id}', { path: { id: forms[0].id } });
  expect(auditEntries.map(entry => entry.fieldId)).toEqual(['customer', 'photos', 'signature']);
});

test('offline edits of a form that was submitted elsewhere become a conflict copy', async ({
  app,
  organisation,
  openDevice,
}) => {
  const editor = await startJobSheet(app, organisation);
  await saveAndSync(app);
  const computer = await openDevice();
  await computer.signIn(organisation.users.field);
  await app.goOffline();
  await new EditorDriver(computer).openForm('Acme');
  await computer.pressButton('Submit');
  await expect(computer.page.getByText('No forms to process')).toBeVisible();

  await editor.openForm('Acme');
  await editor.enterText('Notes', 'Typed in the basement');
  await app.goOnline();
  await expect(app.page.getByText('Your changes were kept in this copy.')).toBeVisible();
  await expect(editor.getTextBox('Notes')).toHaveValue('Typed in the basement');
});

test('a second tab waits until the first one closes', async ({ app, organisation, context }) => {
  await startJobSheet(app, organisation);
  await saveAndSync(app);
  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await expect(secondTab.getByText(/another tab/i).first()).toBeVisible();
  await app.page.close();
  await expect(secondTab.getByRole('button', { name: 'Acme' }).first()).toBeVisible();
});
