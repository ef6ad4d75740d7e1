import { assignForm } from '../../dev/inMemoryServer/formWrites';
import { createSyncFixture } from '../support/sync/createSyncFixture';

describe('hand-over', () => {
  test("queued offline, puts the form with its photo into the co-worker's Inbox", async () => {
    const { tablet, bob, addDevice } = await createSyncFixture();
    const bobsPhone = await addDevice(bob);
    const formId = await tablet.createForm({ notes: 'Half done' });
    await tablet.addPhotos(formId);
    tablet.setSwitches({ isAirplaneMode: true });
    await tablet.workspace.handOverForm(formId, bob.id, ' Your turn ');
    expect(tablet.inbox).toMatchObject([{ state: 'pendingSync' }]);
    tablet.setSwitches({ isAirplaneMode: false });
    await tablet.sync();

    expect(await bobsPhone.sync()).toMatchObject({ receivedCount: 1 });
    expect(tablet.inbox).toEqual([]);
    expect(bobsPhone.inbox).toMatchObject([
      { id: formId, state: 'assigned', sender: { name: 'Ann Archer', note: 'Your turn' } },
    ]);
    expect(bobsPhone.standIn.memory.files.size).toBe(1);
  });

  test('frees the storage of the sending device', async () => {
    const { tablet, bob } = await createSyncFixture();
    const formId = await tablet.createForm({ notes: 'Half done' });
    await tablet.addPhotos(formId);
    await tablet.workspace.handOverForm(formId, bob.id, null);
    await tablet.sync();
    const { entries, files } = tablet.standIn.memory;
    expect([...entries.keys()].filter(key => key.includes(formId))).toEqual([]);
    expect(files.size).toBe(0);
  });
});

describe('delete', () => {
  test('of a draft that was never sent needs no request', async () => {
    const { tablet, countRequests } = await createSyncFixture();
    await tablet.workspace.deleteForm(await tablet.createForm());
    await tablet.sync();
    expect(tablet.inbox).toEqual([]);
    expect(countRequests('POST /forms')).toBe(0);
  });

  test("of a synced draft removes it from the user's other device", async () => {
    const { tablet, ann, addDevice } = await createSyncFixture();
    const formId = await tablet.createForm();
    await tablet.sync();
    const computer = await addDevice(ann);
    await tablet.workspace.deleteForm(formId);
    await tablet.sync();
    await computer.sync();
    expect(computer.inbox).toEqual([]);
  });

  test('is not offered for an assigned form', async () => {
    const { tablet, database, template, ann } = await createSyncFixture();
    const { id } = assignForm(database, template, ann);
    await tablet.sync();
    expect(await tablet.workspace.deleteForm(id)).toEqual({ status: 'unavailable' });
  });

  test('that the server refuses lists the form again', async () => {
    const { tablet, server } = await createSyncFixture();
    const formId = await tablet.createForm();
    await tablet.sync();
    server.switches.refusal = { pathPart: '/delete', status: 422, code: 'formNotDeletable' };
    await tablet.workspace.deleteForm(formId);
    await tablet.sync();
    expect(tablet.inbox).toMatchObject([{ id: formId, pendingAction: null }]);
  });
});
