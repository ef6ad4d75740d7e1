import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { chooseLogo, chooseOption, chooseUserAction } from './support/people';

const NEW_PASSWORD = 'a new long password';
const CODE_PATTERN = /\b[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}\b/;

function getInboxHeading(page: Page) {
  return page.getByRole('heading', { name: 'Inbox', exact: true });
}

test('an invited user joins through the link in the email', async ({
  app,
  page,
  organisation,
  mailbox,
  openDevice,
}) => {
  const email = `dana@${organisation.emailDomain}`;
  await app.signIn(organisation.users.admin, 'users');
  await app.pressButton('Invite user');
  await page.getByLabel('Name', { exact: true }).fill('Dana Cole');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await app.pressButton('Send invitation');

  const device = await openDevice();
  const message = await mailbox.waitForMessage(email);
  await device.page.goto(message.text.match(/http\S+/)![0]);
  await device.page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await device.pressButton('Save and sign in');

  await expect(getInboxHeading(device.page)).toBeVisible();
  await expect(device.page).not.toHaveURL(/code=/);
});

test('an invitation to an address in use shows the reason beside the field', async ({
  app,
  page,
  demo,
}) => {
  await app.signIn(demo.users.admin, 'users');
  await app.pressButton('Invite user');
  await page.getByLabel('Name', { exact: true }).fill('Sam');
  await page.getByLabel('Email', { exact: true }).fill(demo.users.field.email);

  await app.pressButton('Send invitation');

  await expect(page.getByText('This email address already has an account.')).toBeVisible();
});

test('a user sets a new password with a code that an administrator passes on', async ({
  app,
  page,
  organisation,
  openDevice,
}) => {
  await app.signIn(organisation.users.admin, 'users');
  await chooseUserAction(app, organisation.users.field.displayName, 'Reset password');
  await app.pressButton('Send code');
  const code = await page.getByText(CODE_PATTERN).first().innerText();

  const device = await openDevice();
  await device.open();
  await device.pressButton('I have an invitation');
  await device.page.getByLabel('Code', { exact: true }).fill(code);
  await device.page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await device.pressButton('Save and sign in');

  await expect(getInboxHeading(device.page)).toBeVisible();
});

test('a user who forgot the password signs in with the emailed code', async ({
  app,
  page,
  organisation,
  mailbox,
}) => {
  const { email } = organisation.users.admin;
  await app.open('forgot-password');
  await page.getByLabel('Your email').fill(email);
  await app.pressButton('Send code');

  const message = await mailbox.waitForMessage(email);
  await page.getByLabel('Code', { exact: true }).fill(message.text.match(CODE_PATTERN)![0]);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await app.pressButton('Save and sign in');

  await expect(getInboxHeading(page)).toBeVisible();
});

test('a changed password signs in on another device', async ({
  app,
  page,
  organisation,
  openDevice,
}) => {
  const { field } = organisation.users;
  await app.signIn(field, 'settings/password');
  await page.getByLabel('Current password', { exact: true }).fill(field.password);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await app.pressButton('Save password');
  await expect(page.getByText('Password changed')).toBeVisible();

  const device = await openDevice();
  await device.signIn({ email: field.email, password: NEW_PASSWORD });

  await expect(getInboxHeading(device.page)).toBeVisible();
});

test('deactivating a user moves their open forms to the chosen person', async ({
  app,
  page,
  freshDemo,
}) => {
  const { admin, field, secondField } = freshDemo.users;
  const { open: openForms } = await field.api.get('/sync/forms');
  await app.signIn(admin, 'users');

  await chooseUserAction(app, field.displayName, 'Deactivate');
  await chooseOption(page, /^Who takes their \d+ open forms/, secondField.displayName);
  await app.pressButton('Deactivate');

  await expect(page.getByRole('button', { name: /Sam Okafor.*Deactivated/ })).toBeVisible();
  const { open: receivedForms } = await secondField.api.get('/sync/forms');
  expect(receivedForms.map(form => form.id)).toEqual(
    expect.arrayContaining(openForms.map(form => form.id)),
  );
});

test("changing an approver's role asks who takes their approvals", async ({
  app,
  page,
  freshDemo,
}) => {
  const { admin, manager, secondManager } = freshDemo.users;
  await app.signIn(admin, 'users');
  await chooseUserAction(app, manager.displayName, 'Change name or role');
  await page.getByRole('radio', { name: /^Office/ }).click();
  await app.pressButton('Save');
  await expect(page.getByText('Choose a manager to take over')).toBeVisible();

  await chooseOption(page, /waiting approvals/, secondManager.displayName);
  await app.pressButton('Save');

  await expect(page.getByRole('button', { name: /Priya Nair.*Office/ })).toBeVisible();
});

test('the last administrator cannot give up the role', async ({ app, page, demo }) => {
  await app.signIn(demo.users.admin, 'users');
  await chooseUserAction(app, demo.users.admin.displayName, 'Change name or role');
  await page.getByRole('radio', { name: /^Office/ }).click();

  await app.pressButton('Save');

  await expect(page.getByText('Your organisation needs an administrator.')).toBeVisible();
});

test("the organisation's details and logo survive a restart", async ({
  app,
  page,
  organisation,
}) => {
  await app.signIn(organisation.users.admin, 'organisation');
  await page.getByLabel('Address', { exact: true }).fill('1 Mill Lane');
  await chooseLogo(app);
  await chooseOption(page, /^Currency/, 'Euro (EUR)');
  await app.pressButton('Save');
  await expect(page.getByText('Organisation saved')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('Address', { exact: true })).toHaveValue('1 Mill Lane');
  await expect(page.getByText('Euro (EUR)')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your logo' }).first()).toBeVisible();
});

test('the setup checklist leads to the next step', async ({ app, page, organisation }) => {
  await app.signIn(organisation.users.admin);
  await expect(page.getByRole('button', { name: 'Invite your team, done' })).toBeVisible();

  await app.pressButton('Publish a template');

  await expect(page.getByRole('heading', { name: 'Templates', exact: true })).toBeVisible();
});
