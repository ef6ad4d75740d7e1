import type { Locator, Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Uses the pickers of Dispatch, imports and Reports. */
export class OfficeDriver {
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
  }

  async chooseFile(name: string, content: string | Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.app.pressButton(/^Choose (another )?file$/);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** Opens the picker with this label and selects the option whose name contains `option`. */
  async selectOption(label: string, option: string): Promise<void> {
    await this.page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
    await this.getDialog(label).getByRole('radio', { name: option }).first().click();
  }

  getDialog(title: string | RegExp): Locator {
    return this.page.getByRole('dialog', { name: title });
  }

  async confirmDialog(buttonName: string): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }
}
