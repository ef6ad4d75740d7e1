import type { Page } from '@playwright/test';
import { EDITOR_CASES, openWithEdit } from './support/adminEditors';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { publishSiteVisit } from './support/workflowFixtures';

/** Closes the tab as its user would, and chooses to stay if the browser asks. */
async function attemptTabClose(page: Page): Promise<'asked' | 'closed'> {
  const outcome = new Promise<'asked' | 'closed'>(resolve => {
    page.once('dialog', dialog => dialog.dismiss().then(() => resolve('asked')));
    page.once('close', () => resolve('closed'));
  });
  await page.close({ runBeforeUnload: true });
  return outcome;
}

for (const editorCase of EDITOR_CASES) {
  const { name, savePathPrefix, expectEdit } = editorCase;

  test.describe(`the ${name} editor with unsaved changes`, () => {
    test.beforeEach(({ app, organisation }) => openWithEdit(app, organisation, editorCase));

    test('asks on Back', async ({ app, page }) => {
      await app.pressButton('Back');
      await app.pressButton('Keep editing');
      await expectEdit(page);
    });

    test("asks on the browser's Back, and keeps its address", async ({ app, page }) => {
      const editorUrl = page.url();
      await page.goBack();
      await app.pressButton('Keep editing');
      await expectEdit(page);
      await expect(page).toHaveURL(editorUrl);
    });

    test('asks before the tab closes', async ({ page }) => {
      expect(await attemptTabClose(page)).toBe('asked');
      await expectEdit(page);
    });

    test('keeps the changes after a failed save', async ({ app, page }) => {
      await app.failRequests(savePathPrefix);
      await app.pressButton('Save');
      await expect(page.getByRole('alert')).toBeVisible();
      await expectEdit(page);
    });
  });
}

test.describe('the menu beside an editor with unsaved changes', () => {
  const [workflowEditor] = EDITOR_CASES;

  test.beforeEach(({ app, organisation }) => openWithEdit(app, organisation, workflowEditor));

  for (const [menuItem, description] of [
    ['Inbox', 'an earlier screen'],
    ['Settings', 'a new screen'],
  ]) {
    test(`asks before it opens ${description}`, async ({ app, page }) => {
      await app.pressButton(menuItem);
      await app.pressButton('Keep editing');
      await workflowEditor.expectEdit(page);
    });

    test(`opens ${description} once the changes are discarded`, async ({ app, page }) => {
      await app.pressButton(menuItem);
      await app.pressButton('Discard');
      await expect(page.getByRole('heading', { name: menuItem })).toBeVisible();
    });
  }
});

test('the tab closes without a question once the changes are saved', async ({
  app,
  page,
  organisation,
}) => {
  const workflow = await publishSiteVisit(organisation);
  await app.signIn(organisation.users.admin, workflow.builderPath);
  await app.pressButton('Add route');
  await app.pressButton('Save');
  await expect(page.getByText('Workflow saved')).toBeVisible();

  expect(await attemptTabClose(page)).toBe('closed');
});

test('the tab asks before it closes while the device cannot store an answer', async ({
  app,
  page,
  organisation,
}) => {
  await publishSiteVisit(organisation);
  await app.signIn(organisation.users.field);
  const editor = new EditorDriver(app);
  await editor.createForm('Site visit');
  await app.setSwitches({ isStorageFull: true });
  await editor.enterText('Site', 'Pump house');
  await expect(page.getByRole('alert')).toContainText('This device may be full');

  expect(await attemptTabClose(page)).toBe('asked');
});
