import type { DemoOrganisation } from '../../dev/demo/demoOrganisation';
import { expect, scene } from './scene';

/** No request with this id reaches the server, because each is suspended, failed or offline. */
const ANY_ID = '00000000-0000-4000-8000-000000000000';

interface RemoteScreen {
  name: string;
  /** Below /app/. */
  path: string;
  /** The start of the path of the requests that load the screen. */
  apiPath: string;
  userKey?: keyof DemoOrganisation['users'];
}

/** Every screen that shows nothing until the server has answered. */
const REMOTE_SCREENS: RemoteScreen[] = [
  { name: 'submitted-form', path: `submitted/${ANY_ID}`, apiPath: '/forms' },
  { name: 'form-history', path: `forms/${ANY_ID}/history`, apiPath: '/forms' },
  { name: 'document', path: `documents/${ANY_ID}`, apiPath: '/outputs' },
  { name: 'approvals', path: 'approvals', apiPath: '/approvals', userKey: 'manager' },
  { name: 'approval', path: `approvals/${ANY_ID}`, apiPath: '/approvals', userKey: 'manager' },
  { name: 'dispatch', path: 'dispatch', apiPath: '/dispatch' },
  { name: 'lookup-lists', path: 'lookup-lists', apiPath: '/lookup-lists' },
  { name: 'lookup-list', path: `lookup-lists/${ANY_ID}`, apiPath: '/lookup-lists' },
  { name: 'reports', path: 'reports', apiPath: '/reports' },
  { name: 'report', path: `reports/${ANY_ID}`, apiPath: '/reports' },
  { name: 'templates', path: 'templates', apiPath: '/templates' },
  { name: 'new-template', path: 'templates/new', apiPath: '/starter-templates' },
  { name: 'template-builder', path: `templates/${ANY_ID}`, apiPath: '/templates' },
  { name: 'workflows', path: 'workflows', apiPath: '/workflows' },
  { name: 'workflow-builder', path: `workflows/${ANY_ID}`, apiPath: '/templates' },
  { name: 'output-formats', path: 'output-formats', apiPath: '/output-formats' },
  { name: 'delivery', path: 'delivery', apiPath: '/delivery-targets' },
  { name: 'delivery-target', path: `delivery/targets/${ANY_ID}`, apiPath: '/delivery-targets' },
  { name: 'users', path: 'users', apiPath: '/users' },
  { name: 'organisation', path: 'organisation', apiPath: '/organisation' },
];

for (const { name, path, apiPath, userKey = 'admin' } of REMOTE_SCREENS) {
  scene(`${name} without data`, async ({ app, page, demo, capture }) => {
    await app.signIn(demo.users[userKey]);
    await app.suspendRequests(apiPath);
    await app.open(path);
    await expect(page.getByRole('main').getByRole('progressbar').first()).toBeVisible();
    await capture(`${name}-loading`);
    await app.failRequests(apiPath);
    await page.reload();
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await capture(`${name}-error`);
    await app.goOffline();
    await page.reload();
    await expect(page.getByText('You are offline')).toBeVisible();
    await capture(`${name}-offline`);
  });
}

scene('an organisation without workflows', async ({ app, page, organisation, capture }) => {
  await app.signIn(organisation.users.admin);
  for (const [name, path, tabName] of [
    ['workflows', 'workflows', 'Workflows'],
    ['awaiting-approval', 'workflows', 'Awaiting approval'],
    ['delivery-targets', 'delivery', 'Targets'],
    ['delivery-log', 'delivery', 'Log'],
    ['delivery-alerts', 'delivery', 'Alerts'],
  ]) {
    await app.open(path);
    await page.getByRole('radio', { name: tabName }).click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(`${name}-empty`);
  }
});
