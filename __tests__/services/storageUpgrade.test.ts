import { createSyncFixture } from '../support/sync/createSyncFixture';
import storageVersion1 from '../support/sync/storageVersion1.json';
import type { TestDevice } from '../support/sync/TestDevice';

/** Starts the app offline on storage that version 1.0 wrote until it was killed during an edit. */
async function startOnVersion1({ isStorageFull = false } = {}) {
  const { tablet } = await createSyncFixture();
  const { memory } = tablet.standIn;
  memory.entries.clear();
  for (const [key, document] of Object.entries(storageVersion1.documents)) {
    memory.entries.set(key, JSON.stringify(document));
  }
  memory.token = storageVersion1.token;
  tablet.setSwitches({ isAirplaneMode: true, isStorageFull });
  await tablet.restart();
  await tablet.workspace.saveNow();
  return tablet;
}

function getFormId(device: TestDevice, title: string): string {
  const [{ id }] = device.inbox.filter(form => form.title === title);
  return id;
}

function getStoredVersion(device: TestDevice): string | undefined {
  return device.standIn.memory.entries.get('formatVersion');
}

test('lists every form with its state', async () => {
  const tablet = await startOnVersion1();

  const states = tablet.inbox.map(({ title, state, isUnsynced }) => [title, state, isUnsynced]);

  expect(states.sort()).toEqual([
    ['Interrupted', 'draft', true],
    ['Pending', 'pendingSync', true],
    ['Synced', 'draft', false],
  ]);
});

test('keeps the value that was being typed', async () => {
  const tablet = await startOnVersion1();

  const values = await tablet.readValues(getFormId(tablet, 'Interrupted'));

  expect(values).toMatchObject({ customer: 'Interrupted', notes: 'Half a wor' });
});

test('keeps the unsent audit entries', async () => {
  const tablet = await startOnVersion1();

  const entries = await tablet.readAuditEntries(getFormId(tablet, 'Interrupted'));

  expect(entries.map(entry => entry.fieldId)).toEqual(['customer', 'notes']);
});

test('marks the storage as version 2', async () => {
  const tablet = await startOnVersion1();

  expect(getStoredVersion(tablet)).toBe('2');
});

test('opens when the version cannot be written', async () => {
  const tablet = await startOnVersion1({ isStorageFull: true });

  expect([tablet.inbox.length, getStoredVersion(tablet)]).toEqual([3, '1']);
});

test('stores the version with the first edit after a failed write', async () => {
  const tablet = await startOnVersion1({ isStorageFull: true });
  tablet.setSwitches({ isStorageFull: false });

  await tablet.setValues(getFormId(tablet, 'Synced'), { notes: 'Changed' });

  expect(getStoredVersion(tablet)).toBe('2');
});
