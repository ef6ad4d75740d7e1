import { assignForm } from '../../dev/inMemoryServer/formWrites';
import {
  AUTOSAVE_DELAY_MS,
  POLL_INTERVAL_MS,
  startAutoSync,
} from '../../src/services/sync/startAutoSync';
import { createSyncFixture } from '../support/sync/createSyncFixture';

async function startAutoSyncOnTablet() {
  const fixture = await createSyncFixture();
  const { workspace, standIn } = fixture.tablet;
  const stopAutoSync = startAutoSync(workspace, standIn.adapters.connectivity);
  await fixture.tablet.sync();
  return { ...fixture, stopAutoSync };
}

test('a draft is uploaded shortly after an edit', async () => {
  const { tablet, database } = await startAutoSyncOnTablet();
  const formId = await tablet.createForm({ customer: 'Acme' });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(database.getForm(formId).title).toBe('Acme');
});

test('continuous typing starts no sync', async () => {
  const { tablet, server } = await startAutoSyncOnTablet();
  const formId = await tablet.createForm({ customer: 'Acme' });
  await jest.advanceTimersByTimeAsync(2 * AUTOSAVE_DELAY_MS);
  const session = await tablet.workspace.openEditSession(formId);
  server.requestLog.length = 0;
  for (const text of ['B', 'Br', 'Bri', 'Brid', 'Bridg', 'Bridge']) {
    session?.setValue('customer', text);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 3);
  }
  expect(server.requestLog).toEqual([]);
});

test('losing the link shows the offline state', async () => {
  const { tablet } = await startAutoSyncOnTablet();
  tablet.setSwitches({ isAirplaneMode: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(tablet.syncStatus.isOffline).toBe(true);
});

test('reconnecting sends a pending form and says so in a notification', async () => {
  const { tablet } = await startAutoSyncOnTablet();
  tablet.setSwitches({ isAirplaneMode: true });
  await tablet.workspace.submitForm(await tablet.createForm({ customer: 'Acme' }));
  await tablet.sync();
  tablet.setSwitches({ isAirplaneMode: false });
  await jest.advanceTimersByTimeAsync(1);
  expect(tablet.standIn.outputs.notifications).toMatchObject([{ title: '1 form sent' }]);
});

test('polling brings a new assignment', async () => {
  const { tablet, database, template, ann } = await startAutoSyncOnTablet();
  assignForm(database, template, ann);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(tablet.standIn.outputs.notifications).toMatchObject([{ title: '1 form received' }]);
});

test('stopping ends all requests', async () => {
  const { server, stopAutoSync } = await startAutoSyncOnTablet();
  stopAutoSync();
  server.requestLog.length = 0;
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(server.requestLog).toEqual([]);
});
