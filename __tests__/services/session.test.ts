import { STORAGE_FORMAT_VERSION } from '../../src/services/storage/Partition';
import { createSyncFixture } from '../support/sync/createSyncFixture';

async function expireSessionWithUnsentForms() {
  const fixture = await createSyncFixture();
  const { tablet, database } = fixture;
  await tablet.createForm({ customer: 'Draft' });
  const pendingId = await tablet.createForm({ customer: 'Pending' });
  database.usersByToken.clear();
  const { workspace } = tablet;
  await workspace.submitForm(pendingId);
  await workspace.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  return fixture;
}

describe('restoring', () => {
  test('opens the cached session offline', async () => {
    const { tablet } = await createSyncFixture();
    await tablet.createForm({ customer: 'Acme' });
    tablet.setSwitches({ isAirplaneMode: true });
    await tablet.restart();
    expect(tablet.inbox).toMatchObject([{ title: 'Acme' }]);
  });

  test('leaves the storage of a newer app untouched', async () => {
    const { tablet } = await createSyncFixture();
    tablet.standIn.memory.entries.set('formatVersion', String(STORAGE_FORMAT_VERSION + 1));
    await tablet.restart();
    expect(tablet.session.store.getState()).toEqual({ status: 'failed', reason: 'appOutdated' });
  });

  test('reports unreadable storage and succeeds on a retry', async () => {
    const { tablet } = await createSyncFixture();
    tablet.setSwitches({ maxReadByteCount: 0 });
    await tablet.restart();
    expect(tablet.session.store.getState()).toEqual({
      status: 'failed',
      reason: 'storageUnreadable',
    });
    tablet.setSwitches({ maxReadByteCount: Infinity });
    await tablet.session.restoreSession();
    expect(tablet.session.store.getState().status).toBe('signedIn');
  });
});

describe('after a 401', () => {
  test('the token is gone and the unsent forms are counted', async () => {
    const { tablet, ann } = await expireSessionWithUnsentForms();
    expect(tablet.standIn.memory.token).toBeNull();
    expect(tablet.session.store.getState()).toMatchObject({
      status: 'signedOut',
      expiredEmail: ann.email,
      unsentFormCount: 2,
    });
  });

  test("another user sees and uploads none of the first user's forms", async () => {
    const { tablet, bob, database } = await expireSessionWithUnsentForms();
    await tablet.signIn(bob);
    expect(tablet.inbox).toEqual([]);
    expect(database.forms.size).toBe(0);
  });

  test('the first user resumes, also after another user has signed out', async () => {
    const { tablet, ann, bob, database } = await expireSessionWithUnsentForms();
    await tablet.signIn(bob);
    await tablet.session.signOut();
    await tablet.restart();
    await tablet.signIn(ann);
    expect([...database.forms.values()]).toMatchObject([
      { ownerId: ann.id, title: 'Draft', status: 'draft' },
      { ownerId: ann.id, title: 'Pending', status: 'distributed' },
    ]);
  });
});

describe('sign out', () => {
  test('is blocked while a draft is unsynced', async () => {
    const { tablet } = await createSyncFixture();
    await tablet.createForm();
    tablet.setSwitches({ isAirplaneMode: true });
    expect(await tablet.session.signOut()).toEqual({ status: 'blocked', pendingCount: 1 });
  });

  test('syncs first', async () => {
    const { tablet, database } = await createSyncFixture();
    const formId = await tablet.createForm();
    expect(await tablet.session.signOut()).toEqual({ status: 'signedOut' });
    expect(database.forms.has(formId)).toBe(true);
  });

  test("erases the user's documents, files and token", async () => {
    const { tablet } = await createSyncFixture();
    await tablet.addPhotos(await tablet.createForm());
    tablet.workspace.resources.writeJson('lookups', [1]);
    await tablet.session.signOut();
    const { entries, files, token } = tablet.standIn.memory;
    expect([[...entries.keys()].sort(), files.size, token]).toEqual([
      ['formatVersion', 'session'],
      0,
      null,
    ]);
  });

  test('revokes the token', async () => {
    const { tablet, database } = await createSyncFixture();
    await tablet.session.signOut();
    expect(database.usersByToken.size).toBe(0);
  });
});
