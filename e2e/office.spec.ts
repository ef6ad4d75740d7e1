import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Organisation } from '../dev/demo/organisation';
import { createXlsx } from '../server/test/spreadsheets/createXlsx';
import type { AppDriver } from './support/AppDriver';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { OfficeDriver } from './support/OfficeDriver';
import { JOB_FIELDS, publishJobTemplate, submitValues } from './support/officeFixtures';

async function getJobs({ users: { office } }: Organisation) {
  const { forms } = await office.api.get('/dispatch/forms');
  return Promise.all(forms.map(({ id }) => office.api.get('/forms/{id}', { path: { id } })));
}

async function createJobs(organisation: Organisation, customers: string[]) {
  const { office, field } = organisation.users;
  const template = await publishJobTemplate(organisation);
  for (const customer of customers) {
    await office.api.post('/dispatch/forms', {
      body: {
        id: randomUUID(),
        templateId: template.id,
        assigneeId: field.id,
        values: { customer },
      },
    });
  }
}

async function openBulkDispatch(
  app: AppDriver,
  organisation: Organisation,
  content: string | Buffer,
) {
  await publishJobTemplate(organisation);
  await app.signIn(organisation.users.office, 'dispatch/bulk');
  await new OfficeDriver(app).chooseFile('jobs', content);
}

async function sendJobs(app: AppDriver, jobCountText: string) {
  await app.pressButton(`Send ${jobCountText}`);
  await app.pressButton('Send');
  await expect(app.page.getByText(`${jobCountText} sent`).first()).toBeVisible();
}

test('dispatch: a pre-filled job reaches its assignee with its due date', async ({
  app,
  page,
  openDevice,
  organisation,
}) => {
  const { office, field } = organisation.users;
  await publishJobTemplate(organisation);
  await app.signIn(office, 'dispatch');

  await app.pressButton('New job');
  await page.getByRole('radio', { name: 'Repair' }).click();
  await new EditorDriver(app).enterText('Customer', 'Canal Mills');
  await app.pressButton('Assign');
  await new OfficeDriver(app).selectOption('Assign to', field.displayName);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await app.pressButton('Assign job');
  await expect(page.getByRole('button', { name: /^Canal Mills.*Not received yet/ })).toBeVisible();

  const tablet = await openDevice();
  await tablet.signIn(field);
  await expect(
    tablet.page.getByRole('button', { name: /Canal Mills.*due tomorrow/ }),
  ).toBeVisible();
});

test('dispatch: reassigns the selected jobs', async ({ app, page, organisation }) => {
  const { office, field, secondField } = organisation.users;
  await createJobs(organisation, ['Mill', 'Hotel', 'School']);
  await app.signIn(office, 'dispatch');

  await page.getByRole('checkbox', { name: 'Select Mill' }).click();
  await page.getByRole('checkbox', { name: 'Select School' }).click();
  await app.pressButton('Reassign');
  await new OfficeDriver(app).selectOption('Assign to', secondField.displayName);
  await new OfficeDriver(app).confirmDialog('Reassign');

  await expect(page.getByText('2 jobs reassigned').first()).toBeVisible();
  expect((await getJobs(organisation)).map(job => job.assigneeId)).toEqual([
    secondField.id,
    field.id,
    secondField.id,
  ]);
});

test('dispatch: a recalled job becomes a draft of the office', async ({
  app,
  page,
  organisation,
}) => {
  await createJobs(organisation, ['Mill']);
  await app.signIn(organisation.users.office, 'dispatch');

  await app.pressButton('More actions for Mill');
  await app.pressButton('Recall');
  await new OfficeDriver(app)
    .getDialog(/^Recall/)
    .getByRole('button', { name: 'Recall' })
    .click();
  await expect(page.getByText('Fill in what you know')).toBeVisible();

  await app.open('inbox');
  await expect(page.getByRole('button', { name: /^Mill.*Draft/ })).toBeVisible();
});

test('dispatch: releases a possible duplicate to its route', async ({
  app,
  page,
  organisation,
}) => {
  const { office, field } = organisation.users;
  const template = await publishJobTemplate(organisation);
  const id = await submitValues(
    field,
    template,
    { customer: 'Mill' },
    await submitValues(field, template, { customer: 'Mill' }),
  );
  await app.signIn(office, 'dispatch');

  await app.pressButton('Review');
  await app.pressButton('More actions for Mill');
  await app.pressButton(/^Release/);
  await new OfficeDriver(app)
    .getDialog(/^Release/)
    .getByRole('button', { name: 'Release' })
    .click();

  await expect(page.getByText('Form released').first()).toBeVisible();
  expect((await office.api.get('/forms/{id}', { path: { id } })).status).toBe('distributed');
});

test('bulk dispatch: asks about ambiguous formats and sends the answers', async ({
  app,
  page,
  organisation,
}) => {
  const { field } = organisation.users;
  await openBulkDispatch(
    app,
    organisation,
    `\uFEFFJobs;;;;\r\n\r\nKUNDE;WORK ORDER;ENGINEER;DUE;PRICE\r\nCafé Müller;00123;${field.displayName};03.04.2027;1.250\r\n`,
  );

  await expect(page.getByRole('button', { name: 'Send jobs' })).toBeDisabled();
  await new OfficeDriver(app).selectOption('KUNDE fills', 'Customer');
  await page.getByRole('radio', { name: /Apr/ }).click();
  await page.getByRole('radio', { name: /^1250/ }).click();
  await sendJobs(app, '1 job');

  expect(await getJobs(organisation)).toMatchObject([
    {
      assigneeId: field.id,
      dueDate: '2027-04-03',
      values: { customer: 'Café Müller', work_order: '00123', price: '1250' },
    },
  ]);
});

test('bulk dispatch: a corrected workbook sends only the row that had a problem', async ({
  app,
  page,
  organisation,
}) => {
  const { email } = organisation.users.field;
  const createWorkbook = (price: string | number) =>
    createXlsx({
      Jobs: [
        ['Customer', 'Assign to', 'Price'],
        ['Mill', email, 38.5],
        ['Hotel', email, price],
      ],
    });
  await openBulkDispatch(app, organisation, await createWorkbook('ask Tom'));
  await expect(page.getByText('Price: “ask Tom” is not a number.')).toBeVisible();
  await sendJobs(app, '1 job');

  await app.open('dispatch/bulk');
  await new OfficeDriver(app).chooseFile('jobs.xlsx', await createWorkbook(62));
  await expect(page.getByText('Mill: Already sent from a spreadsheet.')).toBeVisible();
  await sendJobs(app, '1 job');

  expect((await getJobs(organisation)).map(job => job.values.price)).toEqual(['38.5', '62']);
});

test('bulk dispatch: confirming again after a lost response creates each job once', async ({
  app,
  page,
  organisation,
}) => {
  await openBulkDispatch(
    app,
    organisation,
    `Customer,Assign to\nMill,${organisation.users.field.email}`,
  );
  await page.route('**/dispatch/batches', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await app.pressButton('Send 1 job');
  await app.pressButton('Send');
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await app.pressButton('Send');

  await expect(page.getByText('1 job sent').first()).toBeVisible();
  expect(await getJobs(organisation)).toHaveLength(1);
});

test.describe('lookup list:', () => {
  const CUSTOMERS_CSV = 'Name;Call-out fee\nCafé Müller;38,50\nCanal Mills;62,00\n';

  async function importCustomers(app: AppDriver, organisation: Organisation) {
    await app.signIn(organisation.users.office, 'lookup-lists');
    await app.pressButton('Import a list');
    await new OfficeDriver(app).chooseFile('customers.csv', CUSTOMERS_CSV);
    await app.pressButton('Import 2 rows');
    await expect(app.page.getByText('Name, Call-out fee')).toBeVisible();

    const [list] = await organisation.users.office.api.get('/lookup-lists');
    const lookup = {
      listId: list.id,
      valueColumn: 'Name',
      fills: [{ column: 'Call-out fee', targetId: 'price' }],
    };
    await publishJobTemplate(organisation, [
      { id: 'customer', label: 'Customer', type: 'option', lookup },
      ...JOB_FIELDS.slice(1),
    ]);
  }

  async function chooseCustomer(device: AppDriver, query: string) {
    await new EditorDriver(device).getFieldButton('Customer').click();
    await device.page.getByRole('textbox', { name: 'Search the list' }).fill(query);
    await expect(device.page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
    await device.page.getByRole('dialog').getByRole('radio').click();
  }

  test('is searched offline after a restart and fills other fields', async ({
    app,
    openDevice,
    organisation,
  }) => {
    await importCustomers(app, organisation);
    const tablet = await openDevice();
    const editor = new EditorDriver(tablet);
    await tablet.signIn(organisation.users.field);
    await tablet.goOffline();
    await tablet.open('inbox');

    await editor.createForm('Repair');
    await chooseCustomer(tablet, 'muller');

    await expect(editor.getTextBox('Price')).toHaveValue('38.50');
  });

  test('a form keeps its copied values when the list changes', async ({
    app,
    page,
    openDevice,
    organisation,
  }) => {
    await importCustomers(app, organisation);
    const tablet = await openDevice();
    const editor = new EditorDriver(tablet);
    await tablet.signIn(organisation.users.field);
    await editor.createForm('Repair');
    await chooseCustomer(tablet, 'muller');
    await tablet.pressButton('Back');

    await app.pressButton('More actions for Customers');
    await app.pressButton('Update from a file');
    await new OfficeDriver(app).chooseFile('new.csv', CUSTOMERS_CSV.replace('38,50', '45,00'));
    await app.pressButton('Import 2 rows');
    await expect(page.getByRole('heading', { name: 'Lookup lists' })).toBeVisible();
    await Promise.all([
      tablet.page.waitForResponse('**/lookup-lists/*/content'),
      tablet.pressButton(/^Sync now/),
    ]);
    await tablet.waitForSync();

    await editor.openForm('Café Müller');
    await editor.getFieldButton('Customer').click();
    await expect(tablet.page.getByRole('radio', { name: 'Café Müller 45.00' })).toBeVisible();
    await tablet.pressButton('Close');
    await expect(editor.getTextBox('Price')).toHaveValue('38.50');
  });
});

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
    await expect(page.getByRole('row', { name: 'Total 0.3' })).toBeVisible();

    await app.pressButton('Export');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.pressButton(/^Export spreadsheet/),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /"Müller, ""Süd""",,0\.1\r\n.*Mill,,0\.2\r\n$/,
    );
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
