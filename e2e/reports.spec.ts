import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { OfficeDriver } from './support/OfficeDriver';
import { publishJobTemplate, submitValues } from './support/officeFixtures';

test.describe('report:', () => {
  test.beforeEach(async ({ app, page, organisation }) => {
    const template = await publishJobTemplate(organisation);
    await submitValues(organisation.users.field, template, {
      customer: 'Müller, "Süd"',
      price: '0.1',
    });
    await submitValues(organisation.users.field, template, { customer: 'Mill', price: '0.2' });
    await app.signIn(organisation.users.admin, 'reports');
    await app.pressButton('New report');
    await page.getByRole('radio', { name: 'Repair' }).click();
  });

  test('exports the previewed lines as CSV', async ({ app, page }) => {
    await expect(page.getByRole('row', { name: /Mill/ })).toBeVisible();

    await app.pressButton('Export');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.pressButton(/^Export spreadsheet/),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /"Müller, ""Süd""",,0\.1\r\n.*Mill,,0\.2\r\n$/,
    );
  });

  test('adds up a column that the user chooses', async ({ page }) => {
    await page.getByRole('button', { name: /^Columns to add up/ }).click();
    await page.getByRole('checkbox', { name: 'Price' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByRole('row', { name: 'Total 0.3' })).toBeVisible();
  });

  test('a saved report opens with its settings', async ({ app, page }) => {
    await new OfficeDriver(app).selectOption('Period', 'This year');
    await app.pressButton('Save');
    await page.getByRole('textbox', { name: 'Name' }).fill('Repairs this year');
    await new OfficeDriver(app).confirmDialog('Save');
    await expect(page.getByRole('heading', { name: 'Repairs this year' })).toBeVisible();

    await app.pressButton('Back');
    await app.pressButton(/^Repairs this year/);

    await expect(page.getByRole('button', { name: 'Period: This year' })).toBeVisible();
  });
});
