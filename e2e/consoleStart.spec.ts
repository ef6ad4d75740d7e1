import { expect } from './support/fixtures';
import { test } from './support/productionConsole';

interface TraceEvent {
  name: string;
  args: { data?: { url?: string; cacheKind?: string; cacheRejected?: boolean } };
}

test('a later start runs the code that was compiled at installation', async ({
  app,
  page,
  context,
  browser,
}) => {
  await app.open();
  await page.evaluate(() => navigator.serviceWorker.ready);
  const laterPage = await context.newPage();

  await browser.startTracing(laterPage, { categories: ['v8'] });
  await laterPage.goto('/app/');
  const events: TraceEvent[] = JSON.parse(String(await browser.stopTracing())).traceEvents;

  const compilation = events.find(
    ({ name, args }) => name === 'v8.compile' && args.data?.url?.includes('/app/assets/'),
  );
  expect(compilation?.args.data).toMatchObject({ cacheKind: 'full', cacheRejected: false });
});

test.describe('without a service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a lazy screen opens after the network is lost', async ({
    app,
    page,
    context,
    organisation,
  }) => {
    await app.signIn(organisation.users.admin);
    await context.setOffline(true);

    await app.pressButton('Users');

    await expect(page.getByRole('heading', { name: 'Users' })).toBeVisible();
  });
});
