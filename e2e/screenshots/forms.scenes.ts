import type { AppDriver } from '../support/AppDriver';
import { expect, scene } from './scene';

async function chooseTab(app: AppDriver, name: string) {
  await app.page.getByRole('radio', { name }).click();
}

scene('sign in', async ({ app, page, capture }) => {
  await app.open();
  await expect(page.getByLabel('Email')).toBeVisible();
  await capture('sign-in');
  await page.getByLabel('Email').fill('nobody@northfield.example');
  await page.getByLabel('Password', { exact: true }).fill('not-the-password');
  await app.pressButton('Change server');
  await app.pressButton('Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');
});

scene('inbox', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.field);
  await capture('inbox');
  const filtersButton = page.getByRole('button', { name: 'Filters' });
  if (await filtersButton.isVisible()) {
    await filtersButton.click();
    await capture('inbox-filters');
    await page.reload();
    await app.waitForSync();
  }
  await app.goOffline();
  await expect(page.getByText('Offline.')).toBeVisible();
  await app.pressButton('Delete Van 12');
  await capture('inbox-delete');
  await app.pressButton('Cancel');
  await capture('inbox-offline');
  await page.getByRole('textbox').fill('zebra');
  await capture('inbox-no-results');
  await app.pressButton('Clear filters');
  await app.pressButton('New form');
  await capture('new-form');
});

scene('empty organisation', async ({ app, page, organisation, capture }) => {
  await app.signIn(organisation.users.field);
  await capture('inbox-empty');
  await app.pressButton('New form');
  await capture('new-form-empty');
  await app.open('submitted');
  await expect(page.getByText('No submitted forms yet')).toBeVisible();
  await capture('submitted-empty');
  await app.suspendRequests('/forms');
  await page.reload();
  await expect(page.getByRole('main').getByRole('progressbar')).toBeVisible();
  await capture('submitted-loading');
  await app.failRequests('/forms');
  await page.reload();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await capture('submitted-error');
});

scene('submitted', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.field, 'submitted');
  await expect(page.getByText('Oakwood School')).toBeVisible();
  await capture('submitted');
  await app.pressButton(/Oakwood School/);
  await expect(page.getByText('No heating in the east wing.')).toBeVisible();
  await capture('submitted-form');
  await chooseTab(app, 'Documents');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await capture('submitted-form-documents');
  await chooseTab(app, 'History');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await capture('submitted-form-history');
  await app.goOffline();
  await app.open('submitted');
  await expect(page.getByText('Showing your recent forms.')).toBeVisible();
  await capture('submitted-offline');
});

scene('settings', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.admin, 'settings');
  await expect(page.getByText('Last sync', { exact: true })).toBeVisible();
  await capture('settings');
  await app.goOffline();
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await capture('settings-offline');
  const menuButton = page.getByRole('button', { name: 'Open menu' });
  if (await menuButton.isVisible()) {
    await menuButton.click();
    await expect(page.getByText('Triplicate', { exact: true })).toBeInViewport({ ratio: 1 });
    await capture('menu');
  }
});
