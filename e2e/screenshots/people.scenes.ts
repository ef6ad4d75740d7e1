import { chooseLogo, chooseUserAction } from '../support/people';
import { expect, scene } from './scene';

scene('users', async ({ app, page, freshDemo, capture }) => {
  const { admin, manager, field, secondField } = freshDemo.users;
  await admin.api.post('/users/{id}/deactivate', {
    path: { id: secondField.id },
    body: { formRecipientId: field.id },
  });
  await app.signIn(admin, 'users');

  await app.pressButton('Invite user');
  await page.getByLabel('Name', { exact: true }).fill('Dana Cole');
  await page.getByLabel('Email', { exact: true }).fill(`dana@${freshDemo.emailDomain}`);
  await capture('users-invite');
  await app.pressButton('Send invitation');
  await expect(page.getByText('Dana Cole is invited')).toBeVisible();
  await capture('users-invited');
  await app.pressButton('Done');
  await capture('users');

  await chooseUserAction(app, manager.displayName, 'Change name or role');
  await page.getByRole('radio', { name: /^Office/ }).click();
  await expect(page.getByText(/^Who takes/).first()).toBeVisible();
  await capture('users-change-role');
  await app.pressButton('Cancel');

  await chooseUserAction(app, field.displayName, 'Deactivate');
  await expect(page.getByText(/^Who takes/)).toBeVisible();
  await capture('users-deactivate');
  await app.pressButton('Cancel');

  await page.getByPlaceholder('Search name, email or role').fill('nobody');
  await capture('users-no-results');
});

scene('organisation', async ({ app, page, organisation, capture }) => {
  await app.signIn(organisation.users.admin);
  await expect(page.getByText('Set up your organisation')).toBeVisible();
  await capture('setup-checklist');

  await app.open('organisation');
  await expect(page.getByLabel('Organisation name')).toBeVisible();
  await capture('organisation');
  await chooseLogo(app);
  await page.getByText('Date and number format').scrollIntoViewIfNeeded();
  await capture('organisation-region');
  await app.pressButton(/^Time zone/);
  await capture('organisation-time-zones');

  await app.open('settings');
  await app.pressButton('Change password');
  await app.pressButton('Save password');
  await capture('change-password');
});

scene('account recovery', async ({ app, page, organisation, capture }) => {
  await app.open('forgot-password');
  await page.getByLabel('Your email').fill(organisation.users.field.email);
  await capture('forgot-password');
  await app.pressButton('Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture('forgot-password-sent');

  await app.open('set-password?code=K7QM-2XRT-9WBD');
  await page.getByLabel('New password', { exact: true }).fill('a new long password');
  await app.pressButton('Save and sign in');
  await expect(page.getByText(/^This code is wrong/)).toBeVisible();
  await capture('accept-invitation-expired');
});
