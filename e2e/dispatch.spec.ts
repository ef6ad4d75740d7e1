import { randomUUID } from 'node:crypto';
import type { Organisation } from '../dev/demo/organisation';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { OfficeDriver } from './support/OfficeDriver';
import { getJobs, publishJobTemplate, submitValues } from './support/officeFixtures';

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
