import type { AppDriver } from '../support/AppDriver';
import { EditorDriver } from '../support/EditorDriver';
import { publishSiteVisit } from '../support/workflowFixtures';
import { expect, scene } from './scene';

/** Syncs, and waits for the toast that reports it to leave the picture. */
async function reconnect(app: AppDriver): Promise<void> {
  await app.goOnline();
  await app.syncNow();
  await expect(app.page.getByText('Everything is up to date')).not.toBeInViewport();
}

scene('changes on two devices', async ({ app, page, freshDemo, openDevice, capture }) => {
  const { field, secondField, office } = freshDemo.users;
  const editor = new EditorDriver(app);
  const otherDevice = await openDevice();
  const otherEditor = new EditorDriver(otherDevice);
  await app.signIn(field);
  await app.goOffline();
  await editor.openForm('Harbour View Hotel');
  await editor.enterText('Phone', '0113 496 0177');
  await app.pressButton('Back');

  await otherDevice.signIn(field);
  await otherEditor.openForm('Harbour View Hotel');
  await otherEditor.enterText('Phone', '07700 900 461');
  await otherDevice.pressButton('Back');
  await otherDevice.syncNow();
  await reconnect(app);
  await editor.openForm('Harbour View Hotel');
  await expect(page.getByText('also changed on another device')).toBeVisible();
  await capture('merged');
  await app.pressButton('Form history');
  await expect(page.getByText(/^Changed on two devices/)).toBeVisible();
  await capture('merged-history');
  await app.pressButton('Back');

  const formId = new URL(page.url()).pathname.split('/').at(-1) ?? '';
  await app.goOffline();
  await editor.enterText('Reason for visit', 'No hot water on the third and fourth floors.');
  await app.pressButton('Back');
  await office.api.post('/dispatch/assign', {
    body: { formIds: [formId], assigneeId: secondField.id },
  });
  await reconnect(app);
  await expect(page.getByText('Your changes were kept in this copy')).toBeVisible();
  await capture('conflict-copy-inbox');
  await editor.openForm('Harbour View Hotel');
  await capture('conflict-copy');
});

scene('a refused form', async ({ app, page, organisation, capture }) => {
  const editor = new EditorDriver(app);
  await publishSiteVisit(organisation);
  await app.signIn(organisation.users.field);
  await page.route('**/submit', route =>
    route.fulfill({ status: 422, json: { code: 'attachmentsTooLarge', message: 'Injected' } }),
  );
  await editor.createForm('Site visit');
  await editor.enterText('Site', 'Canal Mills');
  await app.pressButton('Submit');
  await expect(page.getByRole('button', { name: 'Not accepted' })).toBeVisible();
  await capture('not-accepted-inbox');
  await editor.openForm('Canal Mills');
  await capture('not-accepted');

  await app.open('forms/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('This form is no longer in your Inbox')).toBeVisible();
  await capture('form-missing');
});
