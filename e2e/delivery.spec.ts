import { expect, test } from './support/fixtures';
import { publishSiteVisit } from './support/workflowFixtures';

test('Send test saves a new email target and mails the administrator', async ({
  app,
  page,
  organisation,
  mailbox,
}) => {
  const { admin } = organisation.users;
  await app.signIn(admin, 'delivery');

  await app.pressButton('Add target');
  await app.pressButton(/^Email/);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Accounts');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill('accounts@example.test');
  await app.pressButton('Send test');

  await expect(page.getByText('Saved and tested.')).toBeVisible();
  await mailbox.waitForMessage(admin.email, /Delivery test/);
});

test('shows the error beside a malformed address', async ({ app, page, organisation }) => {
  await app.signIn(organisation.users.admin, 'delivery/new/email');

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Accounts');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill('accounts');
  await app.pressButton('Save');

  await expect(page.getByText('Enter addresses such as')).toBeVisible();
});

test('resends a failed delivery to a corrected address', async ({
  app,
  page,
  organisation,
  mailbox,
}) => {
  const address = `sam@${organisation.emailDomain}`;
  const workflow = await publishSiteVisit(organisation);
  await workflow.routeToEmail({ addresses: [], recipientFieldId: 'contact' });
  await workflow.submitVisit({ site: 'Canal Mills', contact: 'sam at reception' });
  await app.signIn(organisation.users.admin, 'delivery');
  await page.getByRole('radio', { name: 'Log' }).click();
  await expect(page.getByText('The email address is missing or not valid.')).toBeVisible();

  await app.pressButton(/^Resend Visit PDF/);
  await page.getByRole('textbox', { name: 'Email address' }).fill(address);
  await app.pressButton('Send');

  await mailbox.waitForMessage(address, /Canal Mills/);
});

test('names the route that keeps a target from being deleted', async ({
  app,
  page,
  organisation,
}) => {
  const workflow = await publishSiteVisit(organisation);
  await workflow.routeToEmail({ addresses: ['accounts@example.test'] });
  await app.signIn(organisation.users.admin, 'delivery');

  await app.pressButton('More actions for Accounts');
  await app.pressButton('Delete');

  await expect(page.getByRole('dialog')).toContainText('Site visit · All forms');
});

test('removes a stored Authorization header', async ({ app, page, organisation }) => {
  const { api } = organisation.users.admin;
  await api.post('/delivery-targets', {
    body: {
      name: 'Job system',
      config: { kind: 'webhook', url: 'https://jobs.example.test/forms' },
      secrets: { signingSecret: 'a-signing-secret-for-tests', authorization: 'Bearer key' },
    },
  });
  await app.signIn(organisation.users.admin, 'delivery');

  await app.pressButton(/^Job system/);
  await page.getByRole('checkbox', { name: 'Remove the saved Authorization header' }).click();
  await app.pressButton('Save');

  await expect(page.getByText('Target saved')).toBeVisible();
  const { items } = await api.get('/delivery-targets');
  expect(items[0].storedSecretNames).toEqual(['signingSecret']);
});

test("Connect opens the drive's consent page for this server", async ({
  app,
  page,
  organisation,
}) => {
  await app.signIn(organisation.users.admin, 'delivery/new/dropbox');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Archive');
  // Records the address in place of opening it.
  await page.evaluate('window.open = url => { window.openedUrl = String(url); }; null');

  await app.pressButton(/^Connect/);

  await expect
    .poll(() => page.evaluate('window.openedUrl ?? ""'))
    .toMatch(/^https:\/\/(www\.)?dropbox\.com\/oauth2\/authorize\?.*client_id=test-client/);
});
