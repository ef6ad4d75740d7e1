import {
  listUnsavedEdits,
  readUnsavedEdits,
  writeUnsavedEdits,
} from '../../src/services/resources/unsavedEdits';
import { createSyncFixture } from '../support/sync/createSyncFixture';

test('reads template edits under the key that version 1.1 wrote', async () => {
  const { tablet } = await createSyncFixture();
  const workingCopy = {
    record: { id: 'timesheet' },
    draft: { name: 'Hours' },
    unconfirmedDraft: null,
  };
  tablet.workspace.resources.writeJson('unsavedTemplate/timesheet', workingCopy);
  await tablet.workspace.saveNow();
  await tablet.restart();

  const edits = await readUnsavedEdits(tablet.workspace.resources, 'template', 'timesheet');

  expect(edits).toEqual(workingCopy);
});

test('separates a template and its workflow, which share an id', async () => {
  const { tablet } = await createSyncFixture();
  const { resources } = tablet.workspace;
  writeUnsavedEdits(resources, 'template', 'timesheet', 'template edits');
  writeUnsavedEdits(resources, 'workflow', 'timesheet', 'workflow edits');

  expect(await listUnsavedEdits(resources, 'template')).toEqual(['template edits']);
});

test('omits removed edits from the list', async () => {
  const { tablet } = await createSyncFixture();
  const { resources } = tablet.workspace;
  writeUnsavedEdits(resources, 'workflow', 'timesheet', 'workflow edits');

  writeUnsavedEdits(resources, 'workflow', 'timesheet', null);

  expect(await listUnsavedEdits(resources, 'workflow')).toEqual([]);
});
