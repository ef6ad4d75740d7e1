import { createSyncFixture } from '../support/sync/createSyncFixture';
import type { TestDevice } from '../support/sync/TestDevice';

const HOUR_MS = 3_600_000;

describe.each([
  {
    kind: 'handedOver',
    queueAction: (device: TestDevice, formId: string, recipientId: string) =>
      device.workspace.handOverForm(formId, recipientId, null),
  },
  {
    kind: 'submitted',
    queueAction: (device: TestDevice, formId: string) => device.workspace.submitForm(formId),
  },
])('a $kind step that is queued offline', ({ kind, queueAction }) => {
  async function queueOffline(location: 'granted' | 'denied' = 'granted') {
    const fixture = await createSyncFixture();
    const { tablet, bob, database } = fixture;
    tablet.setSwitches({ isAirplaneMode: true, location });
    const formId = await tablet.createForm({ customer: 'Acme' });
    await tablet.editForm(formId, async () => {
      await jest.advanceTimersByTimeAsync(1000);
      await queueAction(tablet, formId, bob.id);
    });
    const queuedAt = new Date().toISOString();
    await tablet.sync();

    async function syncAnHourLater() {
      jest.setSystemTime(Date.now() + HOUR_MS);
      await tablet.restart();
      tablet.setSwitches({ isAirplaneMode: false });
      await tablet.sync();
      return database.getForm(formId).events;
    }
    return { tablet, formId, queuedAt, syncAnHourLater };
  }

  test("is in the device's history before it is sent", async () => {
    const { tablet, formId, queuedAt } = await queueOffline();
    expect((await tablet.workspace.loadHistory(formId)).events).toMatchObject([
      { kind, userName: 'Ann Archer', at: null, details: { at: queuedAt } },
    ]);
  });

  test('reaches the server with the time and position of the action', async () => {
    const { queuedAt, syncAnHourLater } = await queueOffline();
    expect(await syncAnHourLater()).toMatchObject([
      {
        kind,
        at: new Date().toISOString(),
        details: { at: queuedAt, lat: expect.any(Number), lon: expect.any(Number) },
      },
    ]);
  });

  test('has no position when location is denied', async () => {
    const { syncAnHourLater } = await queueOffline('denied');
    expect(await syncAnHourLater()).toMatchObject([
      { details: { lat: null, lon: null, accuracyM: null } },
    ]);
  });

  test('leaves the history when the form is reopened', async () => {
    const { tablet, formId } = await queueOffline();
    tablet.workspace.reopenForm(formId);
    expect((await tablet.workspace.loadHistory(formId)).events).toEqual([]);
  });
});
