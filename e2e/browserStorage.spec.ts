import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import type * as storageModule from '../web/adapters/storage';

/** The global under which the page holds web/adapters/storage.ts. */
declare const storageAdapters: typeof storageModule;

/** Served by `page.route`. IndexedDB and Web Locks need a secure origin. */
const PAGE_URL = 'http://localhost/storage-test';
const ENTRIES = { a: '1', b: '2', c: '3', d: '4', e: '5' };

async function bundleStorageAdapters(): Promise<string> {
  const { build } = await import('vite');
  const entry = path.join(ROOT_DIRECTORY, 'web/adapters/storage.ts');
  const bundles = await build({
    configFile: false,
    logLevel: 'warn',
    build: { write: false, lib: { entry, name: 'storageAdapters', formats: ['iife'] } },
  });
  if (!Array.isArray(bundles)) {
    throw new Error(`The library build of ${entry} returned no list of bundles`);
  }
  return bundles[0].output[0].code;
}

/** Stores `ENTRIES` in the browser's IndexedDB and reads `keys` back. */
function readStoredValues(page: Page, keys: string[]): Promise<Record<string, string | null>> {
  return page.evaluate(
    async ({ entries, keysToRead }) => {
      const { keyValueStorage } = storageAdapters.openBrowserStorage();
      await keyValueStorage.setMany(entries);
      return keyValueStorage.getMany(keysToRead);
    },
    { entries: ENTRIES, keysToRead: keys },
  );
}

test.beforeEach(async ({ page }) => {
  await page.route('**', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(PAGE_URL);
  await page.addScriptTag({ content: await bundleStorageAdapters() });
});

test('getMany reads adjacent keys given in any order', async ({ page }) => {
  expect(await readStoredValues(page, ['d', 'b', 'c'])).toEqual({ b: '2', c: '3', d: '4' });
});

test('getMany reads keys that have other keys between them', async ({ page }) => {
  expect(await readStoredValues(page, ['a', 'c', 'e'])).toEqual({ a: '1', c: '3', e: '5' });
});

test('getMany returns null for a key that is not stored', async ({ page }) => {
  expect(await readStoredValues(page, ['a', 'bb', 'z'])).toEqual({ a: '1', bb: null, z: null });
});

test('getMany accepts an empty list of keys', async ({ page }) => {
  expect(await readStoredValues(page, [])).toEqual({});
});
