import type { PhotoValue } from '@triplicate/form-engine';
import { DocumentStore, WRITE_RETRY_DELAY_MS } from '../../src/services/storage/DocumentStore';
import { createStandInDevice } from '../../dev/standIns/createStandInDevice';
import { createSyncFixture, runTimersUntil } from '../support/sync/createSyncFixture';
import { DRAWING } from '../support/sync/jobSheet';

describe('a large document', () => {
  const emojiText = '😀'.repeat(700_000);

  async function storeLargeDocument() {
    const { adapters, memory } = createStandInDevice();
    const documents = await DocumentStore.openStore(adapters.keyValueStorage);
    documents.writeDocument('key', emojiText);
    await documents.flushWrites();
    return { adapters, memory, documents };
  }

  test('is read back although reads over 2 MB fail', async () => {
    const { adapters } = await storeLargeDocument();
    const reopened = await DocumentStore.openStore(adapters.keyValueStorage);
    expect((await reopened.readDocument('key')) === emojiText).toBe(true);
  });

  test('is never split inside a surrogate pair', async () => {
    const { memory } = await storeLargeDocument();
    const brokenParts = [...memory.entries.values()].filter(
      part => Buffer.from(part).toString() !== part,
    );
    expect(brokenParts.length).toBe(0);
  });

  test('leaves no parts behind when it is removed', async () => {
    const { memory, documents } = await storeLargeDocument();
    documents.writeDocument('key', null);
    await documents.flushWrites();
    expect(memory.entries.size).toBe(0);
  });
});

describe('after the process is killed', () => {
  async function killWhileTyping() {
    const { tablet } = await createSyncFixture();
    const formId = await tablet.createForm();
    const editor = await tablet.openEditor(formId);
    editor.setValue('customer', 'Pump 7');
    await jest.advanceTimersByTimeAsync(0);
    tablet.setSwitches({ writeDelayMs: 500 });
    void editor.addPhoto('photos', await tablet.standIn.createPhoto());
    await jest.advanceTimersByTimeAsync(100);
    tablet.setSwitches({ writeDelayMs: 0 });
    await tablet.restart();
    return { tablet, formId };
  }

  test('the same form reopens with the typed text and no empty attachment', async () => {
    const { tablet, formId } = await killWhileTyping();
    expect(tablet.workspace.getLastOpenFormId()).toBe(formId);
    expect(await tablet.readValues(formId)).toEqual({ customer: 'Pump 7' });
  });

  test('a form that was not reopened is not offered at a later start', async () => {
    const { tablet } = await killWhileTyping();
    await tablet.workspace.saveNow();
    await tablet.restart();
    expect(tablet.workspace.getLastOpenFormId()).toBeNull();
  });

  test('the interrupted edit is audited', async () => {
    const { tablet, formId } = await killWhileTyping();
    expect(await tablet.readAuditEntries(formId)).toMatchObject([{ newValue: 'Pump 7' }]);
  });

  test('a form that was closed does not reopen', async () => {
    const { tablet } = await createSyncFixture();
    await tablet.createForm({ customer: 'Acme' });
    await jest.advanceTimersByTimeAsync(0);
    await tablet.restart();
    expect(tablet.workspace.getLastOpenFormId()).toBeNull();
  });
});

describe('further keystrokes in a field', () => {
  async function startTyping() {
    const { tablet } = await createSyncFixture();
    const formId = await tablet.createForm({ notes: 'Side gate' });
    const editor = await tablet.openEditor(formId);
    async function typeCustomer(text: string | null): Promise<void> {
      editor.setValue('customer', text);
      await jest.advanceTimersByTimeAsync(0);
    }
    await typeCustomer('P');
    return { tablet, formId, editor, typeCustomer };
  }

  test('write only the changed value', async () => {
    const { tablet, typeCustomer } = await startTyping();
    const setMany = jest.spyOn(tablet.standIn.adapters.keyValueStorage, 'setMany');
    await typeCustomer('Pu');
    expect(setMany.mock.calls.flatMap(([entries]) => Object.values(entries))).toEqual([
      '[["customer","Pu"]]',
    ]);
  });

  test('survive a kill, and are audited', async () => {
    const { tablet, formId, typeCustomer } = await startTyping();
    await typeCustomer('Pu');
    await tablet.restart();
    expect(await tablet.readValues(formId)).toEqual({ notes: 'Side gate', customer: 'Pu' });
    expect((await tablet.readAuditEntries(formId)).at(-1)).toMatchObject({ newValue: 'Pu' });
  });

  test('leave a cleared field empty after a kill', async () => {
    const { tablet, formId, typeCustomer } = await startTyping();
    await typeCustomer(null);
    await tablet.restart();
    expect(await tablet.readValues(formId)).toEqual({ notes: 'Side gate' });
  });

  test('do not override a later edit after a kill', async () => {
    const { tablet, formId, editor, typeCustomer } = await startTyping();
    await typeCustomer('Pu');
    editor.commitEdits();
    await typeCustomer('Valve');
    await tablet.restart();
    expect(await tablet.readValues(formId)).toEqual({ notes: 'Side gate', customer: 'Valve' });
  });
});

describe('on a full disk', () => {
  async function typeOnFullDisk() {
    const fixture = await createSyncFixture();
    const formId = await fixture.tablet.createForm({ customer: 'Stored' });
    fixture.tablet.setSwitches({ isStorageFull: true });
    await fixture.tablet.setValues(formId, { customer: 'Typed' });
    return { ...fixture, formId };
  }

  test('the warning persists across retries', async () => {
    const { tablet } = await typeOnFullDisk();
    await jest.advanceTimersByTimeAsync(5 * WRITE_RETRY_DELAY_MS);
    expect(tablet.syncStatus.hasSaveFailed).toBe(true);
  });

  test('the last stored value stays intact', async () => {
    const { tablet, formId } = await typeOnFullDisk();
    await tablet.restart();
    expect(await tablet.readValues(formId)).toEqual({ customer: 'Stored' });
  });

  test('the typed value is stored by the next retry that has space', async () => {
    const { tablet, formId } = await typeOnFullDisk();
    tablet.setSwitches({ isStorageFull: false });
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(tablet.syncStatus.hasSaveFailed).toBe(false);
    await tablet.restart();
    expect(await tablet.readValues(formId)).toEqual({ customer: 'Typed' });
  });

  test('a request that cannot be stored is not sent', async () => {
    const { tablet, database } = await typeOnFullDisk();
    await tablet.sync();
    expect(database.forms.size).toBe(0);
    expect(tablet.inbox[0].syncError?.code).toBe('storageFailed');
  });

  test('a photo is refused and leaves no value', async () => {
    const { tablet, formId } = await typeOnFullDisk();
    const editor = await tablet.openEditor(formId);
    expect(await editor.addPhoto('photos', await tablet.standIn.createPhoto())).toEqual({
      status: 'storageFailed',
    });
    expect(await tablet.readValues(formId)).toEqual({ customer: 'Typed' });
  });
});

test('a photo and two signatures saved during slow writes all reach the server', async () => {
  const { tablet, database } = await createSyncFixture();
  const formId = await tablet.createForm({ customer: 'Acme' });
  const editor = await tablet.openEditor(formId);
  const photo = await tablet.standIn.createPhoto();
  const photoBytes = tablet.standIn.memory.pickerCache.get(photo.uri)!;
  const witnessDrawing = { ...DRAWING, strokes: [[1, 2, 3, 4]] };
  tablet.setSwitches({ writeDelayMs: 500 });
  await runTimersUntil(
    Promise.all([
      editor.addPhoto('photos', photo),
      editor.saveSignature('signature', DRAWING, null),
      editor.saveSignature('witness', witnessDrawing, null),
    ]).then(tablet.workspace.saveNow),
  );
  tablet.setSwitches({ writeDelayMs: 0 });
  await tablet.restart();
  await tablet.sync();
  expect([...database.attachments.values()].map(({ bytes }) => Buffer.from(bytes))).toEqual(
    [photoBytes, JSON.stringify(DRAWING), JSON.stringify(witnessDrawing)].map(content =>
      Buffer.from(content),
    ),
  );
  expect(Object.keys(database.getForm(formId).values)).toEqual([
    'customer',
    'photos',
    'signature',
    'witness',
  ]);
});

test('a submit waits for a photo that is still being written', async () => {
  const { tablet, database } = await createSyncFixture();
  const formId = await tablet.createForm({ customer: 'Acme' });
  const editor = await tablet.openEditor(formId);
  tablet.setSwitches({ writeDelayMs: 500 });
  void editor.addPhoto('photos', await tablet.standIn.createPhoto());
  await runTimersUntil(tablet.workspace.submitForm(formId).then(() => tablet.sync()));
  expect(database.getForm(formId).values.photos).toHaveLength(1);
});

test("a photo displays and uploads from a relative path after the picker's cache is emptied", async () => {
  const { tablet, database } = await createSyncFixture();
  const formId = await tablet.createForm();
  await tablet.addPhotos(formId);
  const { pickerCache, entries } = tablet.standIn.memory;
  pickerCache.clear();
  await tablet.restart();
  const [photo] = (await tablet.readValues(formId)).photos as PhotoValue[];
  expect([...entries.values()].join()).not.toContain('file:');
  expect(await (await tablet.openEditor(formId)).getPhotoUri(photo.id)).toMatch(/^data:image/);
  await tablet.sync();
  expect(database.attachments.has(photo.id)).toBe(true);
});

test('a keystroke writes only the key of its form', async () => {
  const { tablet } = await createSyncFixture();
  const formId = await tablet.createForm({ customer: 'Acme' });
  const editor = await tablet.openEditor(formId);
  await tablet.workspace.saveNow();
  const setMany = jest.spyOn(tablet.standIn.adapters.keyValueStorage, 'setMany');
  editor.setValue('notes', 'a');
  await tablet.workspace.saveNow();
  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    expect.stringContaining(`/forms/${formId}`),
  ]);
});

describe('a form with 15,000 audit entries and 3 MB of strokes', () => {
  async function createLargeForm() {
    const fixture = await createSyncFixture();
    const { tablet } = fixture;
    const formId = await tablet.createForm();
    await tablet.addPhotos(formId);
    const [photo] = (await tablet.readValues(formId)).photos as PhotoValue[];
    const points = Array.from({ length: 100_000 }, (_item, index) => 1000.25 + (index % 999));
    await tablet.editForm(formId, editor => {
      for (let index = 0; index < 14_998; index += 1) {
        editor.setValue('notes', `Edit ${index}`);
        editor.commitEdits();
      }
      editor.setAnnotations(
        'photos',
        photo.id,
        Array(4).fill({ kind: 'stroke', color: 'red', points }),
      );
    });
    return { ...fixture, formId };
  }

  test('loads among 300 forms although reads over 2 MB fail', async () => {
    const { tablet, formId } = await createLargeForm();
    for (let index = 1; index < 300; index += 1) {
      await tablet.createForm({ customer: `Customer ${index}` });
    }
    await tablet.restart();
    expect(tablet.inbox.length).toBe(300);
    expect((await tablet.readAuditEntries(formId)).length).toBe(15_000);
  });

  test('is sent in several requests, in order', async () => {
    const { tablet, database, formId, countRequests } = await createLargeForm();
    await tablet.sync();
    const { auditEntries } = database.getForm(formId);
    expect(countRequests('/save')).toBeGreaterThan(5);
    expect(auditEntries.filter((entry, index) => entry.sequence === index).length).toBe(15_000);
  });
});
