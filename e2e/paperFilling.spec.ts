import type { Page } from '@playwright/test';
import { EditorDriver } from './support/EditorDriver';
import { publishPaperTemplate, submitAndLoadForm } from './support/editorFixtures';
import { expect, test as baseTest } from './support/fixtures';
import { VIEWPORTS } from './support/viewports';

const test = baseTest.extend<{ editor: EditorDriver }>({
  editor: async ({ app, organisation }, provide) => {
    await publishPaperTemplate(organisation.users.admin.api);
    await app.signIn(organisation.users.field);
    await app.goOffline();
    const editor = new EditorDriver(app);
    await editor.createForm('Pressure test');
    await provide(editor);
  },
});

/** Moves two fingers from 100 to 200 points apart, around the given point. */
async function pinchOut(page: Page, x: number, y: number): Promise<void> {
  const client = await page.context().newCDPSession(page);
  for (let radius = 50; radius <= 100; radius += 5) {
    await client.send('Input.dispatchTouchEvent', {
      type: radius === 50 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - radius, y },
        { id: 1, x: x + radius, y },
      ],
    });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('paper form: every kind of box is filled on the page, offline', async ({
  app,
  editor,
  page,
  organisation,
}) => {
  await expect(page.getByRole('img', { name: /as printed/ }).first()).toBeVisible();

  await editor.enterText('Site', 'Mill Lane');
  await editor.enterText('Pressure', '2,5');
  await editor.getFieldButton('Tested on').tap();
  await app.pickDate('2027-03-01');
  await page.getByRole('checkbox', { name: 'Sealed' }).tap();
  await page.getByRole('radio', { name: 'Result: Fail' }).tap();
  await editor.signField('Tester');
  await app.goOnline();

  expect((await submitAndLoadForm(app, organisation.users.field.api)).values).toMatchObject({
    site: 'Mill Lane',
    pressure: '2.5',
    tested_on: '2027-03-01',
    sealed: true,
    result: 'fail',
  });
});

test('paper form: the zoom button enlarges the boxes', async ({ app, editor }) => {
  const getWidth = async () => (await editor.getTextBox('Site').boundingBox())?.width ?? 0;
  const initialWidth = await getWidth();

  await app.pressButton('Zoom in');

  await expect.poll(async () => (await getWidth()) / initialWidth).toBeCloseTo(1.5, 1);
});

test('paper form: a pinch zooms and keeps the box between the fingers in view', async ({
  editor,
  page,
}) => {
  const checkbox = page.getByRole('checkbox', { name: 'Sealed' });
  await editor.getTextBox('Site').waitFor();
  const { x, y } = await checkbox.evaluate(element => element.getBoundingClientRect().toJSON());

  await pinchOut(page, x, y);

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await expect
    .poll(async () => Math.abs(((await checkbox.boundingBox())?.y ?? 0) - y))
    .toBeLessThan(40);
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('paper form: starts as a list whose answers appear on the page', async ({
    editor,
    page,
  }) => {
    await expect(page.getByRole('radio', { name: 'List' })).toBeChecked();
    await editor.chooseButtonOption('Result', 'Pass');

    await page.getByRole('radio', { name: 'Page' }).tap();

    await expect(page.getByRole('radio', { name: 'Result: Pass' })).toBeChecked();
  });
});
