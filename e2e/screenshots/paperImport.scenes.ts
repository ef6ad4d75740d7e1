import { acceptPaperImport, choosePaperFile, chooseWorkPermit } from '../support/paperImport';
import { expect, scene } from './scene';

scene('paper import', async ({ app, page, organisation, capture }) => {
  await app.signIn(organisation.users.admin, 'templates');
  await page.getByRole('button', { name: 'New template' }).first().click();
  await choosePaperFile(app, 'permit.pdf', Buffer.from('%PDF-1.7\n1 0 obj'));
  await capture('error');
  await app.pressButton('Cancel');
  await chooseWorkPermit(app);
  await capture('summary');
  await acceptPaperImport(app);
  await capture('builder');
  await app.pressButton('Publish');
  await expect(page.getByRole('button', { name: 'Publish now' })).toBeVisible();
  await capture('publish');
  await app.pressButton('Close');
  await app.pressButton('Site name');
  await expect(page.getByRole('img', { name: 'Site name, selected' })).toBeInViewport({ ratio: 1 });
  await capture('builder-selected');
});
