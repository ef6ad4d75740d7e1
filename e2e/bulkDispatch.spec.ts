import type { Organisation } from '../dev/demo/organisation';
import { createXlsx } from '../server/test/spreadsheets/createXlsx';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { OfficeDriver } from './support/OfficeDriver';
import { getJobs, publishJobTemplate } from './support/officeFixtures';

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
