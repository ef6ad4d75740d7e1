import type { Field, TemplateDefinition } from '@triplicate/form-engine';
import { publishTemplate } from '../dev/demo/templates';
import { BuilderDriver, getBox } from './support/BuilderDriver';
import { publishPaperTemplate } from './support/editorFixtures';
import { expect, test as baseTest } from './support/fixtures';

function createField(id: string, label: string, x: number, y: number): Field {
  return { id, label, type: 'number', layout: { x, y, w: 6, h: 1 } };
}

const definition: TemplateDefinition = {
  signLockedFieldIds: [],
  sections: [
    {
      id: 'work',
      title: 'Work',
      fields: [
        createField('hours', 'Hours', 0, 0),
        createField('rate', 'Rate', 6, 0),
        { ...createField('total', 'Total', 0, 1), type: 'calculated', formula: 'hours * rate' },
      ],
    },
    { id: 'travel', title: 'Travel', fields: [createField('miles', 'Miles', 0, 0)] },
  ],
};

const test = baseTest.extend<{ builder: BuilderDriver; templateId: string }>({
  builder: ({ app }, provide) => provide(new BuilderDriver(app)),
  templateId: async ({ app, builder, organisation: { users } }, provide) => {
    const { id } = await publishTemplate(users.admin.api, { name: 'Timesheet', definition });
    await app.signIn(users.admin, `templates/${id}`);
    await expect(builder.getField('Hours')).toBeVisible();
    await provide(id);
  },
});

async function getSavedTemplate({ users }, id: string) {
  return users.admin.api.get('/templates/{id}', { path: { id } });
}

/** Each section as its fields in reading order, written `id:width`. */
async function getSavedLayout(organisation, id: string): Promise<string[]> {
  const template = await getSavedTemplate(organisation, id);
  return template.definition.sections.map(section =>
    section.fields.map(field => `${field.id}:${field.layout.w}`).join(' '),
  );
}

test('builds a template with a formula and a conditional section', async ({
  app,
  page,
  builder,
  organisation,
}) => {
  await app.signIn(organisation.users.admin, 'templates');
  await builder.createTemplate('Repair');
  await builder.addField('Number', 'Qty');
  await builder.addField('Number', 'Price');
  await builder.addField('Calculated', 'Amount');
  await builder.enterSetting('Formula', 'IF(qty > 10, qty * price * 0.9, qty * price)');
  await expect(page.getByText('Qty 12 and Price 5 give 54.00')).toBeVisible();
  await builder.addField('Option list', 'Damage');
  await builder.addSection('Damage details');
  await builder.addRule('Damage');
  await builder.addField('Text', 'Cause');

  await app.pressButton('Try it');
  await page.getByRole('textbox', { name: 'Qty' }).fill('20');
  await page.getByRole('textbox', { name: 'Price' }).fill('2');
  await expect(page.getByText('36.00')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Cause' })).toBeHidden();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expect(page.getByRole('textbox', { name: 'Cause' })).toBeVisible();
  await app.pressButton('Back');
  await builder.publishTemplate();

  await expect(page.getByText(/^Version 1 · 5 fields/)).toBeVisible();
});

test('inserts a field at the caret of a formula', async ({ app, builder, templateId: _ }) => {
  await builder.getField('Total').click();
  await builder.enterSetting('Formula', '');
  await app.pressButton('ROUND');
  await app.pressButton('Field');
  await builder.chooseInDialog('Miles');

  await expect(builder.inspector.getByRole('textbox', { name: 'Formula' })).toHaveValue(
    'ROUND(miles, 2)',
  );
});

test('drags a field into a row of another section', async ({
  builder,
  organisation,
  templateId,
}) => {
  await builder.dragTo(builder.getField('Rate'), builder.getField('Miles'), [0.1, 0.5]);

  await expect
    .poll(() => getSavedLayout(organisation, templateId))
    .toEqual(['hours:12 total:6', 'rate:6 miles:6']);
});

test('drags a new field from the palette', async ({ page, builder, organisation, templateId }) => {
  const tile = page.getByRole('button', { name: 'Add Date' });

  await builder.dragTo(tile, builder.getField('Hours'), [0.9, 0.5]);

  await expect
    .poll(() => getSavedLayout(organisation, templateId))
    .toEqual(['hours:4 date:4 rate:4 total:6', 'miles:6']);
});

test('drags a section above another', async ({ builder, templateId: _ }) => {
  await builder.dragTo(builder.getSection(2), builder.getSection(1), [0.5, 0.2]);

  await expect(builder.getSection(1)).toHaveAccessibleName('1 Travel');
});

test('resizes a field by its edge', async ({ page, builder, organisation, templateId }) => {
  await builder.getField('Hours').click();

  await builder.dragTo(page.getByTestId('resize-right'), builder.getField('Rate'), [0.45, 0.5]);

  await expect
    .poll(() => getSavedLayout(organisation, templateId))
    .toEqual(['hours:9 rate:3 total:6', 'miles:6']);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('drags the selected field with a finger', async ({
    page,
    builder,
    organisation,
    templateId,
  }) => {
    await builder.getField('Miles').tap();
    const [source, target] = await Promise.all(
      ['Miles', 'Total'].map(label => getBox(builder.getField(label))),
    );
    const session = await page.context().newCDPSession(page);
    const x = source.x + source.width * 0.7;
    const [startY, endY] = [source, target].map(box => box.y + box.height / 2);

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y: startY }],
    });
    for (const fraction of [0.25, 0.5, 0.75, 1]) {
      const touchPoints = [{ x, y: startY + (endY - startY) * fraction }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect
      .poll(() => getSavedLayout(organisation, templateId))
      .toEqual(['hours:6 rate:6 total:6 miles:6', '']);
  });
});

test('names what uses a field before deleting it, and undoes the deletion', async ({
  app,
  page,
  builder,
  templateId: _,
}) => {
  await builder.getField('Rate').click();
  await app.pressButton('Delete Rate');
  await expect(page.getByText('The formula of “Total”')).toBeVisible();
  await app.pressButton('Delete');
  await expect(builder.getField('Total')).toHaveAccessibleName(/Has a problem/);

  await app.pressButton('Undo');

  await expect(builder.getField('Rate')).toBeVisible();
  await expect(builder.getField('Total')).toHaveAccessibleName('Total Calculated');
});

test('lists a circular reference on publishing and jumps to it', async ({
  app,
  page,
  builder,
  templateId: _,
}) => {
  await builder.addField('Calculated', 'Tax');
  await builder.enterSetting('Formula', 'total * 0.2');
  await builder.getField('Total').click();
  await builder.enterSetting('Formula', 'hours + tax');
  await builder.getField('Miles').click();

  await app.pressButton('Publish');
  await page
    .getByRole('dialog')
    .getByText('Circular reference: “Total” depends on “Tax”, which depends on “Total”.')
    .click();

  await expect(builder.inspector.getByRole('textbox', { name: 'Formula' })).toHaveValue(
    'hours + tax',
  );
});

test('does not overwrite an edit made elsewhere', async ({
  app,
  page,
  builder,
  organisation,
  templateId,
}) => {
  const { revision } = await getSavedTemplate(organisation, templateId);
  await organisation.users.admin.api.put('/templates/{id}', {
    path: { id: templateId },
    body: { name: 'Weekly timesheet', definition, revision },
  });

  await builder.addField('Text', 'Notes');
  await expect(page.getByText(/changed this template/)).toBeVisible();
  await app.pressButton('Choose a version');
  await app.pressButton(/^Load their version/);

  await expect(page.getByRole('heading', { name: 'Weekly timesheet' })).toBeVisible();
  await expect(builder.getField('Notes')).toBeHidden();
});

test('saves a pending edit on leaving the builder', async ({
  app,
  page,
  builder,
  templateId: _,
}) => {
  await builder.addField('Text', 'Notes');

  await app.pressButton('Back');

  await expect(page.getByText('Unpublished changes')).toBeVisible();
});

test('saves an edit that was made offline before a restart', async ({
  app,
  builder,
  templateId: _,
}) => {
  await app.goOffline();
  await builder.addField('Text', 'Notes');
  await expect(app.page.getByText('Your changes are kept on this device')).toBeVisible();

  await app.page.reload();
  await app.goOnline();

  await expect(builder.getField('Notes')).toBeVisible();
  await builder.waitForSave();
});

test('deleting a draft also deletes its edits on the device', async ({
  app,
  page,
  builder,
  organisation: { users },
}) => {
  const body = { name: 'Mileage', description: '', definition };
  const { id } = await users.admin.api.post('/templates', { body });
  await app.signIn(users.admin, `templates/${id}`);
  await expect(builder.getField('Hours')).toBeVisible();
  await app.goOffline();
  await builder.addField('Text', 'Notes');
  await app.pressButton('Back');
  await expect(page.getByRole('heading', { name: 'Templates' })).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('Open to save your changes')).toBeVisible();

  await app.pressButton('More actions for Mileage');
  await app.pressButton('Delete');
  await app.pressButton('Delete template');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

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
