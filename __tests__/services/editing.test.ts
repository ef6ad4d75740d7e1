import { compileTemplate, getFieldValue, LIMITS, type PhotoValue } from '@triplicate/form-engine';
import { createStandInDevice } from '../../dev/standIns/createStandInDevice';
import { COMMIT_DELAY_MS } from '../../src/services/editing/createEditSession';
import { createTrialSession } from '../../src/services/editing/createTrialSession';
import { MAX_FIX_AGE_MS } from '../../src/services/editing/PositionTracker';
import type { LocationFix } from '../../src/platform/PlatformAdapters';
import { createSyncFixture } from '../support/sync/createSyncFixture';
import { DRAWING, JOB_SHEET } from '../support/sync/jobSheet';

async function openDraft(values = {}) {
  const fixture = await createSyncFixture();
  const { tablet } = fixture;
  const formId = await tablet.createForm(values);
  const editor = await tablet.openEditor(formId);
  return { ...fixture, formId, editor, readEntries: () => tablet.readAuditEntries(formId) };
}

describe('the audit trail', () => {
  test('has one entry for the keystrokes before a pause', async () => {
    const { editor, readEntries } = await openDraft();
    ['A', 'Ac', 'Acme'].forEach(text => editor.setValue('customer', text));
    await jest.advanceTimersByTimeAsync(COMMIT_DELAY_MS);
    expect(await readEntries()).toMatchObject([
      { oldValue: null, newValue: 'Acme', userName: 'Ann Archer' },
    ]);
  });

  test('includes calculated fields', async () => {
    const { readEntries } = await openDraft({ hours: '2' });
    expect(await readEntries()).toMatchObject([
      { fieldId: 'hours' },
      { fieldId: 'total', newValue: '80.00' },
    ]);
  });

  test('holds only the changed rows of a table', async () => {
    const rows = [
      { id: 'a', cells: { name: 'Valve' } },
      { id: 'b', cells: { name: 'Pump' } },
    ];
    const { tablet, formId, readEntries } = await openDraft({ parts: rows });
    const changedRow = { id: 'b', cells: { name: 'Fan' } };
    await tablet.setValues(formId, { parts: [rows[0], changedRow] });
    expect((await readEntries())[1]).toMatchObject({ oldValue: [rows[1]], newValue: [changedRow] });
  });

  test('keeps its order when the clock is set back, and shows the time of receipt', async () => {
    const { tablet, editor, formId, readEntries } = await openDraft({ notes: 'First' });
    editor.closeSession();
    const trueTime = new Date();
    jest.setSystemTime(new Date('2001-01-01T00:00:00Z'));
    await tablet.setValues(formId, { notes: 'Second' });
    jest.setSystemTime(trueTime);
    await tablet.sync();
    expect(await readEntries()).toMatchObject([
      { newValue: 'First' },
      { newValue: 'Second', at: '2001-01-01T00:00:00.000Z', receivedAt: trueTime.toISOString() },
    ]);
  });

  test('is available offline on another device', async () => {
    const { tablet, ann, formId, addDevice } = await openDraft({ notes: 'First' });
    await tablet.sync();
    const computer = await addDevice(ann);
    computer.setSwitches({ isAirplaneMode: true });
    await computer.restart();
    expect(await computer.readAuditEntries(formId)).toMatchObject([{ newValue: 'First' }]);
  });
});

describe('the position', () => {
  async function editWithFixOfAge(ageMs: number) {
    const { tablet } = await createSyncFixture();
    const fix: LocationFix = { lat: 51.5, lon: -0.1, accuracyM: 8, timestamp: Date.now() - ageMs };
    jest.spyOn(tablet.standIn.adapters.location, 'watchPosition').mockImplementation(onFix => {
      onFix(fix);
      return () => {};
    });
    tablet.setSwitches({ isAirplaneMode: true });
    return tablet.readAuditEntries(await tablet.createForm({ customer: 'Acme' }));
  }

  test('is recorded offline', async () => {
    expect(await editWithFixOfAge(1000)).toMatchObject([{ lat: 51.5, lon: -0.1, accuracyM: 8 }]);
  });

  test('is null when the last fix is two minutes old', async () => {
    expect(await editWithFixOfAge(MAX_FIX_AGE_MS)).toMatchObject([{ lat: null, lon: null }]);
  });

  test.each(['silent', 'denied'] as const)(
    'delays no edit and no submit when location is %s',
    async location => {
      const { tablet, database } = await createSyncFixture();
      tablet.setSwitches({ location });
      const formId = await tablet.createForm({ customer: 'Acme', serial: 'A17', notes: 'Done' });
      await tablet.workspace.submitForm(formId);
      await tablet.sync();
      expect(database.getForm(formId).auditEntries.map(({ lat }) => lat)).toEqual([
        null,
        null,
        null,
      ]);
    },
  );

  test('is not watched in the background', async () => {
    const { tablet } = await createSyncFixture();
    const stopWatching = jest.fn();
    jest.spyOn(tablet.standIn.adapters.location, 'watchPosition').mockReturnValue(stopWatching);
    await tablet.openEditor(
      await tablet.workspace.createDraft(tablet.workspace.accountStore.getState().templates[0].id),
    );
    tablet.workspace.setForeground(false);
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });
});

describe('a signature', () => {
  async function openSignedDraft() {
    const fixture = await openDraft({ customer: 'Acme' });
    await fixture.editor.saveSignature('signature', DRAWING, 'Cy');
    return fixture;
  }

  test('locks only the locked fields', async () => {
    const { tablet, editor, formId } = await openSignedDraft();
    editor.setValue('customer', 'Changed');
    editor.setValue('notes', 'Allowed');
    expect(await tablet.readValues(formId)).toMatchObject({ customer: 'Acme', notes: 'Allowed' });
  });

  test('cannot be saved while a locked field is missing', async () => {
    const { editor } = await openDraft();
    await expect(editor.saveSignature('signature', DRAWING, null)).rejects.toThrow('incomplete');
  });

  test('that the owner clears stays in the history with its drawing', async () => {
    const { tablet, editor, database, readEntries } = await openSignedDraft();
    editor.clearSignature('signature');
    await tablet.sync();
    const [attachmentId] = database.attachments.keys();
    expect((await readEntries()).at(-1)).toMatchObject({
      oldValue: { id: attachmentId },
      newValue: null,
    });
  });

  test('cannot be cleared by a co-worker', async () => {
    const { tablet, bob, formId, addDevice } = await openSignedDraft();
    await tablet.workspace.handOverForm(formId, bob.id, null);
    await tablet.sync();
    const bobsPhone = await addDevice(bob);
    await bobsPhone.editForm(formId, editor => editor.clearSignature('signature'));
    expect(await bobsPhone.readValues(formId)).toHaveProperty('signature');
  });
});

describe('photo limits', () => {
  test('refuse an eleventh photo in a field', async () => {
    const { tablet, editor, formId } = await openDraft();
    await tablet.addPhotos(formId, 10);
    expect(await editor.addPhoto('photos', await tablet.standIn.createPhoto())).toEqual({
      status: 'tooManyPhotos',
    });
    expect(tablet.standIn.memory.files.size).toBe(10);
  });

  test('keep room for signatures within 20 MB', async () => {
    const { tablet, editor, formId } = await openDraft();
    tablet.setSwitches({ minPhotoByteCount: 9.75 * 1024 * 1024 });
    await tablet.addPhotos(formId);
    expect(await editor.addPhoto('photos', await tablet.standIn.createPhoto())).toEqual({
      status: 'formTooLarge',
    });
  });
});

test('text over the length limit is not entered, so it cannot block the audit trail', async () => {
  const { tablet, formId } = await openDraft({ notes: 'x'.repeat(LIMITS.textLength + 1) });
  expect(await tablet.readAuditEntries(formId)).toEqual([]);
});

test('a keystroke does not update the Inbox', async () => {
  const { tablet, editor } = await openDraft({ customer: 'A' });
  const onChange = jest.fn();
  tablet.workspace.formsStore.subscribe(onChange);
  editor.setValue('customer', 'Ac');
  expect(onChange).not.toHaveBeenCalled();
});

test('a trial session displays its photo and stores no document', async () => {
  const { adapters, memory, createPhoto } = createStandInDevice();
  const trial = createTrialSession({
    template: compileTemplate(JOB_SHEET),
    platformAdapters: adapters,
  });
  await trial.addPhoto('photos', await createPhoto());
  const [photo] = getFieldValue(trial.store.getState().formState, 'photos') as PhotoValue[];
  expect(await trial.getPhotoUri(photo.id)).toMatch(/^data:image/);
  expect(memory.entries.size).toBe(0);
});
