import { BuilderDriver } from '../support/BuilderDriver';
import { expect, scene } from './scene';

scene('template list', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.admin, 'templates');
  await expect(page.getByText('Service report', { exact: true })).toBeVisible();
  await capture('list');
  await app.pressButton('More actions for Service report');
  await capture('list-actions');
  await app.pressButton('Close');
  await page.getByRole('textbox', { name: 'Search templates' }).fill('zebra');
  await capture('list-no-results');
  await app.pressButton('New template');
  await expect(page.getByText('Vehicle check').last()).toBeVisible();
  await capture('new-template');
});

scene('blank template', async ({ app, page, organisation, capture }) => {
  const builder = new BuilderDriver(app);
  await app.signIn(organisation.users.admin, 'templates');
  await expect(page.getByText('No templates yet')).toBeVisible();
  await capture('list-empty');
  await builder.createTemplate('Site visit');
  await capture('builder-blank');
  const addButton = page.getByRole('button', { name: 'Add a field' });
  if (await addButton.isVisible()) {
    await addButton.click();
    await capture('builder-palette');
  }
  await builder.addField('Calculated', 'Total');
  await builder.enterSetting('Formula', 'total * rate');
  await capture('builder-formula-error');
  if (await page.getByRole('button', { name: 'Done' }).isVisible()) {
    await app.pressButton('Done');
  }
  await app.pressButton('Publish');
  await capture('builder-problems');
  await app.pressButton('Close');
  await app.goOffline();
  await app.pressButton('Add a section');
  await expect(page.getByText('Not saved.')).toBeVisible();
  await capture('builder-offline');
});

scene('template builder', async ({ app, demo, capture }) => {
  const builder = new BuilderDriver(app);
  await app.signIn(demo.users.admin, `templates/${demo.templates.serviceReport.id}`);
  await expect(builder.getField('Customer').first()).toBeVisible();
  await capture('builder');
  await app.pressButton('Try it');
  await capture('builder-trial');
  await app.pressButton('Back');
  await builder.getField('Damage found\\?').click();
  await capture('builder-options');
  await builder.getSection(3).click();
  await capture('builder-section-condition');
  await builder.getField('Total before tax').click();
  await capture('builder-formula');
  await builder.getField('Parts and labour').click();
  await capture('builder-table');
  await builder.inspector.getByRole('button', { name: /^Amount/ }).click();
  await capture('builder-column');
  await builder.getField('Phone').click();
  await app.pressButton('Position and size');
  await capture('builder-position');
  await builder.startDrag(
    builder.getField('Phone'),
    builder.getField('Customer').first(),
    [0.8, 0.5],
  );
  await capture('builder-drag');
});

scene('lookup and follow-up settings', async ({ app, page, demo, capture }) => {
  const builder = new BuilderDriver(app);
  await app.signIn(demo.users.admin, `templates/${demo.templates.contractVisit.id}`);
  await builder.getField('Customer').first().click();
  await expect(page.getByRole('button', { name: /^Column to show/ })).toBeVisible();
  await capture('builder-lookup');
  await app.pressButton('Form settings');
  await app.pressButton(/^Follow-up form/);
  await page.getByRole('button', { name: 'Copy a field' }).scrollIntoViewIfNeeded();
  await capture('builder-follow-up');
});
