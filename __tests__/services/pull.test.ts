import { assignForm, rejectForm } from '../../dev/inMemoryServer/formWrites';
import { createPendingSubmit } from '../support/sync/createPendingSubmit';
import { createSyncFixture } from '../support/sync/createSyncFixture';
import { JOB_SHEET } from '../support/sync/jobSheet';

describe('pull', () => {
  test('downloads nothing when no revision changed', async () => {
    const { tablet, database, template, ann, countRequests } = await createSyncFixture();
    assignForm(database, template, ann);
    await tablet.sync();
    await tablet.sync();
    expect(countRequests('/sync/forms/batch')).toBe(1);
  });

  test('opens a returned form on a new device with its pinned template version', async () => {
    const { tablet, database, template, ann, addDevice } = await createSyncFixture();
    const formId = await tablet.createForm({ customer: 'Acme', serial: 'A17' });
    await tablet.workspace.submitForm(formId);
    await tablet.sync();
    const [section] = JOB_SHEET.sections;
    const fields = section.fields.filter(({ id }) => id !== 'serial');
    const withoutSerial = { ...JOB_SHEET, sections: [{ ...section, fields }], prefillMap: {} };
    database.publishTemplate('Job sheet', withoutSerial, template.id);
    rejectForm(database.getForm(formId), 'Missing photo', 'Meg Manager');

    const newDevice = await addDevice(ann);
    newDevice.setSwitches({ isAirplaneMode: true });
    expect(newDevice.inbox).toMatchObject([{ state: 'returned' }]);
    expect(await newDevice.readValues(formId)).toEqual({ customer: 'Acme', serial: 'A17' });
  });

  test('announces a returned form once', async () => {
    const { tablet, database, formId } = await createPendingSubmit();
    await tablet.sync();
    rejectForm(database.getForm(formId), 'Missing photo', 'Meg Manager');
    const results = [await tablet.sync(), await tablet.sync()];
    expect(results.map(result => result.returnedCount)).toEqual([1, 0]);
  });

  test('updates an open editor with changes from another device', async () => {
    const { tablet, ann, addDevice } = await createSyncFixture();
    const formId = await tablet.createForm();
    await tablet.sync();
    const editor = await tablet.openEditor(formId);
    const onChange = jest.fn();
    editor.store.subscribe(onChange);
    const computer = await addDevice(ann);
    await computer.setValues(formId, { notes: 'From the office' });
    await computer.sync();
    await tablet.sync();
    editor.setValue('customer', 'Acme');
    expect(onChange).toHaveBeenCalledTimes(2);
    expect(await tablet.readValues(formId)).toEqual({ customer: 'Acme', notes: 'From the office' });
  });
});

test('a follow-up of a cached form works offline and takes only the mapped values', async () => {
  const { tablet } = await createSyncFixture();
  const sourceId = await tablet.createForm({ customer: 'Acme', notes: 'Not mapped' });
  await tablet.workspace.submitForm(sourceId);
  await tablet.sync();
  tablet.setSwitches({ isAirplaneMode: true });
  const formId = await tablet.workspace.createFollowUp(sourceId);
  expect(await tablet.readValues(formId)).toEqual({ customer: 'Acme' });
});
