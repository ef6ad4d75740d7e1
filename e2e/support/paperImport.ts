import { createFillablePdf } from '../../server/test/support/paperForms';
import type { AppDriver } from './AppDriver';
import { BuilderDriver } from './BuilderDriver';
import { expect } from './fixtures';

/** Starts on New template, and ends with the import's summary or error. */
export async function choosePaperFile(
  app: AppDriver,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(/^From a paper form/),
  ]);
  const buffer = Buffer.from(bytes);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await expect(app.page.getByRole('dialog')).toBeVisible({ timeout: 90_000 });
}

export async function chooseWorkPermit(app: AppDriver): Promise<void> {
  await choosePaperFile(app, 'Work permit.pdf', await createFillablePdf());
}

/** Starts on the import's summary, and ends in the builder. */
export async function acceptPaperImport(app: AppDriver): Promise<BuilderDriver> {
  await app.pressButton('Use these pages');
  await app.pressButton('Create');
  await expect(app.page.getByRole('img', { name: 'Page 1' }).first()).toBeVisible();
  return new BuilderDriver(app);
}
