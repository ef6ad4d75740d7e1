import type { Page } from '@playwright/test';
import type { Organisation } from '../dev/demo/organisation';
import type { AppDriver } from './support/AppDriver';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { publishSiteVisit } from './support/workflowFixtures';

interface EditorCase {
  name: string;
  menuItem: string;
  savePathPrefix: string;
  /** Opens the editor from its menu screen, and makes a valid edit. */
  makeEdit(app: AppDriver): Promise<void>;
  expectEdit(page: Page): Promise<void>;
}

const getTextbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

const EDITOR_CASES: EditorCase[] = [
  {
    name: 'workflow',
    menuItem: 'Workflows',
    savePathPrefix: '/templates',
    async makeEdit(app) {
      await app.pressButton(/^Site visit/);
      await app.pressButton('Add route');
    },
    expectEdit: page => expect(page.getByRole('group', { name: /^Route 1/ })).toBeVisible(),
  },
  {
    name: 'output format',
    menuItem: 'Output formats',
    savePathPrefix: '/output-formats',
    async makeEdit(app) {
      await app.page.getByRole('button', { name: 'New format' }).first().click();
      await app.pressButton(/^PDF/);
      await getTextbox(app.page, 'Format name').fill('Customer copy');
    },
    expectEdit: page => expect(getTextbox(page, 'Format name')).toHaveValue('Customer copy'),
  },
  {
    name: 'delivery target',
    menuItem: 'Delivery',
    savePathPrefix: '/delivery-targets',
    async makeEdit(app) {
      await app.pressButton('Add target');
      await app.pressButton(/^Email/);
      await getTextbox(app.page, 'Name').fill('Accounts');
      await getTextbox(app.page, 'Email addresses').fill('accounts@example.test');
    },
    expectEdit: page => expect(getTextbox(page, 'Name')).toHaveValue('Accounts'),
  },
];

/** Closes the tab as its user would, and chooses to stay if the browser asks. */
async function attemptTabClose(page: Page): Promise<'asked' | 'closed'> {
  const outcome = new Promise<'asked' | 'closed'>(resolve => {
    page.once('dialog', dialog => dialog.dismiss().then(() => resolve('asked')));
    page.once('close', () => resolve('closed'));
  });
  await page.close({ runBeforeUnload: true });
  return outcome;
}

async function openWithEdit(app: AppDriver, organisation: Organisation, editorCase: EditorCase) {
  await publishSiteVisit(organisation);
  await app.signIn(organisation.users.admin);
  await app.pressButton(editorCase.menuItem);
  await editorCase.makeEdit(app);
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
