import { expect, type Locator, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Uses the Form editor at any screen size. Each `label` is a field's label in the template. */
export class EditorDriver {
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
  }

  /** Taps on a touch screen, and clicks otherwise. */
  async pressControl(control: Locator): Promise<void> {
    const hasTouch = await this.page.evaluate(() => navigator.maxTouchPoints > 0);
    await (hasTouch ? control.tap() : control.click());
  }

  /** Starts in the Inbox. */
  async createForm(templateName: string): Promise<void> {
    await this.page.getByRole('button', { name: 'New form' }).first().click();
    await this.openForm(templateName);
  }

  /** Presses the card whose name contains `title`, and waits for the editor. */
  async openForm(title: string): Promise<void> {
    await this.page.getByRole('button', { name: title }).first().click();
    await expect(this.page.getByRole('button', { name: 'Form history' })).toBeVisible();
  }

  /** A table cell's label is `<column>, row <number>`. */
  getTextBox(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** The box of a date, picker, timestamp, location, signature or locked field. */
  getFieldButton(label: string): Locator {
    return this.page.getByRole('button', { name: `${label}: ` });
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.getTextBox(label).fill(text);
  }

  async chooseButtonOption(label: string, option: string): Promise<void> {
    const group = this.page.getByRole('radiogroup', { name: label, exact: true });
    await this.pressControl(group.getByRole('radio', { name: option, exact: true }));
  }

  /** `cells` maps column labels to the text to type. */
  async addRow(label: string, rowNumber: number, cells: Record<string, string>): Promise<void> {
    await this.app.pressButton(`Add row to ${label}`);
    for (const [column, text] of Object.entries(cells)) {
      await this.enterText(`${column}, row ${rowNumber}`, text);
    }
  }

  async signField(label: string): Promise<void> {
    await this.pressControl(this.getFieldButton(label));
    await this.app.drawSignature(this.page.getByRole('img', { name: 'Signature pad' }));
    await this.app.pressButton('Save signature');
    await expect(this.page.getByRole('img', { name: `${label}, signed` })).toBeVisible();
  }

  async sendToCoworker(displayName: string, note = ''): Promise<void> {
    await this.app.pressButton('Send to co-worker');
    await this.page.getByRole('button', { name: displayName }).click();
    await this.enterText('Note (optional)', note);
    await this.app.pressButton('Send form');
  }
}
