import { getBox } from './support/BuilderDriver';
import { getSavedLayout, test } from './support/builderFixtures';
import { expect } from './support/fixtures';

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
