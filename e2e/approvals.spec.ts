import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { publishSiteVisit } from './support/workflowFixtures';

test('acceptance 8: a rejection returns the form to its owner with the comment', async ({
  app,
  page,
  openDevice,
  organisation,
}) => {
  const { field, manager } = organisation.users;
  const workflow = await publishSiteVisit(organisation);
  await workflow.saveRoutes({ approverId: manager.id });
  await workflow.submitVisit({ site: 'Canal Mills' });

  await app.signIn(manager, 'approvals');
  await expect(page.getByRole('button', { name: 'Canal Mills' })).toBeVisible();
  await app.pressButton('Reject');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Missing photo');
  await app.pressButton('Reject and return');
  await expect(page.getByText('Returned', { exact: true })).toBeVisible();

  const fieldDevice = await openDevice();
  await fieldDevice.signIn(field);
  await new EditorDriver(fieldDevice).openForm('Canal Mills');
  await expect(
    fieldDevice.page.getByRole('alert').filter({ hasText: 'Missing photo' }),
  ).toBeVisible();
});

test('acceptance 9: an approval emails a PDF to both recipients and the jobs show sent', async ({
  app,
  page,
  openDevice,
  organisation,
  mailbox,
}) => {
  const { admin, manager } = organisation.users;
  const addresses = ['accounts', 'jobs'].map(name => `${name}@${organisation.emailDomain}`);
  const workflow = await publishSiteVisit(organisation);
  await workflow.routeToEmail({ addresses }, manager.id);
  await workflow.submitVisit({ site: 'Canal Mills' });

  await app.signIn(manager, 'approvals');
  await app.pressButton('Approve');
  await expect(page.getByText('Canal Mills is on its way to Accounts.')).toBeVisible();

  for (const address of addresses) {
    const { attachments } = await mailbox.waitForMessage(address);
    expect(attachments).toMatchObject([{ contentType: 'application/pdf' }]);
  }
  const adminDevice = await openDevice();
  await adminDevice.signIn(admin, 'delivery');
  await adminDevice.page.getByRole('radio', { name: 'Log' }).click();
  await expect(adminDevice.page.getByText('Sent', { exact: true })).toHaveCount(2);
});

test('a double tap on Approve leaves the next form undecided', async ({
  app,
  page,
  organisation,
}) => {
  const { manager } = organisation.users;
  const workflow = await publishSiteVisit(organisation);
  await workflow.saveRoutes({ approverId: manager.id });
  await workflow.submitVisit({ site: 'Canal Mills' });
  await workflow.submitVisit({ site: 'Oakwood School' });
  await app.signIn(manager, 'approvals');

  await page.getByRole('button', { name: 'Approve', exact: true }).dblclick({ delay: 150 });

  await expect(page.getByRole('button', { name: 'Review next form' })).toBeVisible();
  expect((await manager.api.get('/approvals')).items).toMatchObject([
    { formTitle: 'Oakwood School' },
  ]);
});

test('a rejection that fails offline keeps its comment', async ({ app, page, organisation }) => {
  const { manager } = organisation.users;
  const workflow = await publishSiteVisit(organisation);
  await workflow.saveRoutes({ approverId: manager.id });
  await workflow.submitVisit({ site: 'Canal Mills' });
  await app.signIn(manager, 'approvals');
  await app.pressButton('Reject');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Missing photo');

  await app.goOffline();
  await app.pressButton('Reject and return');

  await expect(page.getByRole('dialog').getByText('This needs a connection')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Missing photo');
});

test('an administrator reassigns a pending approval', async ({ app, page, organisation }) => {
  const { admin, manager, secondManager } = organisation.users;
  const workflow = await publishSiteVisit(organisation);
  await workflow.saveRoutes({ approverId: manager.id });
  await workflow.submitVisit({ site: 'Canal Mills' });
  await app.signIn(admin, 'workflows');

  await page.getByRole('radio', { name: 'Awaiting approval' }).click();
  await app.pressButton('Reassign Canal Mills');
  await page.getByRole('radio', { name: secondManager.displayName }).click();

  await expect(page.getByText(`With ${secondManager.displayName}`)).toBeVisible();
});
