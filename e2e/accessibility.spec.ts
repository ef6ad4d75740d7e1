import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { VIEWPORTS } from './support/viewports';

const ADMIN_PATHS = [
  'inbox',
  'new-form',
  'dispatch',
  'dispatch/bulk',
  'submitted',
  'lookup-lists',
  'templates',
  'workflows',
  'output-formats',
  'delivery',
  'users',
  'reports',
  'organisation',
  'settings',
];

async function findSeriousViolations(page: Page): Promise<string[]> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html.slice(0, 300)}`);
}

test('accessibility: Sign in has no serious violation', async ({ app, page }) => {
  await app.open();

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('accessibility: the console has no serious violation', async ({ app, page, demo }) => {
  const { id } = demo.templates.serviceReport;
  await app.signIn(demo.users.admin);
  const violations: string[] = [];

  for (const path of [...ADMIN_PATHS, `templates/${id}`, `workflows/${id}`, `reports/${id}`]) {
    await app.open(path);
    violations.push(...(await findSeriousViolations(page)));
  }

  expect(violations).toEqual([]);
});

test('accessibility: Approvals has no serious violation', async ({ app, page, demo }) => {
  await app.signIn(demo.users.manager, 'approvals');
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();

  expect(await findSeriousViolations(page)).toEqual([]);
});

for (const size of ['phone', 'tablet'] as const) {
  test(`accessibility: the Inbox and editor have no serious violation on a ${size}`, async ({
    app,
    page,
    demo,
  }) => {
    await page.setViewportSize(VIEWPORTS[size]);
    await app.signIn(demo.users.field);

    const inboxViolations = await findSeriousViolations(page);
    await new EditorDriver(app).openForm('Alder Court Flats');

    expect([...inboxViolations, ...(await findSeriousViolations(page))]).toEqual([]);
  });
}

test('keyboard: Tab and Enter open a screen from the menu', async ({ app, page, demo }) => {
  await app.signIn(demo.users.field, 'inbox');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
});

test('keyboard: Space selects a filter', async ({ app, page, demo }) => {
  await app.signIn(demo.users.field);
  const filter = page.getByRole('radio', { name: /^Returned/ });

  await filter.press('Space');

  await expect(filter).toBeChecked();
});

test('keyboard: Escape closes a dialog', async ({ app, page, demo }) => {
  await app.signIn(demo.users.field);
  await app.pressButton('Template: All templates');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('addresses: Back returns to the previous screen', async ({ app, page, demo }) => {
  await app.signIn(demo.users.admin);
  await app.pressButton('Templates');
  await app.pressButton('Users');
  await expect(page).toHaveURL(/\/app\/users$/);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Templates' })).toBeVisible();
});

test('addresses: the menu marks the section of a screen that is opened directly', async ({
  app,
  page,
  demo,
}) => {
  await app.signIn(demo.users.admin, 'templates/new');

  await expect(page.locator('[aria-current=page]')).toHaveAccessibleName('Templates');
});

test('addresses: a screen of another role opens the Inbox', async ({ app, page, demo }) => {
  await app.signIn(demo.users.field, 'users');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('addresses: the menu returns to a screen from below another one', async ({
  app,
  page,
  demo,
}) => {
  await app.signIn(demo.users.admin);
  await app.pressButton('Users');
  await app.pressButton('Workflows');
  await app.pressButton(/^Service report/);

  await app.pressButton('Users');

  await expect(page.getByRole('heading', { name: 'Users', exact: true })).toBeVisible();
});
