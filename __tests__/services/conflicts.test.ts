import { evaluateForm, verifySignatures } from '@triplicate/form-engine';
import { reassignForm } from '../../dev/inMemoryServer/formWrites';
import { createSyncFixture } from '../support/sync/createSyncFixture';
import { DRAWING } from '../support/sync/jobSheet';
import type { TestDevice } from '../support/sync/TestDevice';

/** One synced form that Ann has on her tablet and on her computer. */
async function createSharedForm() {
  const fixture = await createSyncFixture();
  const formId = await fixture.tablet.createForm({ customer: 'Acme', notes: 'Base' });
  await fixture.tablet.sync();
  return { ...fixture, formId, computer: await fixture.addDevice(fixture.ann) };
}

function signForm(device: TestDevice, formId: string) {
  return device.editForm(formId, editor => editor.saveSignature('signature', DRAWING, 'Cy'));
}

describe('a merge', () => {
  test('keeps the changes that two devices made to different fields', async () => {
    const { tablet, computer, database, formId } = await createSharedForm();
    await computer.setValues(formId, { serial: 'A17', notes: null });
    await computer.sync();
    await tablet.setValues(formId, { hours: '2' });
    await tablet.sync();
    expect(database.getForm(formId).values).toEqual({
      customer: 'Acme',
      serial: 'A17',
      hours: '2',
      total: '80.00',
    });
  });

  test('lets the local value win and audits the displaced one', async () => {
    const { tablet, computer, database, formId } = await createSharedForm();
    await computer.setValues(formId, { notes: 'Computer' });
    await computer.sync();
    await tablet.setValues(formId, { notes: 'Tablet' });
    await tablet.sync();
    const { values, auditEntries } = database.getForm(formId);
    expect(values.notes).toBe('Tablet');
    expect(auditEntries.at(-1)).toMatchObject({
      kind: 'merge',
      oldValue: 'Computer',
      newValue: 'Tablet',
    });
    expect(tablet.inbox[0].notice).toEqual({ kind: 'merged', replacedFieldCount: 1 });
  });

  test('keeps the photos of both devices', async () => {
    const { tablet, computer, formId } = await createSharedForm();
    await computer.addPhotos(formId);
    await computer.sync();
    await tablet.addPhotos(formId);
    await tablet.sync();
    expect((await tablet.readValues(formId)).photos).toHaveLength(2);
    expect(tablet.standIn.memory.files.size).toBe(2);
  });

  test('keeps the locked values of the side that signed', async () => {
    const { tablet, computer, database, formId } = await createSharedForm();
    await signForm(computer, formId);
    await computer.sync();
    await tablet.setValues(formId, { customer: 'Too late' });
    await tablet.sync();
    const { values, auditEntries } = database.getForm(formId);
    expect(values.customer).toBe('Acme');
    expect(auditEntries.at(-1)).toMatchObject({ kind: 'merge', oldValue: 'Too late' });
  });

  test('audits the return of a total to the value that was signed', async () => {
    const { tablet, computer, database, formId } = await createSharedForm();
    await computer.setValues(formId, { hours: '2' });
    await signForm(computer, formId);
    await computer.sync();
    await tablet.setValues(formId, { hours: '3' });
    await tablet.sync();
    const { auditEntries } = database.getForm(formId);
    expect(auditEntries.filter(({ fieldId }) => fieldId === 'total').at(-1)).toMatchObject({
      kind: 'merge',
      oldValue: '120.00',
      newValue: '80.00',
    });
  });

  test('still submits a form that stays complete', async () => {
    const { tablet, computer, database, formId } = await createSharedForm();
    await computer.setValues(formId, { serial: 'A17' });
    await computer.sync();
    await tablet.workspace.submitForm(formId);
    await tablet.sync();
    expect(database.getForm(formId)).toMatchObject({
      status: 'distributed',
      values: { serial: 'A17' },
    });
  });

  test('returns a form that became incomplete to the user', async () => {
    const { tablet, computer, formId } = await createSharedForm();
    await computer.setValues(formId, { callback: true });
    await computer.sync();
    await tablet.workspace.submitForm(formId);
    await tablet.sync();
    expect(tablet.inbox).toMatchObject([
      { state: 'draft', notice: { kind: 'incompleteAfterMerge' } },
    ]);
  });

  test('stores only the unsent audit entries, as a restart shows', async () => {
    const { tablet, computer, server, formId } = await createSharedForm();
    const editor = await tablet.openEditor(formId);
    editor.setValue('notes', 'Sent');
    await tablet.sync();
    await computer.setValues(formId, { serial: 'A17' });
    await computer.sync();
    editor.setValue('notes', 'Unsent');
    tablet.workspace.formsStore.subscribe(({ inbox }) => {
      server.switches.isOffline = inbox[0].notice?.kind === 'merged';
    });
    await tablet.sync();
    await tablet.restart();
    const noteEntries = (await tablet.readAuditEntries(formId)).filter(
      ({ fieldId }) => fieldId === 'notes',
    );
    expect(noteEntries.map(({ newValue }) => newValue)).toEqual(['Base', 'Sent', 'Unsent']);
  });

  test('cancels the deletion of a draft that was changed elsewhere', async () => {
    const { tablet, computer, formId } = await createSharedForm();
    await computer.setValues(formId, { serial: 'A17' });
    await computer.sync();
    await tablet.workspace.deleteForm(formId);
    await tablet.sync();
    expect(tablet.inbox).toMatchObject([{ id: formId, notice: { kind: 'deleteCancelled' } }]);
  });
});

describe('a conflict copy', () => {
  type SharedForm = Awaited<ReturnType<typeof createSharedForm>>;
  const remoteChanges = {
    submitted: ({ computer, formId }: SharedForm) => computer.workspace.submitForm(formId),
    deleted: ({ computer, formId }: SharedForm) => computer.workspace.deleteForm(formId),
    reassigned: ({ database, formId, bob }: SharedForm) =>
      reassignForm(database.getForm(formId), bob),
    bothSigned: ({ computer, formId }: SharedForm) => signForm(computer, formId),
  };

  async function createConflictCopy(reason: keyof typeof remoteChanges) {
    const fixture = await createSharedForm();
    const { tablet, computer, database, formId } = fixture;
    await remoteChanges[reason](fixture);
    await computer.sync();
    await tablet.setValues(formId, { notes: 'Unsynced' });
    await tablet.addPhotos(formId);
    await signForm(tablet, formId);
    await tablet.sync();
    const copy = [...database.forms.values()].find(form => form.isConflictCopy)!;
    return { ...fixture, copy };
  }

  test.each(['submitted', 'deleted', 'reassigned', 'bothSigned'] as const)(
    'keeps unsynced work when the reason is %s',
    async reason => {
      const { tablet, copy, formId } = await createConflictCopy(reason);
      expect(copy).toMatchObject({
        status: 'draft',
        sourceFormId: formId,
        values: { notes: 'Unsynced' },
      });
      expect(tablet.inbox.find(({ id }) => id === copy.id)?.notice).toEqual({
        kind: 'conflictCopy',
        reason,
      });
    },
  );

  test('has the audit entries that the original never received', async () => {
    const { copy } = await createConflictCopy('submitted');
    expect(copy.auditEntries.map(entry => entry.fieldId)).toEqual(['notes', 'photos', 'signature']);
  });

  test('has a valid signature over its copied photos', async () => {
    const { copy, template } = await createConflictCopy('submitted');
    expect(copy.signedAt).not.toBeNull();
    expect(verifySignatures(evaluateForm(template.compiled, copy.values))).toEqual([]);
  });

  test('keeps the clearing of a signature by someone who is no longer the owner', async () => {
    const { tablet, database, formId, ann, bob } = await createSharedForm();
    await signForm(tablet, formId);
    await tablet.sync();
    await tablet.editForm(formId, editor => editor.clearSignature('signature'));
    const original = database.getForm(formId);
    reassignForm(original, bob);
    original.assigneeId = ann.id;
    await tablet.sync();
    expect([...database.forms.values()].map(form => 'signature' in form.values)).toEqual([
      true,
      false,
    ]);
  });

  test('takes over an editor that is open', async () => {
    const { tablet, database, formId, bob } = await createSharedForm();
    const editor = await tablet.openEditor(formId);
    reassignForm(database.getForm(formId), bob);
    editor.setValue('notes', 'Before');
    await tablet.sync();
    editor.setValue('serial', 'After');
    const copyId = editor.identityStore.getState().formId;
    expect(copyId).not.toBe(formId);
    expect(await tablet.readValues(copyId)).toMatchObject({ notes: 'Before', serial: 'After' });
  });

  test('is not made when both devices submit the same values', async () => {
    const { tablet, computer, database, formId } = await createSharedForm();
    await computer.workspace.submitForm(formId);
    await computer.sync();
    await tablet.workspace.submitForm(formId);
    await tablet.sync();
    expect(database.forms.size).toBe(1);
    expect(tablet.inbox).toEqual([]);
  });
});
