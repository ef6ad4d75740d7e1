import type { Page } from '@playwright/test';
import type { Organisation } from '../dev/demo/organisation';
import {
  EDITOR_CASES,
  getTextbox,
  openWithEdit,
  readDeviceStorage,
  restartApp,
  waitForStoredText,
} from './support/adminEditors';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { publishSiteVisit } from './support/workflowFixtures';

const getRestoredBanner = (page: Page) => page.getByText('Your unsaved changes were restored.');

async function expectNoStoredDraft(page: Page): Promise<void> {
  await expect.poll(() => readDeviceStorage(page)).not.toContain('baseVersion');
}

for (const editorCase of EDITOR_CASES) {
  const { name, menuItem, savePathPrefix, openEditor, editedText, expectEdit } = editorCase;

  async function reopenEditor(app: AppDriver): Promise<void> {
    await restartApp(app);
    await app.pressButton(menuItem);
    await openEditor(app);
  }

  test.describe(`the draft of the ${name} editor`, () => {
    test.beforeEach(async ({ app, page, organisation }) => {
      await openWithEdit(app, organisation, editorCase);
      await waitForStoredText(page, editedText);
    });

    test('is restored after a restart', async ({ app, page }) => {
      await reopenEditor(app);

      await expectEdit(page);
      await expect(getRestoredBanner(page)).toBeVisible();
    });

    test('is restored after a 401', async ({ app, page, organisation }) => {
      await page.route(
        url => url.pathname.startsWith(savePathPrefix),
        route =>
          route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Injected' } }),
      );
      await app.pressButton('Save');
      await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
      await app.restoreRequests();

      await app.open();
      await app.signIn(organisation.users.admin);
      await app.pressButton(menuItem);
      await openEditor(app);

      await expectEdit(page);
    });

    test('is removed by saving it after a restart', async ({ app, page }) => {
      await reopenEditor(app);

      await app.pressButton('Save');

      await expect(page.getByText(/^\w+ saved$/)).toBeVisible();
      await expectNoStoredDraft(page);
    });

    test('is removed by discarding it in the banner', async ({ app, page }) => {
      await reopenEditor(app);

      await app.pressButton('Discard changes');
      await app.pressButton('Discard');

      await expect(getRestoredBanner(page)).toBeHidden();
      await expectNoStoredDraft(page);
    });

    test('is removed by discarding it on Back', async ({ app, page }) => {
      await app.pressButton('Back');
      await app.pressButton('Discard');

      await expectNoStoredDraft(page);
    });

    test('is removed by a confirmed sign-out', async ({ app, page }) => {
      await restartApp(app);
      await app.pressButton('Settings');

      await app.pressButton('Sign out');
      await app.pressButton('Discard and sign out');

      await expectNoStoredDraft(page);
    });
  });
}

const RECORD_CASES = [
  {
    name: 'output format',
    label: 'Format name',
    async createRecord({ users: { admin } }: Organisation) {
      const body = { name: 'Original', kind: 'pdf' } as const;
      const { id } = await admin.api.post('/output-formats', { body });
      return {
        editorPath: `output-formats/edit?formatId=${id}`,
        renameRecord: (name: string) =>
          admin.api.put('/output-formats/{id}', { path: { id }, body: { ...body, name } }),
        getSavedName: async () => (await admin.api.get('/output-formats'))[0].name,
      };
    },
  },
  {
    name: 'delivery target',
    label: 'Name',
    async createRecord({ users: { admin } }: Organisation) {
      const config = { kind: 'email' as const, addresses: ['accounts@example.test'] };
      const { id } = await admin.api.post('/delivery-targets', {
        body: { name: 'Original', config },
      });
      return {
        editorPath: `delivery/targets/${id}`,
        renameRecord: (name: string) =>
          admin.api.put('/delivery-targets/{id}', { path: { id }, body: { name, config } }),
        getSavedName: async () => (await admin.api.get('/delivery-targets')).items[0].name,
      };
    },
  },
];

for (const { name, label, createRecord } of RECORD_CASES) {
  test.describe(`the restored draft of a saved ${name}`, () => {
    let record: Awaited<ReturnType<typeof createRecord>>;

    test.beforeEach(async ({ app, page, organisation }) => {
      record = await createRecord(organisation);
      await app.signIn(organisation.users.admin, record.editorPath);
      await getTextbox(page, label).fill('Local edit');
      await waitForStoredText(page, 'Local edit');
    });

    test('saves without a question if the server version is unchanged', async ({ app }) => {
      await restartApp(app, record.editorPath);

      await app.pressButton('Save');

      await expect.poll(record.getSavedName).toBe('Local edit');
    });

    test('is dropped if the server already has its values', async ({ app, page }) => {
      await record.renameRecord('Local edit');

      await restartApp(app, record.editorPath);

      await expectNoStoredDraft(page);
    });

    test.describe('with a newer version on the server', () => {
      test.beforeEach(async ({ app }) => {
        await record.renameRecord('Remote edit');
        await restartApp(app, record.editorPath);
        await app.pressButton('Save');
      });

      test('is replaced by that version on request', async ({ app, page }) => {
        await app.pressButton('Use their version');

        await expect(getTextbox(page, label)).toHaveValue('Remote edit');
        expect(await record.getSavedName()).toBe('Remote edit');
      });

      test('overwrites that version on request', async ({ app }) => {
        await app.pressButton('Replace it with mine');

        await expect.poll(record.getSavedName).toBe('Local edit');
      });
    });
  });
}

test('a stale workflow draft does not overwrite a newer revision', async ({
  app,
  page,
  organisation,
}) => {
  const workflow = await publishSiteVisit(organisation);
  await app.signIn(organisation.users.admin, workflow.builderPath);
  await app.pressButton('Add route');
  await waitForStoredText(page, 'Route 1');
  await workflow.saveRoutes({ name: 'Remote edit' });
  await restartApp(app, workflow.builderPath);

  await app.pressButton('Save');

  await expect(page.getByText('Someone else changed this workflow')).toBeVisible();
  expect(await workflow.getRoutes()).toMatchObject([{ name: 'Remote edit' }]);
});

for (const { kind, secretLabels } of [
  { kind: 'ftp', secretLabels: ['Password', 'Server certificate (optional)'] },
  {
    kind: 'webhook',
    secretLabels: ['Web address', 'Signing secret', 'Authorization header (optional)'],
  },
]) {
  test(`the stored draft of a new ${kind} target has no secret`, async ({
    app,
    page,
    organisation,
  }) => {
    await app.signIn(organisation.users.admin, `delivery/new/${kind}`);

    for (const secretLabel of secretLabels) {
      await page.getByLabel(secretLabel, { exact: true }).fill('confidential-value');
    }
    await getTextbox(page, 'Name').fill('Head office');

    await waitForStoredText(page, 'Head office');
    expect(await readDeviceStorage(page)).not.toContain('confidential-value');
  });
}

test.describe('the draft of a saved webhook target', () => {
  const buildBody = (token: string) => ({
    name: 'Original',
    config: { kind: 'webhook' as const, url: `https://example.test/hook?token=${token}` },
    secrets: { signingSecret: 'a-secret-of-16-characters' },
  });
  let editorPath: string;
  let changeUrl: () => Promise<unknown>;

  test.beforeEach(async ({ app, page, organisation }) => {
    const { admin } = organisation.users;
    const { id } = await admin.api.post('/delivery-targets', { body: buildBody('1111') });
    editorPath = `delivery/targets/${id}`;
    changeUrl = () =>
      admin.api.put('/delivery-targets/{id}', { path: { id }, body: buildBody('2222') });
    await app.signIn(admin, editorPath);
    await getTextbox(page, 'Name').fill('Local edit');
    await waitForStoredText(page, 'Local edit');
  });

  test('stores a baseVersion that is independent of the URL', async ({ app, page }) => {
    const readBaseVersion = async () =>
      (await readDeviceStorage(page)).match(/baseVersion\W+([\w/]+)/)?.[1];
    const firstVersion = await readBaseVersion();
    await app.pressButton('Back');
    await app.pressButton('Discard');
    await expectNoStoredDraft(page);
    await changeUrl();
    await restartApp(app, editorPath);

    await getTextbox(page, 'Name').fill('Second edit');

    await waitForStoredText(page, 'Second edit');
    expect(await readBaseVersion()).toBe(firstVersion);
  });

  test('conflicts with a URL that was saved while the editor is open', async ({ app, page }) => {
    await changeUrl();

    await app.pressButton('Save');

    await expect(page.getByText('Someone else changed this target')).toBeVisible();
  });
});

test('a deleted format in a restored workflow draft can be replaced', async ({
  app,
  page,
  organisation,
}) => {
  const { api } = organisation.users.admin;
  const workflow = await publishSiteVisit(organisation);
  const oldFormat = await api.post('/output-formats', { body: { name: 'Old PDF', kind: 'pdf' } });
  const newFormat = await api.post('/output-formats', { body: { name: 'New PDF', kind: 'pdf' } });
  await app.signIn(organisation.users.admin, workflow.builderPath);
  await app.pressButton('Add route');
  await app.pressButton(/^Create/);
  await page.getByRole('checkbox', { name: /^Old PDF/ }).click();
  await waitForStoredText(page, oldFormat.id);
  await api.delete('/output-formats/{id}', { path: { id: oldFormat.id } });
  await restartApp(app, workflow.builderPath);

  await app.pressButton(/^Create/);
  await page.getByRole('checkbox', { name: /^New PDF/ }).click();
  await app.pressButton('Done');
  await app.pressButton('Save');

  await expect.poll(workflow.getRoutes).toMatchObject([{ outputFormatIds: [newFormat.id] }]);
});
