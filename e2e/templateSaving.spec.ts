import { definition, getSavedTemplate, test } from './support/builderFixtures';
import { expect } from './support/fixtures';

test('does not overwrite an edit made elsewhere', async ({
  app,
  page,
  builder,
  organisation,
  templateId,
}) => {
  const { revision } = await getSavedTemplate(organisation, templateId);
  await organisation.users.admin.api.put('/templates/{id}', {
    path: { id: templateId },
    body: { name: 'Weekly timesheet', definition, revision },
  });

  await builder.addField('Text', 'Notes');
  await expect(page.getByText(/changed this template/)).toBeVisible();
  await app.pressButton('Choose a version');
  await app.pressButton(/^Load their version/);

  await expect(page.getByRole('heading', { name: 'Weekly timesheet' })).toBeVisible();
  await expect(builder.getField('Notes')).toBeHidden();
});

test('saves a pending edit on leaving the builder', async ({
  app,
  page,
  builder,
  templateId: _,
}) => {
  await builder.addField('Text', 'Notes');

  await app.pressButton('Back');

  await expect(page.getByText('Unpublished changes')).toBeVisible();
});

test('saves an edit that was made offline before a restart', async ({
  app,
  builder,
  templateId: _,
}) => {
  await app.goOffline();
  await builder.addField('Text', 'Notes');
  await expect(app.page.getByText('Your changes are kept on this device')).toBeVisible();

  await app.page.reload();
  await app.goOnline();

  await expect(builder.getField('Notes')).toBeVisible();
  await builder.waitForSave();
});

test('deleting a draft also deletes its edits on the device', async ({
  app,
  page,
  builder,
  organisation: { users },
}) => {
  const body = { name: 'Mileage', description: '', definition };
  const { id } = await users.admin.api.post('/templates', { body });
  await app.signIn(users.admin, `templates/${id}`);
  await expect(builder.getField('Hours')).toBeVisible();
  await app.goOffline();
  await builder.addField('Text', 'Notes');
  await app.pressButton('Back');
  await expect(page.getByRole('heading', { name: 'Templates' })).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('Open to save your changes')).toBeVisible();

  await app.pressButton('More actions for Mileage');
  await app.pressButton('Delete');
  await app.pressButton('Delete template');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
