import type { Page } from '@playwright/test';
import { EditorDriver } from '../support/EditorDriver';
import { VIEWPORTS } from '../support/viewports';
import { expect, scene as baseScene } from './scene';

const FONT_SCALE = 2;

/**
 * Scales the text that is in the page now, because the browser has no system font scale. Icons and
 * decorative text keep their size, as on a device. `allowFontScaling` and `maxFontSizeMultiplier`
 * are not in the DOM, so fixed bars and the product name come out larger than on a device.
 */
function scaleFonts(page: Page): Promise<void> {
  return page.evaluate(fontScale => {
    const selector = ':is([dir="auto"], [dir="auto"] span):not([data-scaled])';
    const measurements = [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(element => !element.closest('[data-scaled]'))
      // An invisible copy of an answer sizes its text box, so it is scaled with it.
      .filter(
        element =>
          !element.closest('[aria-hidden="true"]') || getComputedStyle(element).opacity === '0',
      )
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
      }
    }
  }, FONT_SCALE);
}

const scene = baseScene.extend({
  capture: ({ page, capture }, provide) =>
    provide(async name => {
      await scaleFonts(page);
      await capture(name);
    }),
});

scene.skip(
  ({ viewport }) => viewport?.width !== VIEWPORTS.phone.width,
  'Wider layouts depend on fontScale, which is always 1 in the browser',
);

scene('field worker', async ({ app, page, demo, capture }) => {
  const editor = new EditorDriver(app);
  await app.open();
  await expect(page.getByLabel('Email')).toBeVisible();
  await capture('sign-in');
  await app.signIn(demo.users.field);
  await capture('inbox');
  await app.pressButton('Open menu');
  await expect(page.getByText('Field worker')).toBeInViewport({ ratio: 1 });
  await capture('menu');
  await app.open();
  await editor.openForm('Alder Court Flats');
  await capture('editor');
  await page.getByText('Work carried out').scrollIntoViewIfNeeded();
  await capture('editor-table');
  await app.pressButton('Form history');
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await capture('history');
  await app.open('submitted');
  await app.pressButton(/Oakwood School/);
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByText('Sent', { exact: true }).first()).toBeVisible();
  await capture('documents');
  await app.open('settings');
  await expect(page.getByText('Last sync', { exact: true })).toBeVisible();
  await capture('settings');
});

scene('manager', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.manager, 'approvals');
  const approvalCard = page.getByRole('button', { name: 'Meanwood Care Home' });
  await expect(approvalCard).toBeVisible();
  await capture('approvals');
  await approvalCard.click();
  await expect(page.getByRole('img', { name: /Page 1/ }).first()).toBeVisible();
  await capture('approval');
  await app.pressButton('Reject');
  await capture('reject');
});

scene('administrator', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.admin);
  for (const [name, path, expectedText] of [
    ['dispatch', 'dispatch', 'Harbour View Hotel'],
    ['users', 'users', 'Jo Whitaker'],
    ['templates', 'templates', 'Delivery note'],
    ['workflows', 'workflows', 'Every delivery'],
    ['workflow', `workflows/${demo.templates.serviceReport.id}`, 'Large or damaged'],
    ['delivery', 'delivery', 'Fleet and safety'],
  ]) {
    await app.open(path);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await capture(name);
  }
});
