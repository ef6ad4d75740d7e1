import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import { VIEWPORTS } from '../support/viewports';

export default defineConfig(baseConfig, {
  testDir: __dirname,
  testMatch: '*.scenes.ts',
  workers: 1,
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport, hasTouch: name !== 'desktop' },
  })),
});
