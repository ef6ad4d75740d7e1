import { publishTemplate } from '../dev/demo/templates';
import { SAMPLE_POSITION } from '../dev/standIns/location';
import { EditorDriver } from './support/EditorDriver';
import { defineSections, submitAndLoadForm } from './support/editorFixtures';
import { expect, test as baseTest } from './support/fixtures';
import { VIEWPORTS } from './support/viewports';

const shortForm = {
  ...defineSections([
    { id: 'work', label: 'Work done', type: 'text' },
    { id: 'hours', label: 'Hours', type: 'number' },
    { id: 'customer', label: 'Customer', type: 'signature' },
  ]),
  signLockedFieldIds: ['work'],
};

/** Twenty sections of ten fields, of which only the last is required. */
const longForm = defineSections(
  ...Array.from({ length: 20 }, (_section, sectionIndex) =>
    Array.from({ length: 10 }, (_field, fieldIndex) => {
      const number = sectionIndex * 10 + fieldIndex + 1;
      const label = `Reading ${number}`;
      return { id: `reading${number}`, label, type: 'text' as const, required: number === 200 };
    }),
  ),
);

const test = baseTest.extend<{ editor: EditorDriver }>({
  editor: async ({ app, organisation }, provide) => {
    const { admin, field } = organisation.users;
    await publishTemplate(admin.api, { name: 'Short form', definition: shortForm });
    await publishTemplate(admin.api, { name: 'Long form', definition: longForm });
    await app.signIn(field);
    await provide(new EditorDriver(app));
  },
});

test('acceptance 4: tapping a sign-locked field shows it as read-only', async ({
  editor,
  page,
}) => {
  await editor.createForm('Short form');
  await editor.enterText('Work done', 'New pump');
  await editor.signField('Customer');

  await editor.getFieldButton('Work done').tap();

  await expect(page.getByText(/This answer is read-only/)).toBeVisible();
  await expect(editor.getTextBox('Work done')).toHaveCount(0);
});

test('acceptance 10: with location denied, an edit is audited without one and submits', async ({
  app,
  editor,
  organisation,
}) => {
  await app.setSwitches({ location: 'denied' });
  await editor.createForm('Short form');

  await editor.enterText('Work done', 'New pump');

  const form = await submitAndLoadForm(app, organisation.users.field.api);
  expect(form.auditEntries).toMatchObject([{ newValue: 'New pump', lat: null, lon: null }]);
});

test('an offline edit records its coordinates', async ({ app, editor, page, organisation }) => {
  await app.goOffline();
  await editor.createForm('Short form');

  await editor.enterText('Work done', 'New pump');
  await app.pressButton('Form history');
  await expect(page.getByText(/53\.79648, -1\.54785/)).toBeVisible();
  await app.pressButton('Back');
  await app.goOnline();

  const form = await submitAndLoadForm(app, organisation.users.field.api);
  expect(form.auditEntries).toMatchObject([{ newValue: 'New pump', ...SAMPLE_POSITION }]);
});

test('Enter moves to the next field', async ({ editor }) => {
  await editor.createForm('Short form');

  await editor.getTextBox('Work done').press('Enter');

  await expect(editor.getTextBox('Hours')).toBeFocused();
});

const LONG_ANSWER = 'Replaced the pressure relief valve and flushed the system. '.repeat(5).trim();

test('a long answer wraps once it is left, without moving the next field', async ({ editor }) => {
  await editor.createForm('Short form');
  await editor.getTextBox('Work done').fill(LONG_ANSWER);
  const nextFieldTop = (await editor.getTextBox('Hours').boundingBox())?.y;

  await editor.getTextBox('Work done').press('Tab');

  await expect(editor.getTextBox('Hours')).toBeFocused();
  expect((await editor.getTextBox('Hours').boundingBox())?.y).toBe(nextFieldTop);
  const hiddenSize = await editor
    .getTextBox('Work done')
    .evaluate(box => [box.scrollWidth - box.clientWidth, box.scrollHeight - box.clientHeight]);
  expect(hiddenSize).toEqual([0, 0]);
});

test('Enter in a wrapped answer moves on and adds no line', async ({ editor }) => {
  await editor.createForm('Short form');
  await editor.getTextBox('Work done').fill(LONG_ANSWER);
  await editor.getTextBox('Hours').focus();

  await editor.getTextBox('Work done').press('Enter');

  await expect(editor.getTextBox('Hours')).toBeFocused();
  await expect(editor.getTextBox('Work done')).toHaveValue(LONG_ANSWER);
});

test('Submit jumps to a missing field at the end of a long form', async ({ app, editor }) => {
  await editor.createForm('Long form');

  await app.pressButton('Submit');

  await expect(editor.getTextBox('Reading 200')).toBeFocused();
  await expect(editor.getTextBox('Reading 200')).toBeInViewport();
});

test('the section index jumps to a distant section', async ({ editor, page }) => {
  await editor.createForm('Long form');

  await page.getByRole('link', { name: 'Part 12 section' }).tap();

  await expect(editor.getTextBox('Reading 111')).toBeInViewport();
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('the focused field stays visible when a keyboard shrinks the window', async ({
    editor,
    page,
  }) => {
    await editor.createForm('Long form');
    await editor.getTextBox('Reading 10').tap();

    await page.setViewportSize({ ...VIEWPORTS.phone, height: 480 });

    await expect(editor.getTextBox('Reading 10')).toBeInViewport({ ratio: 1 });
  });
});
