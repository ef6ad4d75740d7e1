import { expect, type Page } from '@playwright/test';
import { drawLogoPng } from '../../dev/demo/logo';
import type { AppDriver } from './AppDriver';

export async function chooseUserAction(
  app: AppDriver,
  displayName: string,
  action: string,
): Promise<void> {
  await app.pressButton(`More actions for ${displayName}`);
  await app.pressButton(action);
}

/** Opens a picker and chooses an option, searching for it if the list is long. */
export async function chooseOption(page: Page, fieldName: RegExp, label: string): Promise<void> {
  await page.getByRole('button', { name: fieldName }).click();
  const picker = page.getByRole('dialog', { name: fieldName });
  await expect(picker).toBeVisible();
  const searchField = picker.getByPlaceholder('Search');
  if (await searchField.isVisible()) {
    await searchField.fill(label);
  }
  await picker.getByRole('radio', { name: label }).click();
}

export async function chooseLogo(app: AppDriver): Promise<void> {
  const buffer = await drawLogoPng();
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(/^(Upload|Replace) logo/),
  ]);
  await fileChooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(app.page.getByRole('img', { name: 'Your logo' }).first()).toBeVisible();
}
