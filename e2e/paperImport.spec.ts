import { getFields } from '@triplicate/form-engine';
import type { ApiClient } from '../src/services/api/ApiClient';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { acceptPaperImport, choosePaperFile, chooseWorkPermit } from './support/paperImport';
import { readPdfText } from './support/readPdfText';

async function loadOnlyTemplate(api: ApiClient) {
  const { templates } = await api.get('/templates');
  return api.get('/templates/{id}', { path: { id: templates[0].id } });
}

async function routeToEmail(api: ApiClient, address: string) {
  const { id } = await loadOnlyTemplate(api);
  const format = await api.post('/output-formats', { body: { name: 'PDF', kind: 'pdf' } });
  const target = await api.post('/delivery-targets', {
    body: { name: 'Safety', config: { kind: 'email', addresses: [address] } },
  });
  const route = { name: 'All', condition: null, approverId: null };
  const routes = [{ ...route, outputFormatIds: [format.id], targetIds: [target.id] }];
  await api.put('/templates/{id}/workflow', { path: { id }, body: { routes } });
}

test.beforeEach(async ({ app, organisation }) => {
  await app.signIn(organisation.users.admin, 'templates');
  await app.page.getByRole('button', { name: 'New template' }).first().click();
});

test('paper form: a PDF is imported, filled offline and emailed on its own page', async ({
  app,
  organisation,
  openDevice,
  mailbox,
}) => {
  const address = `safety@${organisation.emailDomain}`;
  await chooseWorkPermit(app);
  await (await acceptPaperImport(app)).publishTemplate();
  await routeToEmail(organisation.users.admin.api, address);

  const tablet = await openDevice();
  await tablet.signIn(organisation.users.field);
  await tablet.goOffline();
  await tablet.page.reload();
  const editor = new EditorDriver(tablet);
  await editor.createForm('Work permit');
  await expect(tablet.page.getByRole('img', { name: /as printed/ }).first()).toBeVisible();
  await editor.enterText('Site name', 'Canal Mills');
  await tablet.pressButton('Submit');
  await tablet.goOnline();

  const { attachments } = await mailbox.waitForMessage(address);
  const text = await readPdfText(Buffer.from(attachments[0].base64, 'base64'));
  expect(text).toMatch(/HOT WORK PERMIT[^]*Canal Mills/);
});

test('paper form: the summary says what was left out', async ({ app, page }) => {
  await chooseWorkPermit(app);

  await expect(page.getByRole('dialog')).toHaveText(
    /1 page with 6 fields.*Left out.*1 button.*scripts of 1 field.*1 answer/,
  );
});

test('paper form: a damaged file gets a message that names the cause', async ({ app, page }) => {
  await choosePaperFile(app, 'permit.pdf', Buffer.from('%PDF-1.7\n1 0 obj'));

  await expect(page.getByRole('alert')).toHaveText(/damaged/);
});

test('paper form: a field is drawn on a scan', async ({ app, page, organisation }) => {
  const scan = await page.screenshot({ clip: { x: 0, y: 0, width: 800, height: 400 } });
  await choosePaperFile(app, 'Scan.png', scan);
  const builder = await acceptPaperImport(app);

  await page.getByRole('checkbox', { name: 'Draw a field' }).click();
  await app.drawStroke(page.getByRole('img', { name: 'Drawing area' }), [
    [0.25, 0.25],
    [0.4, 0.4],
    [0.5, 0.5],
  ]);
  await builder.chooseInDialog('Number');
  await builder.publishTemplate();

  const { definition } = await loadOnlyTemplate(organisation.users.admin.api);
  const [expectedWidth, expectedHeight] = [
    expect.closeTo(842 / 4, -1),
    expect.closeTo(421 / 4, -1),
  ];
  expect(getFields(definition)).toMatchObject([
    {
      type: 'number',
      pageRect: {
        x: expectedWidth,
        y: expectedHeight,
        width: expectedWidth,
        height: expectedHeight,
      },
    },
  ]);
});

test('paper form: dragging a field moves its box', async ({ app, page, organisation }) => {
  await chooseWorkPermit(app);
  const builder = await acceptPaperImport(app);
  await app.pressButton('Site name');
  const box = page.getByRole('img', { name: 'Site name, selected' });

  await builder.dragTo(box, box, [0.5, 1.5]);
  await builder.publishTemplate();

  const { definition } = await loadOnlyTemplate(organisation.users.admin.api);
  const field = getFields(definition).find(({ id }) => id === 'site_name');
  expect(field?.pageRect?.y).toBeCloseTo(102 + 24, -1);
});
