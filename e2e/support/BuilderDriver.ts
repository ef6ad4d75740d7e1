import { expect, type Locator, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** A position within an element, as fractions of its width and height. */
type Fractions = [x: number, y: number];

const DRAG_STEP_COUNT = 8;

export async function getBox(locator: Locator): Promise<DOMRect> {
  return locator.evaluate(element => element.getBoundingClientRect().toJSON());
}

/** Uses the Templates list and the template builder at tablet or desktop size. */
export class BuilderDriver {
  readonly page: Page;
  readonly sheet: Locator;
  readonly inspector: Locator;

  constructor(readonly app: AppDriver) {
    this.page = app.page;
    this.sheet = app.page.getByRole('region', { name: 'Sheet' });
    this.inspector = app.page.getByRole('region', { name: 'Settings' });
  }

  /** Starts from the Templates list. `source` is a starter's name. */
  async createTemplate(name: string, source = 'Blank form'): Promise<void> {
    await this.app.pressButton('New template');
    await this.app.pressButton(new RegExp(`^${source}`));
    await this.page.getByRole('textbox', { name: 'Template name' }).fill(name);
    await this.app.pressButton('Create');
    await expect(this.getSection(1)).toBeVisible();
  }

  getField(label: string): Locator {
    return this.sheet.getByRole('button', { name: new RegExp(`^${label}[ ,]`) });
  }

  getSection(number: number): Locator {
    return this.sheet.getByRole('button', { name: new RegExp(`^${number} `) });
  }

  async enterSetting(label: string, text: string): Promise<void> {
    await this.inspector.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async toggleSetting(label: string): Promise<void> {
    await this.inspector.getByRole('switch', { name: label, exact: true }).click();
  }

  /** Opens the picker called `label` and chooses the option whose name starts with `option`. */
  async chooseSetting(label: string, option: string): Promise<void> {
    await this.app.pressButton(new RegExp(`^${label}: `));
    await this.chooseInDialog(option);
  }

  async chooseInDialog(option: string): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('radio', { name: new RegExp(`^${option}`) })
      .click();
  }

  /** `type` is the palette's name, such as "Option list". The new field stays selected. */
  async addField(type: string, label: string): Promise<void> {
    await this.app.pressButton(`Add ${type}`);
    await this.enterSetting('Label', label);
  }

  async addSection(title: string): Promise<void> {
    await this.app.pressButton('Add Section');
    await this.enterSetting('Title', title);
  }

  /** Adds a rule on the field `label` to the open condition editor. */
  async addRule(label: string): Promise<void> {
    await this.app.pressButton('Add a rule');
    await this.chooseInDialog(label);
  }

  async startDrag(source: Locator, target: Locator, [x, y]: Fractions): Promise<void> {
    await source.hover();
    await this.page.mouse.down();
    const box = await getBox(target);
    await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
      steps: DRAG_STEP_COUNT,
    });
  }

  async dragTo(source: Locator, target: Locator, position: Fractions): Promise<void> {
    await this.startDrag(source, target, position);
    await this.page.mouse.up();
  }

  async waitForSave(): Promise<void> {
    await expect(this.page.getByText(/^Saved · /)).toBeVisible();
  }

  /** Publishes and waits for the Templates list. */
  async publishTemplate(): Promise<void> {
    await this.app.pressButton('Publish');
    await this.app.pressButton('Publish now');
    await expect(this.page.getByRole('heading', { name: 'Templates' })).toBeVisible();
  }
}
