import type { Page } from '@playwright/test';
import { Client } from 'pg';
import { getDueDate } from '../../dev/demo/getDueDate';
import type { Backend } from '../../dev/stack/backend';
import { OfficeDriver } from '../support/OfficeDriver';
import { publishJobTemplate, submitValues } from '../support/officeFixtures';
import { expect, scene } from './scene';

const PRICE_LIST = `Price list 2027;;;
Part number;Description;Price;Pack size
00410;Expansion vessel, 12 l;64,90;1
00422;Flue elbow, 90°;18,40;1.000
00437;Fan assembly;on request;1
00451;Gas valve;112,00;1
`;

function scrollToEnd(page: Page, text: string): Promise<void> {
  return page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

/** The server dates a submission itself, so the demo's forms all fall on the day of the run. */
async function spreadSubmissionDates(backend: Backend, templateId: string): Promise<void> {
  const client = new Client(backend.environment.DATABASE_URL);
  await client.connect();
  try {
    await client.query(
      `update forms set submitted_at = submitted_at - right(work_order, 1)::int / 2 * interval '5 days'
       where template_id = $1`,
      [templateId],
    );
    await client.query(
      `update forms set "values" = "values" || jsonb_build_object('visit_date', submitted_at::date)
       where template_id = $1 and submitted_at is not null`,
      [templateId],
    );
  } finally {
    await client.end();
  }
}

scene('dispatch', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.office, 'dispatch');
  await expect(page.getByText('Harbour View Hotel')).toBeVisible();
  await capture('dispatch');

  await page.getByRole('checkbox', { name: 'Select Harbour View Hotel' }).click();
  await page.getByRole('checkbox', { name: 'Select Kirkstall Dental' }).click();
  await capture('dispatch-selection');
  await app.pressButton('Reassign');
  await app.pressButton(/^Assign to: /);
  await capture('dispatch-people');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await app.pressButton('Cancel');

  await page.getByRole('textbox', { name: /^Search/ }).fill('Lighthouse');
  await expect(page.getByText('No jobs match')).toBeVisible();
  await capture('dispatch-no-results');

  await app.pressButton('New job');
  await page.getByRole('radio', { name: 'Contract visit' }).click();
  await app.pressButton(/^Customer: /);
  await expect(page.getByRole('radio', { name: 'Brewery Wharf' })).toBeVisible();
  await capture('lookup-picker');
  await page.getByRole('radio', { name: 'Brewery Wharf' }).click();
  await capture('new-job');
  await app.pressButton('Assign');
  await capture('new-job-assign');
});

scene('dispatch states', async ({ app, page, organisation, capture }) => {
  await app.signIn(organisation.users.office, 'dispatch');
  await expect(page.getByText('Fill in what you know')).toBeVisible();
  await capture('dispatch-empty');

  const template = await publishJobTemplate(organisation);
  const values = { customer: 'Canal Mills', work_order: 'WO-2029' };
  await submitValues(
    organisation.users.field,
    template,
    values,
    await submitValues(organisation.users.field, template, values),
  );
  await app.pressButton('Refresh');
  await app.pressButton('Review');
  await expect(page.getByText('Canal Mills')).toBeVisible();
  await capture('dispatch-duplicates');

  await app.open('lookup-lists');
  await expect(page.getByText('No lookup lists yet')).toBeVisible();
  await capture('lookup-lists-empty');
  await app.open('reports');
  await expect(page.getByText('No saved reports')).toBeVisible();
  await capture('reports-empty');
});

scene('bulk dispatch', async ({ app, page, demo, capture }) => {
  const office = new OfficeDriver(app);
  const { field, secondField } = demo.users;
  await app.signIn(demo.users.office, 'dispatch/bulk');
  await expect(page.getByText('Choose a form and a spreadsheet')).toBeVisible();
  await capture('bulk-start');

  await office.selectOption('Form', 'Service report');
  await office.chooseFile('Week 12.csv', Buffer.from('Customer\nCafé', 'latin1'));
  await expect(page.getByText('cannot be read reliably')).toBeVisible();
  await capture('bulk-unreadable');

  await office.chooseFile(
    'Week 12.csv',
    [
      'Customer,Job no,Engineer,Visit date,Due,Region',
      `Armley Library,WO-2101,${field.displayName},03/04/2027,${getDueDate(1)},West`,
      `Roundhay Café,WO-2102,${secondField.email},05/04/2027,${getDueDate(2)},North`,
      `Harbour View Hotel,WO-2041,${field.displayName},05/04/2027,,East`,
      'Otley Road Surgery,WO-2104,Jo,06/04/2027,next week,North',
    ].join('\n'),
  );
  await expect(page.getByText('What does “03/04/2027”')).toBeVisible();
  await scrollToEnd(page, 'Match the columns');
  await capture('bulk-columns');
  await page
    .getByRole('radiogroup', { name: 'Format of Visit date' })
    .getByRole('radio')
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Send 2 jobs' })).toBeEnabled();
  await scrollToEnd(page, 'Check the jobs');
  await capture('bulk-review');
});

scene('lookup lists', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.office, 'lookup-lists');
  await expect(page.getByText('Description, Part number, Price')).toBeVisible();
  await capture('lookup-lists');

  await app.pressButton('More actions for Parts');
  await app.pressButton('Delete');
  await expect(page.getByText('It is used by')).toBeVisible();
  await capture('lookup-list-in-use');
  await app.pressButton('OK');

  await app.pressButton(/^Parts/);
  await expect(page.getByRole('table')).toBeVisible();
  await capture('lookup-list');

  await app.open('lookup-lists/import');
  await new OfficeDriver(app).chooseFile('spare-parts.csv', PRICE_LIST);
  await expect(page.getByText('What does “1.000”')).toBeVisible();
  await capture('lookup-import');
  await scrollToEnd(page, 'Pack size');
  await capture('lookup-import-problems');
});

scene('reports', async ({ app, page, backend, freshDemo, capture }) => {
  await spreadSubmissionDates(backend, freshDemo.templates.serviceReport.id);
  await app.signIn(freshDemo.users.admin, 'reports');
  await expect(
    page
      .getByRole('button', { name: /^More actions/ })
      .or(page.getByText('No saved reports'))
      .first(),
  ).toBeVisible();
  await capture('reports');

  await app.pressButton('New report');
  await page.getByRole('radio', { name: 'Service report' }).click();
  await expect(page.getByRole('table')).toBeVisible();
  await capture('report');

  await new OfficeDriver(app).selectOption('One line for each', 'Parts and labour');
  await expect(page.getByRole('columnheader', { name: 'Qty' })).toBeAttached();
  await scrollToEnd(page, 'Forms per day');
  await capture('report-table-rows');
});
