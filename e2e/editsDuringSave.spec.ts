import type { Page } from '@playwright/test';
import { EDITOR_CASES, getTextbox, openWithEdit } from './support/adminEditors';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { chooseUserAction } from './support/people';

const [workflowEditor, formatEditor, targetEditor] = EDITOR_CASES;

/** Presses Save, and delays its request until `makeEdit` has resolved. */
async function saveWithConcurrentEdit(app: AppDriver, makeEdit: () => Promise<void>) {
  await app.page.route('**/*', async route => {
    const request = route.request();
    if (request.method() !== 'GET' && !request.url().includes('preview')) {
      await makeEdit();
    }
    await route.continue();
  });
  await app.pressButton('Save');
  await expect(app.page.getByText(/^\w+ saved$/)).toBeVisible();
  await app.restoreRequests();
}

const getDiscardDialog = (page: Page) => page.getByText('Discard your changes?');

for (const { editorCase, label, listPath } of [
  { editorCase: formatEditor, label: 'Format name', listPath: '/output-formats' },
  { editorCase: targetEditor, label: 'Name', listPath: '/delivery-targets' },
] as const) {
  test.describe(`text typed in the ${editorCase.name} editor during a save`, () => {
    test.beforeEach(async ({ app, page, organisation }) => {
      await openWithEdit(app, organisation, editorCase);
      await saveWithConcurrentEdit(app, () => getTextbox(page, label).fill('Head office'));
    });

    test('stays in the editor as an unsaved change', async ({ app, page }) => {
      await expect(getTextbox(page, label)).toHaveValue('Head office');
      await app.pressButton('Back');
      await expect(getDiscardDialog(page)).toBeVisible();
    });

    test('updates the created record on the next save', async ({ app, page, organisation }) => {
      await app.pressButton('Save');
      await expect(getTextbox(page, label)).toBeHidden();

      const response = await organisation.users.admin.api.get(listPath);
      const records = 'items' in response ? response.items : response;
      expect(records.map(({ name }) => name)).toEqual(['Head office']);
    });
  });
}

test('a route added during a save stays as an unsaved change', async ({
  app,
  page,
  organisation,
}) => {
  await openWithEdit(app, organisation, workflowEditor);

  await saveWithConcurrentEdit(app, () => app.pressButton('Add route'));

  await expect(page.getByRole('group', { name: /^Route 2/ })).toBeVisible();
  await expect(page.getByText('Changes not saved yet')).toBeVisible();
});

test('organisation details typed during a save stay as an unsaved change', async ({
  app,
  page,
  organisation,
}) => {
  await app.signIn(organisation.users.admin, 'organisation');

  await saveWithConcurrentEdit(app, () => getTextbox(page, 'Phone').fill('0113 496 0999'));

  await expect(getTextbox(page, 'Phone')).toHaveValue('0113 496 0999');
  await app.pressButton('Inbox');
  await expect(getDiscardDialog(page)).toBeVisible();
});

test('a dialog that closes on save accepts no text during the save', async ({
  app,
  page,
  organisation,
}) => {
  await app.signIn(organisation.users.admin, 'users');
  await chooseUserAction(app, 'Sam Okafor', 'Change name or role');
  await app.suspendRequests('/users/');

  await app.pressButton('Save');

  await expect(getTextbox(page, 'Name')).not.toBeEditable();
});
