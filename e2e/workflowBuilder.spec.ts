import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { publishSiteVisit } from './support/workflowFixtures';

test('builds a route with a new format and target without losing its other parts', async ({
  app,
  page,
  organisation,
}) => {
  const { admin, manager } = organisation.users;
  const workflow = await publishSiteVisit(organisation);
  await app.signIn(admin, workflow.builderPath);

  await app.pressButton('Add route');
  await app.pressButton(/^When:/);
  await app.pressButton('Write as a formula');
  await page.getByRole('textbox', { name: 'Condition' }).fill('cost > 1000');
  await app.pressButton('Done');
  await app.pressButton(/^Approver:/);
  await page.getByRole('radio', { name: manager.displayName }).click();
  await app.pressButton(/^Create:/);
  await app.pressButton('New format');
  await app.pressButton(/^PDF/);
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: 'Create: Report PDF' })).toBeVisible();
  await app.pressButton(/^Send to:/);
  await app.pressButton('New target');
  await app.pressButton(/^Email/);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Accounts');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill('accounts@example.test');
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: 'Send to: Accounts' })).toBeVisible();
  await app.pressButton('Save');
  await expect(page.getByText('Workflow saved')).toBeVisible();

  expect(await workflow.getRoutes()).toMatchObject([
    {
      condition: 'cost > 1000',
      approverId: manager.id,
      outputFormatIds: [expect.any(String)],
      targetIds: [expect.any(String)],
    },
  ]);
});

test('shows which route sample answers would take', async ({ app, page, organisation }) => {
  const workflow = await publishSiteVisit(organisation);
  await workflow.saveRoutes({ name: 'Large jobs', condition: 'cost > 1000' }, { name: 'Other' });
  await app.signIn(organisation.users.admin, workflow.builderPath);

  await app.pressButton('Test with a form');
  await app.pressButton('Type sample answers');
  await new EditorDriver(app).enterText('Cost', '1500');
  await app.pressButton('Show route');

  await expect(page.getByRole('group', { name: 'Route 1: Large jobs' })).toContainText(
    'Your sample takes this route',
  );
});

test('reorders routes by dragging', async ({ app, page, organisation }) => {
  const workflow = await publishSiteVisit(organisation);
  await workflow.saveRoutes({ name: 'Other' }, { name: 'Large jobs', condition: 'cost > 1000' });
  await app.signIn(organisation.users.admin, workflow.builderPath);
  await expect(page.getByText('No form gets this far')).toBeVisible();

  const handles = page.getByTestId('route-drag-handle');
  await handles.last().dragTo(handles.first(), { force: true, steps: 10 });

  await expect(page.getByRole('group', { name: 'Route 1: Large jobs' })).toBeVisible();
});

test("asks before overwriting another administrator's routes", async ({
  app,
  page,
  organisation,
}) => {
  const workflow = await publishSiteVisit(organisation);
  await app.signIn(organisation.users.admin, workflow.builderPath);
  await app.pressButton('Add route');
  await workflow.saveRoutes({ name: 'Saved elsewhere' });

  await app.pressButton('Save');
  await app.pressButton('Use their version');

  await expect(page.getByRole('group', { name: 'Route 1: Saved elsewhere' })).toBeVisible();
});
