import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import { createOrganisation, type Organisation } from '../../dev/demo/organisation';
import {
  ensureDemoOrganisation,
  seedDemoOrganisation,
  type DemoOrganisation,
} from '../../dev/demo/demoOrganisation';
import type { Backend } from '../../dev/stack/backend';
import { AppDriver } from './AppDriver';
import { Mailbox } from './mailbox';

export { expect };

interface TestFixtures {
  /** The first device. Its page is Playwright's `page`. */
  app: AppDriver;
  /** Opens another device, with storage of its own. */
  openDevice: (options?: BrowserContextOptions) => Promise<AppDriver>;
  /** A new organisation with a user for each role and nothing else. */
  organisation: Organisation;
  /** A new copy of the demo organisation, for a test that changes it. */
  freshDemo: DemoOrganisation;
  mailbox: Mailbox;
}

interface WorkerFixtures {
  backend: Backend;
  /** The demo organisation, shared by the tests of a worker. */
  demo: DemoOrganisation;
}

const SEED_TIMEOUT_MS = 180_000;

function createEmailDomain(): string {
  return `n${randomUUID().slice(0, 6)}.example`;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    ({}, provide) => provide(JSON.parse(process.env.E2E_BACKEND ?? '')),
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.environment.PUBLIC_URL),
  mailbox: ({ backend }, provide) => provide(new Mailbox(backend.mailboxUrl)),

  organisation: async ({ backend }, provide) =>
    provide(await createOrganisation(backend, createEmailDomain())),
  freshDemo: async ({ backend }, provide) =>
    provide(await seedDemoOrganisation(backend, createEmailDomain())),
  demo: [
    async ({ backend }, provide, { parallelIndex }) =>
      provide(await ensureDemoOrganisation(backend, `northfield${parallelIndex || ''}.example`)),
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],

  app: async ({ page }, provide) => {
    const app = await AppDriver.attachTo(page);
    await provide(app);
    expect(app.browserErrors).toEqual([]);
  },
  openDevice: async ({ browser }, provide) => {
    const devices: AppDriver[] = [];
    await provide(async options => {
      const device = await AppDriver.attachTo(await browser.newPage(options));
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.close()));
    expect(devices.flatMap(({ browserErrors }) => browserErrors)).toEqual([]);
  },
});
