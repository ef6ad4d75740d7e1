import { getTextbox, restartApp, waitForStoredText } from '../support/adminEditors';
import { publishSiteVisit } from '../support/workflowFixtures';
import { expect, scene } from './scene';

scene('restored drafts', async ({ app, page, organisation, capture }) => {
  const { admin } = organisation.users;
  const workflow = await publishSiteVisit(organisation);
  const body = { name: 'Visit PDF', kind: 'pdf' } as const;
  const { id } = await admin.api.post('/output-formats', { body });

  async function captureRestoredDraft(name: string, path: string, editedText: string) {
    await waitForStoredText(page, editedText);
    await restartApp(app, path);
    await expect(page.getByRole('button', { name: 'Discard changes' })).toBeVisible();
    await capture(name);
  }

  await app.signIn(admin, workflow.builderPath);
  await app.pressButton('Add route');
  await captureRestoredDraft('workflow', workflow.builderPath, 'Route 1');

  await restartApp(app, 'delivery/new/webhook');
  await getTextbox(page, 'Name').fill('Job system');
  await captureRestoredDraft('target', 'delivery/new/webhook', 'Job system');

  const formatPath = `output-formats/edit?formatId=${id}`;
  await restartApp(app, formatPath);
  await getTextbox(page, 'Format name').fill('Customer copy');
  await captureRestoredDraft('format', formatPath, 'Customer copy');
  await admin.api.put('/output-formats/{id}', { path: { id }, body: { ...body, name: 'Report' } });
  await app.pressButton('Save');
  await expect(page.getByText('Someone else changed this format')).toBeVisible();
  await capture('format-conflict');
});
