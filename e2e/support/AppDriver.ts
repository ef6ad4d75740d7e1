import { expect, type Locator, type Page } from '@playwright/test';
import type {} from '../../dev/preview/previewSwitches';
import { createSampleStrokes } from '../../dev/standIns/sampleStrokes';
import type { Switches } from '../../dev/standIns/switches';

/** Chromium logs every refused request, which the app handles. */
const REFUSED_REQUEST_PATTERN = /^Failed to load resource/;

/** Uses the app in one browser profile, which stands for one device. */
export class AppDriver {
  /** Console errors and uncaught exceptions. Any that remain at the end fail the test. */
  readonly browserErrors: string[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.browserErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !REFUSED_REQUEST_PATTERN.test(message.text())) {
        this.browserErrors.push(message.text());
      }
    });
  }

  static async attachTo(page: Page): Promise<AppDriver> {
    await page.addInitScript(() =>
      addEventListener('DOMContentLoaded', () => document.getElementById('switch-panel')?.remove()),
    );
    return new AppDriver(page);
  }

  /** Loads an address below /app/, such as `templates`. */
  async open(path = ''): Promise<void> {
    await this.page.goto(`/app/${path}`);
  }

  /** Signs in and waits for the first sync, then opens `path` if it is given. */
  async signIn(user: { email: string; password: string }, path?: string): Promise<void> {
    if (this.page.url() === 'about:blank') {
      await this.open();
    }
    await this.page.getByLabel('Email', { exact: true }).fill(user.email);
    await this.page.getByLabel('Password', { exact: true }).fill(user.password);
    await Promise.all([
      this.page.waitForResponse('**/sync/templates'),
      this.pressButton('Sign in'),
    ]);
    await this.waitForSync();
    if (path !== undefined) {
      await this.open(path);
    }
  }

  /** Waits until the Inbox is shown and no sync is running. */
  async waitForSync(): Promise<void> {
    const syncButton = this.page.getByRole('button', { name: /^Sync now/ });
    await expect(syncButton).toHaveAttribute('aria-busy', 'false');
  }

  /** Presses the visible button with this name. A string must be the whole name. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async syncNow(): Promise<void> {
    await this.pressButton(/^Sync now/);
    await this.waitForSync();
  }

  /** The switches keep their positions across a reload. */
  async setSwitches(switches: Partial<Switches>): Promise<void> {
    await this.page.evaluate(changes => window.standInSwitches.setState(changes), switches);
  }

  /** Turns airplane mode on. The page can still be reloaded, as an installed app can restart. */
  async goOffline(): Promise<void> {
    await this.setSwitches({ isAirplaneMode: true });
  }

  async goOnline(): Promise<void> {
    await this.setSwitches({ isAirplaneMode: false });
  }

  /** Leaves API requests whose path starts with `pathPrefix` unanswered, for a loading state. */
  async suspendRequests(pathPrefix: string): Promise<void> {
    await this.page.route(
      url => url.pathname.startsWith(pathPrefix),
      () => {},
    );
  }

  /** Answers API requests whose path starts with `pathPrefix` with a server error. */
  async failRequests(pathPrefix: string): Promise<void> {
    await this.page.route(
      url => url.pathname.startsWith(pathPrefix),
      route => route.fulfill({ status: 500, json: { code: 'internalError', message: 'Injected' } }),
    );
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Answers the open date picker with a `YYYY-MM-DD` date. */
  async pickDate(date: string): Promise<void> {
    await this.page.getByLabel('Day, month and year').fill(date);
    await this.pressButton('Set date');
  }

  /** Draws one stroke through points given as fractions of the width and height of `canvas`. */
  async drawStroke(canvas: Locator, points: [number, number][]): Promise<void> {
    await canvas.hover();
    const box = await canvas.evaluate(element => element.getBoundingClientRect().toJSON());
    for (const [index, [x, y]] of points.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height);
      if (index === 0) {
        await this.page.mouse.down();
      }
    }
    await this.page.mouse.up();
  }

  async drawSignature(canvas: Locator): Promise<void> {
    for (const stroke of createSampleStrokes(0, 36)) {
      await this.drawStroke(canvas, stroke);
    }
  }
}
