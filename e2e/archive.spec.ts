import { format, subDays } from 'date-fns';
import { expect, test } from './support/fixtures';

test('archive: finds a form by its work order', async ({ app, page, demo }) => {
  await app.signIn(demo.users.office, 'submitted');

  await page.getByRole('textbox').fill('wo-2028');

  await expect(page.getByRole('button', { name: /WO-20/ })).toHaveText([/Oakwood School/]);
});

test('archive: filters by template', async ({ app, page, demo }) => {
  await app.signIn(demo.users.field, 'submitted');

  await app.pressButton('Template: All templates');
  await page.getByRole('radio', { name: 'Delivery note' }).click();

  await expect(page.getByRole('button', { name: /WO-20/ })).toHaveText([/Delivery note/]);
});

test('archive: filters by date', async ({ app, page, demo }) => {
  await app.signIn(demo.users.field, 'submitted');

  await app.pressButton(/^To date/);
  await app.pickDate(format(subDays(new Date(), 400), 'yyyy-MM-dd'));

  await expect(page.getByText('No forms match')).toBeVisible();
});

test('archive: opens a recent form offline after a restart', async ({ app, page, demo }) => {
  await app.signIn(demo.users.field);
  await app.goOffline();
  await app.open('submitted');

  await app.pressButton(/Oakwood School/);

  await expect(page.getByText('No heating in the east wing.')).toBeVisible();
});
