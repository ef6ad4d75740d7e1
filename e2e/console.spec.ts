import { expect } from './support/fixtures';
import { test } from './support/productionConsole';

test('the console starts without a network after one visit', async ({
  app,
  page,
  context,
  organisation,
}) => {
  await app.signIn(organisation.users.office);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await app.open('inbox');

  await expect(page.getByText('No forms to process')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('a second tab takes over only after the first has closed', async ({
  app,
  page,
  context,
  organisation,
}) => {
  await app.signIn(organisation.users.office);
  const secondPage = await context.newPage();
  await secondPage.goto('/app/');
  await expect(secondPage.getByText(/another (tab|window)/i).first()).toBeVisible();

  await page.close();

  await expect(secondPage.getByText('No forms to process')).toBeVisible();
});
