import type { Dialog, Page } from '@playwright/test';
import type { Organisation } from '../../dev/demo/organisation';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';
import { publishSiteVisit } from './workflowFixtures';

export interface EditorCase {
  name: string;
  menuItem: string;
  savePathPrefix: string;
  /** Text that the draft contains after `makeEdit`. */
  editedText: string;
  /** Starts from the screen of `menuItem`. */
  openEditor(app: AppDriver): Promise<void>;
  makeEdit(app: AppDriver): Promise<void>;
  expectEdit(page: Page): Promise<void>;
}

export const getTextbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const EDITOR_CASES: EditorCase[] = [
  {
    name: 'workflow',
    menuItem: 'Workflows',
    savePathPrefix: '/templates',
    editedText: 'Route 1',
    openEditor: app => app.pressButton(/^Site visit/),
    makeEdit: app => app.pressButton('Add route'),
    expectEdit: page => expect(page.getByRole('group', { name: /^Route 1/ })).toBeVisible(),
  },
  {
    name: 'output format',
    menuItem: 'Output formats',
    savePathPrefix: '/output-formats',
    editedText: 'Customer copy',
    async openEditor(app) {
      await app.page.getByRole('button', { name: 'New format' }).first().click();
      await app.pressButton(/^PDF/);
    },
    makeEdit: app => getTextbox(app.page, 'Format name').fill('Customer copy'),
    expectEdit: page => expect(getTextbox(page, 'Format name')).toHaveValue('Customer copy'),
  },
  {
    name: 'delivery target',
    menuItem: 'Delivery',
    savePathPrefix: '/delivery-targets',
    editedText: 'accounts@example.test',
    async openEditor(app) {
      await app.pressButton('Add target');
      await app.pressButton(/^Email/);
    },
    async makeEdit(app) {
      await getTextbox(app.page, 'Name').fill('Accounts');
      await getTextbox(app.page, 'Email addresses').fill('accounts@example.test');
    },
    expectEdit: page => expect(getTextbox(page, 'Name')).toHaveValue('Accounts'),
  },
];

export async function openWithEdit(
  app: AppDriver,
  organisation: Organisation,
  editorCase: EditorCase,
) {
  await publishSiteVisit(organisation);
  await app.signIn(organisation.users.admin);
  await app.pressButton(editorCase.menuItem);
  await editorCase.openEditor(app);
  await editorCase.makeEdit(app);
}

/** Loads `path` as a new process, accepting the browser's question about unsaved changes. */
export async function restartApp(app: AppDriver, path = ''): Promise<void> {
  const acceptDialog = (dialog: Dialog) => dialog.accept();
  app.page.on('dialog', acceptDialog);
  await app.open(path);
  app.page.off('dialog', acceptDialog);
}

/** Returns every key and value in the browser's IndexedDB and localStorage, as JSON. */
export async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await expect.poll(() => readDeviceStorage(page)).toContain(text);
}
