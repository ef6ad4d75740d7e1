import { writeFile } from 'node:fs/promises';
import type { TemplateDefinition } from '@triplicate/form-engine';
import type { Organisation, TestUser } from '../dev/demo/organisation';
import { publishTemplate } from '../dev/demo/templates';
import {
  damageCheckDefinition,
  orderDefinition,
  siteVisitDefinition,
} from './support/acceptanceTemplates';
import type { AppDriver } from './support/AppDriver';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { readPdfText } from './support/readPdfText';

async function openNewForm(
  app: AppDriver,
  { users }: Organisation,
  definition: TemplateDefinition,
) {
  await publishTemplate(users.admin.api, { name: 'Job sheet', definition });
  await app.signIn(users.field);
  const editor = new EditorDriver(app);
  await editor.createForm('Job sheet');
  return editor;
}

async function getServerForms({ api }: TestUser) {
  const { open, submitted } = await api.get('/sync/forms');
  return Promise.all(
    [...open, ...submitted].map(({ id }) => api.get('/forms/{id}', { path: { id } })),
  );
}

test('acceptance 2: Submit with a required field empty lists it and keeps the draft', async ({
  app,
  page,
  organisation,
}) => {
  const editor = await openNewForm(app, organisation, siteVisitDefinition);
  await editor.enterText('Notes', 'Gate code 4471');

  await app.pressButton('Submit');

  await expect(
    page.getByRole('alert').filter({ hasText: '1 required field is empty' }).first(),
  ).toContainText('Customer');
  await app.pressButton('Back');
  await app.syncNow();
  await expect
    .poll(() => getServerForms(organisation.users.field))
    .toMatchObject([{ status: 'draft' }]);
});

test('acceptance 3: a form submitted offline is pending, then moves to the archive', async ({
  app,
  page,
  organisation,
}) => {
  const editor = await openNewForm(app, organisation, siteVisitDefinition);
  await app.goOffline();
  await editor.enterText('Customer', 'Oakwood School');
  await app.pressButton('Submit');
  const formCard = page.getByRole('button', { name: /Oakwood School/ });
  await expect(formCard).toContainText('Pending sync');

  await app.goOnline();
  await app.syncNow();

  await expect(page.getByText('No forms to process')).toBeVisible();
  await app.pressButton('Submitted');
  await expect(formCard).toBeVisible();
});

test('acceptance 5: a conditional section follows its answer and is cleared on submit', async ({
  app,
  organisation,
}) => {
  const editor = await openNewForm(app, organisation, damageCheckDefinition);
  const causeInput = editor.getTextBox('Cause');
  await expect(causeInput).toBeHidden();

  await editor.chooseButtonOption('Damage found?', 'Yes');
  await causeInput.fill('Frost');
  await editor.chooseButtonOption('Damage found?', 'No');
  await expect(causeInput).toBeHidden();
  await app.pressButton('Submit');

  await expect
    .poll(async () =>
      (await getServerForms(organisation.users.field)).map(({ status, values }) => ({
        status,
        values,
      })),
    )
    .toEqual([{ status: 'distributed', values: { damage: 'no' } }]);
});

test('acceptance 6: a quantity of 12 at 5.00 with the discount formula shows 54.00', async ({
  app,
  page,
  organisation,
}) => {
  const editor = await openNewForm(app, organisation, orderDefinition);

  await editor.enterText('Quantity', '12');
  await editor.enterText('Price', '5.00');

  await expect(page.getByText('54.00', { exact: true })).toBeVisible();
});

test('a service report signed offline arrives by email as a PDF', async ({
  app,
  page,
  freshDemo,
  mailbox,
}, testInfo) => {
  const customerEmail = `caretaker@${freshDemo.emailDomain}`;
  await app.signIn(freshDemo.users.field);
  await app.goOffline();
  const editor = new EditorDriver(app);
  await editor.createForm('Service report');
  await editor.enterText('Customer', 'Hyde Park Cinema');
  await editor.enterText('Email', customerEmail);
  await editor.chooseButtonOption('Damage found?', 'No');
  await app.pressButton('Take photo');
  await app.pressButton('Save photo');
  await editor.addRow('Parts and labour', 1, {
    Description: 'Flue inspection',
    Qty: '1.5',
    'Unit price': '58',
  });
  await editor.signField('Customer signature');
  await app.pressButton('Submit');
  const formCard = page.getByRole('button', { name: /Hyde Park Cinema/ });
  await expect(formCard).toContainText('Pending sync');
  await page.reload();
  await expect(formCard).toContainText('Pending sync');

  await app.goOnline();

  await expect(formCard).toBeHidden();
  const findReport = async () =>
    (await mailbox.getMessages(customerEmail))
      .flatMap(({ attachments }) => attachments)
      .find(({ fileName }) => /^Service report - Hyde Park Cinema.*\.pdf$/.test(fileName));
  await expect.poll(findReport, { timeout: 90_000 }).toBeDefined();
  const pdf = Buffer.from((await findReport()).base64, 'base64');
  await writeFile(testInfo.outputPath('service-report.pdf'), pdf);
  expect(await readPdfText(pdf)).toMatch(/Hyde Park Cinema.*Flue inspection.*£87\.00/s);
});
