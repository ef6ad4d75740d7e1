import { createPendingSubmit } from '../support/sync/createPendingSubmit';
import { createSyncFixture, runTimersUntil } from '../support/sync/createSyncFixture';

describe('submit', () => {
  test('is refused while a required field is empty', async () => {
    const { tablet } = await createSyncFixture();
    const formId = await tablet.createForm();
    expect(await tablet.workspace.submitForm(formId)).toEqual({
      status: 'incomplete',
      missingFieldIds: ['customer'],
      invalidFieldIds: [],
    });
    expect(tablet.inbox[0].state).toBe('draft');
  });

  test('offline, stays in the Inbox as pending with its error', async () => {
    const { tablet } = await createPendingSubmit();
    expect(tablet.inbox).toMatchObject([{ state: 'pendingSync', syncError: { code: 'offline' } }]);
    expect(tablet.syncStatus).toMatchObject({ pendingCount: 1, isOffline: true });
  });

  test('moves the form to the archive once the server answers', async () => {
    const { tablet, formId } = await createPendingSubmit();
    expect(await tablet.sync()).toMatchObject({ submittedCount: 1, errorCode: null });
    expect(tablet.workspace.formsStore.getState()).toMatchObject({
      inbox: [],
      submitted: [{ id: formId }],
    });
    expect(tablet.syncStatus).toMatchObject({ pendingCount: 0, isOffline: false });
  });

  test('makes the form read-only while it is pending', async () => {
    const { tablet, formId } = await createPendingSubmit();
    await tablet.setValues(formId, { customer: 'Changed' });
    expect(await tablet.readValues(formId)).toEqual({ customer: 'Acme' });
  });

  test('can be taken back when it was never attempted', async () => {
    const { tablet, formId } = await createPendingSubmit();
    expect(tablet.workspace.reopenForm(formId)).toBe(true);
    expect(tablet.inbox).toMatchObject([{ state: 'draft', syncError: null }]);
  });

  test('sends attachments before the form', async () => {
    const { tablet, server } = await createSyncFixture();
    const formId = await tablet.createForm({ customer: 'Acme' });
    await tablet.addPhotos(formId, 2);
    await tablet.workspace.submitForm(formId);
    await tablet.sync();
    expect(server.requestLog.filter(line => /POST \/(attachments|forms)/.test(line))).toEqual([
      'POST /attachments',
      'POST /attachments',
      `POST /forms/${formId}/submit`,
    ]);
  });
});

describe('a lost response', () => {
  async function loseSubmitResponse() {
    const fixture = await createPendingSubmit();
    fixture.server.switches.lostResponsePathPart = '/submit';
    await fixture.tablet.sync();
    fixture.server.switches.lostResponsePathPart = null;
    return fixture;
  }

  test('followed by two syncs submits once, without a conflict', async () => {
    const { tablet, database, formId } = await loseSubmitResponse();
    await Promise.all([tablet.sync(), tablet.sync()]);
    expect([...database.forms.values()]).toMatchObject([
      {
        id: formId,
        syncRev: 1,
        auditEntries: [{ newValue: 'Acme' }],
        events: [{ kind: 'submitted' }],
      },
    ]);
    expect(tablet.inbox).toEqual([]);
  });

  test('keeps the form from being reopened, also after a restart', async () => {
    const { tablet, formId } = await loseSubmitResponse();
    await tablet.restart();
    expect(tablet.workspace.reopenForm(formId)).toBe(false);
    expect((await tablet.openEditor(formId)).store.getState().isReadOnly).toBe(true);
  });

  test('is retried after a restart, and both sides hold the same values', async () => {
    const { tablet, database, formId } = await loseSubmitResponse();
    await tablet.restart();
    expect(await tablet.sync()).toMatchObject({ submittedCount: 1, conflictCount: 0 });
    tablet.setSwitches({ isAirplaneMode: true });
    expect(await tablet.readValues(formId)).toEqual(database.getForm(formId).values);
  });

  test('to a save does not lose edits made afterwards', async () => {
    const { tablet, server, database } = await createSyncFixture();
    const formId = await tablet.createForm({ customer: 'Acme' });
    server.switches.lostResponsePathPart = '/save';
    await tablet.sync();
    server.switches.lostResponsePathPart = null;
    await tablet.setValues(formId, { notes: 'Later' });
    await tablet.sync();
    expect(database.getForm(formId)).toMatchObject({
      syncRev: 2,
      values: { customer: 'Acme', notes: 'Later' },
    });
  });
});

describe('a refusal of the second of three forms', () => {
  async function refuseSecondForm() {
    const fixture = await createSyncFixture();
    const { tablet, server } = fixture;
    const formIds = [];
    for (const customer of ['First', 'Second', 'Third']) {
      formIds.push(await tablet.createForm({ customer }));
    }
    const refusedId = formIds[1];
    await tablet.addPhotos(refusedId);
    server.switches.refusal = {
      pathPart: `${refusedId}/submit`,
      status: 422,
      code: 'formIncomplete',
    };
    await Promise.all(formIds.map(tablet.workspace.submitForm));
    await tablet.sync();
    server.switches.refusal = null;
    return { ...fixture, refusedId };
  }

  test('lets the others leave the Inbox and shows its error', async () => {
    const { tablet, refusedId } = await refuseSecondForm();
    expect(tablet.inbox).toMatchObject([
      {
        id: refusedId,
        state: 'pendingSync',
        syncError: { code: 'formIncomplete', isRefusal: true },
      },
    ]);
  });

  test('can be corrected and sent, without uploading its photo again', async () => {
    const { tablet, database, refusedId, countRequests } = await refuseSecondForm();
    tablet.workspace.reopenForm(refusedId);
    await tablet.setValues(refusedId, { notes: 'Corrected' });
    await tablet.workspace.submitForm(refusedId);
    await tablet.sync();
    expect(database.getForm(refusedId).values).toMatchObject({
      customer: 'Second',
      notes: 'Corrected',
      photos: [{}],
    });
    expect(countRequests('POST /attachments')).toBe(1);
  });

  test('is not repeated by an automatic sync', async () => {
    const { tablet } = await refuseSecondForm();
    expect(await tablet.workspace.syncNow('automatic')).toMatchObject({ submittedCount: 0 });
  });

  test('raises a notification', async () => {
    const { tablet } = await refuseSecondForm();
    expect(tablet.standIn.outputs.notifications).toMatchObject([{ title: '1 form not accepted' }]);
  });
});

describe('the connection', () => {
  test('behind a captive portal counts as offline and acknowledges nothing', async () => {
    const { tablet, server } = await createPendingSubmit();
    server.switches.isBehindCaptivePortal = true;
    expect(await tablet.sync()).toMatchObject({ errorCode: 'offline' });
    expect(tablet.syncStatus).toMatchObject({ isOffline: true, pendingCount: 1 });
  });

  test('times out after 30 seconds', async () => {
    const { tablet, server } = await createPendingSubmit();
    server.switches.delayMs = 60_000;
    const startTime = Date.now();
    expect(await runTimersUntil(tablet.sync(), 1000)).toMatchObject({ errorCode: 'timeout' });
    expect(Math.round((Date.now() - startTime) / 10_000)).toBe(3);
  });
});
