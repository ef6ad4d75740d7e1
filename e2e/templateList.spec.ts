import { getSavedTemplate, test } from './support/builderFixtures';
import { publishPaperTemplate } from './support/editorFixtures';
import { expect } from './support/fixtures';

test('imports an exported template', async ({ app, page, builder, templateId: _ }) => {
  await app.pressButton('Back');
  await app.pressButton('More actions for Timesheet');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export to a file'),
  ]);
  await app.pressButton('New template');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton(/^Import a template file/),
  ]);

  await chooser.setFiles(await download.path());

  await expect(builder.getField('Total')).toBeVisible();
});

test('imports a paper template into another organisation with its page', async ({
  app,
  page,
  organisation,
  freshDemo,
  openDevice,
}) => {
  await publishPaperTemplate(organisation.users.admin.api);
  await app.signIn(organisation.users.admin, 'templates');
  await app.pressButton('More actions for Pressure test');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export to a file'),
  ]);
  const otherApp = await openDevice();
  await otherApp.signIn(freshDemo.users.admin, 'templates');
  await otherApp.pressButton('New template');
  const [chooser] = await Promise.all([
    otherApp.page.waitForEvent('filechooser'),
    otherApp.pressButton(/^Import a template file/),
  ]);

  const [pageImage] = await Promise.all([
    otherApp.page.waitForResponse(/\/documents\/.+\/pages\/0$/),
    chooser.setFiles(await download.path()),
  ]);

  expect(pageImage.status()).toBe(200);
  await expect(otherApp.page.getByRole('img', { name: 'Part 1' })).toBeVisible();
});

test('retires a template and publishes it again', async ({
  app,
  page,
  organisation,
  templateId,
}) => {
  await app.pressButton('Back');
  await app.pressButton('More actions for Timesheet');
  await app.pressButton('Retire');
  await app.pressButton('Retire template');
  await expect(page.getByRole('button', { name: /^Timesheet.*Retired/ })).toBeVisible();

  await app.pressButton('More actions for Timesheet');
  await app.pressButton('Publish again');
  await app.pressButton('Publish now');

  await expect
    .poll(() => getSavedTemplate(organisation, templateId))
    .toMatchObject({ status: 'published', latestVersion: 1 });
});
