import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { test } from '../support/fixtures';

export { expect } from '../support/fixtures';

const MAX_FRAME_COUNT = 6;

/** Saves `screenshots/<area>/<name>.<size>.png`, by default of the first device's page. */
type Capture = (name: string, page?: Page) => Promise<void>;

/** Repeats the screenshot until two are equal, so that a transition has ended. */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

export const scene = test.extend<{ capture: Capture }>({
  capture: ({ page }, provide, { file, project }) => {
    const directory = path.join(ROOT_DIRECTORY, 'screenshots', path.basename(file, '.scenes.ts'));
    return provide((name, capturedPage = page) =>
      saveStableScreenshot(capturedPage, path.join(directory, `${name}.${project.name}.png`)),
    );
  },
});
