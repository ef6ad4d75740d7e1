import { publishSiteVisit } from '../support/workflowFixtures';
import { expect, scene } from './scene';

scene('approvals', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.manager, 'approvals');
  const card = page.getByRole('button', { name: 'Meanwood Care Home' });
  await expect(card).toBeVisible();
  await capture('approvals-queue');
  await card.click();
  await expect(page.getByRole('img', { name: /Page 1/ }).first()).toBeVisible();
  await capture('approvals-preview');
  await page.getByRole('radio', { name: 'Answers' }).click();
  await capture('approvals-answers');
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText(/Large or damaged/).first()).toBeVisible();
  await capture('approvals-history');
  await app.pressButton('Reject');
  await app.pressButton('Reject and return');
  await capture('approvals-reject');
  await app.pressButton('Cancel');
  await app.goOffline();
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await capture('approvals-offline');
});

scene('approval outcome', async ({ app, page, organisation, capture }) => {
  const { manager } = organisation.users;
  const workflow = await publishSiteVisit(organisation);
  await workflow.routeToEmail({ addresses: [`accounts@${organisation.emailDomain}`] }, manager.id);
  await workflow.submitVisit({ site: 'Canal Mills' });
  await app.signIn(manager, 'approvals');
  await page.getByRole('button', { name: 'Canal Mills' }).click();
  await app.pressButton('Approve');
  await expect(page.getByText('on its way')).toBeVisible();
  await capture('approvals-approved');
  await app.open('approvals');
  await expect(page.getByText('No forms to approve')).toBeVisible();
  await capture('approvals-empty');
});

scene('workflows', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.admin, 'workflows');
  await expect(page.getByRole('button', { name: 'Service report' })).toBeVisible();
  await capture('workflows');
  await page.getByRole('radio', { name: 'Awaiting approval' }).click();
  await capture('workflows-approvals');
  await app.open(`workflows/${demo.templates.serviceReport.id}`);
  await app.pressButton('Test with a form');
  await expect(page.getByRole('button', { name: 'Meanwood Care Home' })).toBeVisible();
  await capture('builder-test');
  await app.pressButton(/Meanwood Care Home/);
  await expect(page.getByText('takes this route')).toBeVisible();
  await capture('builder');
  await page
    .getByRole('button', { name: /^When:/ })
    .first()
    .click();
  await capture('builder-condition');
  await app.pressButton('Cancel');
  await page
    .getByRole('button', { name: /^Send to:/ })
    .first()
    .click();
  await capture('builder-targets');
});

scene('delivery', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.admin, 'delivery');
  await expect(page.getByRole('button', { name: /^Customer/ })).toBeVisible();
  await capture('delivery-targets');
  await page.getByRole('radio', { name: 'Log' }).click();
  await expect(page.getByText('Sent', { exact: true }).first()).toBeVisible();
  await capture('delivery-log');
  for (const kind of ['email', 'ftp', 'webhook', 'dropbox']) {
    await app.open(`delivery/new/${kind}`);
    await app.pressButton('Save');
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await capture(`target-${kind}`);
  }
});

scene('alerts', async ({ app, page, organisation, capture }) => {
  const workflow = await publishSiteVisit(organisation);
  await app.signIn(organisation.users.admin, workflow.builderPath);
  await expect(page.getByText('No routes yet')).toBeVisible();
  await capture('builder-empty');
  await workflow.routeToEmail({
    addresses: ['accounts@refused.example'],
    recipientFieldId: 'contact',
  });
  await workflow.submitVisit({ site: 'Canal Mills', contact: 'sam at reception' });
  await app.open('delivery');
  await page.getByRole('radio', { name: 'Log' }).click();
  await expect(page.getByText('Retrying', { exact: true })).toBeVisible();
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await capture('delivery-log-problems');
  await app.open('delivery');
  await page.getByRole('radio', { name: 'Alerts (1)' }).click();
  await app.pressButton('Details');
  await capture('delivery-alerts');
});
