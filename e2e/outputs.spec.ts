import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { submitServiceReport } from '../dev/demo/serviceReports';
import { publishTemplate } from '../dev/demo/templates';
import type { Organisation } from '../dev/demo/organisation';
import { restartApp, waitForStoredText } from './support/adminEditors';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { ROUTINE_VISIT } from './support/routineVisit';
import { submitWithheldForm } from './support/withheldInvoice';

async function publishServiceReport({ users: { admin } }: Organisation) {
  const starters = await admin.api.get('/starter-templates');
  await publishTemplate(
    admin.api,
    starters.find(starter => starter.key === 'service-report')!,
  );
}

async function startFormat(app: AppDriver, organisation: Organisation, kind: RegExp) {
  await app.signIn(organisation.users.admin, 'output-formats');
  await app.pressButton('New format');
  await app.pressButton(kind);
}

const getTextbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

const getPreview = (page: Page) => page.getByRole('region', { name: 'Preview' });

test('output formats: a new PDF format is previewed, saved and listed', async ({
  app,
  page,
  organisation,
}) => {
  await startFormat(app, organisation, /^PDF/);
  await expect(page.getByRole('img', { name: /^Page 1 of/ })).toBeVisible();

  await getTextbox(page, 'Format name').fill('Job pack');
  await page.getByRole('switch', { name: 'Merge by work order' }).click();
  await app.pressButton('Save');

  await expect(page.getByRole('button', { name: /^Job pack.*Merged by work order/ })).toBeVisible();
});

test('output formats: an invoice needs only its tax rate, since its fields are suggested', async ({
  app,
  page,
  organisation,
}) => {
  await publishServiceReport(organisation);
  await startFormat(app, organisation, /^Invoice/);

  await getTextbox(page, 'Tax rate (%)').fill('7,7');
  await app.pressButton('Save');

  await expect(page.getByText('Not in a workflow yet')).toBeVisible();
  const [format] = await organisation.users.admin.api.get('/output-formats');
  expect(format.invoiceMapping).toMatchObject({
    taxRate: '7.7',
    customerNameFieldId: 'customer',
    totalFieldId: 'total',
    lineSources: [
      { tableFieldId: 'parts', quantityColumnId: 'qty', unitPriceColumnId: 'unit_price' },
    ],
  });
});

test('output formats: a restored invoice keeps its edited mapping', async ({
  app,
  page,
  organisation,
}) => {
  await publishServiceReport(organisation);
  await startFormat(app, organisation, /^Invoice/);
  await app.pressButton(/^Total on the form/);
  await page.getByRole('radio', { name: 'The form has no total' }).click();
  await getTextbox(page, 'Tax rate (%)').fill('7.75');
  await waitForStoredText(page, '7.75');
  await restartApp(app, 'output-formats');
  await app.pressButton('New format');
  await app.pressButton(/^Invoice/);
  await expect(getTextbox(page, 'Tax rate (%)')).toHaveValue('7.75');

  await app.pressButton('Save');

  await expect(page.getByText('Not in a workflow yet')).toBeVisible();
  const [format] = await organisation.users.admin.api.get('/output-formats');
  expect(format.invoiceMapping).toMatchObject({ taxRate: '7.75', totalFieldId: null });
});

test('output formats: discarding a restored invoice suggests its fields again', async ({
  app,
  page,
  organisation,
}) => {
  await publishServiceReport(organisation);
  await startFormat(app, organisation, /^Invoice/);
  await getTextbox(page, 'Tax rate (%)').fill('7.75');
  await waitForStoredText(page, '7.75');
  await restartApp(app, 'output-formats');
  await app.pressButton('New format');
  await app.pressButton(/^Invoice/);

  await app.pressButton('Discard changes');
  await app.pressButton('Discard');
  await app.pressButton('Save');

  await expect(page.getByText('Not in a workflow yet')).toBeVisible();
  const [format] = await organisation.users.admin.api.get('/output-formats');
  expect(format.invoiceMapping).toMatchObject({
    taxRate: '0',
    lineSources: [{ tableFieldId: 'parts' }],
  });
});

test('output formats: the preview of a custom file follows inserted extra data', async ({
  app,
  page,
  organisation,
}) => {
  await startFormat(app, organisation, /^Custom file/);
  await app.pressButton('Add detail');
  await getTextbox(page, 'Name').fill('Cost centre');
  await getTextbox(page, 'Value').fill('North, 7');
  await getTextbox(page, 'Layout').fill('');
  await getTextbox(page, 'Layout').pressSequentially('Code,');

  await app.pressButton('Insert an answer');
  await page.getByRole('radio', { name: /^Cost centre/ }).click();

  await expect(getPreview(page).getByText('Code,"North, 7"')).toBeVisible();
});

test('output formats: every starter layout renders', async ({ app, page, organisation }) => {
  const expectedTexts = {
    Text: 'Customer: Example',
    JSON: '"answers"',
    HTML: '<h1>',
    XML: '<jobs>',
    CSV: 'Form,Title',
  };
  await startFormat(app, organisation, /^Custom file/);

  for (const [fileType, text] of Object.entries(expectedTexts)) {
    await page.getByRole('radio', { name: fileType, exact: true }).click();

    await expect(getPreview(page).getByText(text)).toBeVisible();
  }
});

test('output formats: a failed save keeps the settings', async ({ app, page, organisation }) => {
  await startFormat(app, organisation, /^XML/);
  await getTextbox(page, 'Format name').fill('Stock feed');
  await app.goOffline();

  await app.pressButton('Save');

  await expect(page.getByText('Not saved.')).toBeVisible();
  await expect(getTextbox(page, 'Format name')).toHaveValue('Stock feed');
});

test('output formats: an unused format is deleted after a question', async ({
  app,
  page,
  organisation,
}) => {
  const { admin } = organisation.users;
  await admin.api.post('/output-formats', { body: { name: 'Old feed', kind: 'xml' } });
  await app.signIn(admin, 'output-formats');

  await app.pressButton('More actions for Old feed');
  await app.pressButton('Delete');
  await page
    .getByRole('dialog', { name: 'Delete Old feed?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('No output formats yet')).toBeVisible();
});

test('archive: a stored invoice is previewed and saved', async ({ app, page, freshDemo }) => {
  const formId = await submitServiceReport(freshDemo, ROUTINE_VISIT);
  await app.signIn(freshDemo.users.field, `submitted/${formId}`);
  await page.getByRole('radio', { name: 'Documents' }).click();
  await app.pressButton(/^Preview Service invoice NH-/);
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(/^Save Service invoice/),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Invoice NH-\d{4} - .*\.pdf$/);
  expect((await readFile(await download.path())).toString('latin1')).toMatch(/^%PDF-/);
});

test('delivery: a withheld invoice is issued from its alert after a correction', async ({
  app,
  page,
  organisation,
}) => {
  const { admin } = organisation.users;
  const id = await submitWithheldForm(organisation);
  await app.signIn(admin, 'delivery');
  await page.getByRole('radio', { name: /^Alerts/ }).click();
  await app.pressButton('Edit format');
  await app.pressButton(/^Total on the form/);
  await page.getByRole('radio', { name: 'Total', exact: true }).click();
  await app.pressButton('Save');

  await app.pressButton('Issue invoice');

  await expect(page.getByText('No delivery problems')).toBeVisible();
  await expect
    .poll(() => admin.api.get('/forms/{id}/deliveries', { path: { id } }))
    .toMatchObject({ items: [{ targetName: 'Accounts', status: 'sent' }] });
});
