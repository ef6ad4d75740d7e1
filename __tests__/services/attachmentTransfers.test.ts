import type { PhotoValue } from '@triplicate/form-engine';
import { AxiosError, type AxiosAdapter } from 'axios';
import { createSyncFixture, runTimersUntil } from '../support/sync/createSyncFixture';
import { DRAWING } from '../support/sync/jobSheet';

const TICK_MS = 100;

/** Attachment transfers share `bitsPerSecond` equally, and give up their share when they time out. */
function createSharedLink(httpAdapter: AxiosAdapter, bitsPerSecond: number) {
  const link = { bitsPerSecond, activeCount: 0, maxActiveCount: 0, timeoutCount: 0 };
  const adapter: AxiosAdapter = async config => {
    const deadline = Date.now() + config.timeout!;
    let remainingBits = 0;
    if (config.url!.startsWith('/attachments')) {
      remainingBits = (config.data ?? (await httpAdapter(config)).data).byteLength * 8;
    }
    link.activeCount += 1;
    link.maxActiveCount = Math.max(link.maxActiveCount, link.activeCount);
    while (remainingBits > 0 && Date.now() < deadline) {
      await new Promise(resolve => setTimeout(resolve, TICK_MS));
      remainingBits -= (link.bitsPerSecond * TICK_MS) / 1000 / link.activeCount;
    }
    link.activeCount -= 1;
    if (remainingBits > 0) {
      link.timeoutCount += 1;
      throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config);
    }
    return httpAdapter(config);
  };
  return { link, adapter };
}

async function createDeviceOnLink(bitsPerSecond: number) {
  const fixture = await createSyncFixture();
  const { link, adapter } = createSharedLink(fixture.server.httpAdapter, bitsPerSecond);
  const device = await fixture.addDevice(fixture.ann, adapter);

  async function createFormWithPhotos(count: number, minPhotoByteCount: number) {
    device.setSwitches({ minPhotoByteCount });
    const formId = await device.createForm({ customer: 'Acme' });
    await device.addPhotos(formId, count);
    return formId;
  }
  return { ...fixture, link, device, createFormWithPhotos };
}

test('at most four attachments are uploaded at a time', async () => {
  const { device, link, createFormWithPhotos } = await createDeviceOnLink(10_000_000);
  await createFormWithPhotos(6, 100_000);
  await runTimersUntil(device.sync());
  expect(link.maxActiveCount).toBe(4);
});

test('four 1 MB photos sync over 500 kbit/s, although four parallel uploads time out', async () => {
  const { device, link, database, createFormWithPhotos } = await createDeviceOnLink(500_000);
  const formId = await createFormWithPhotos(4, 1_000_000);
  await runTimersUntil(device.sync(), 1000);
  expect(link.timeoutCount).toBe(4);
  expect(database.getForm(formId).values.photos).toHaveLength(4);
});

test('four 1 MB photos are downloaded over 500 kbit/s', async () => {
  const { device, tablet } = await createDeviceOnLink(500_000);
  tablet.setSwitches({ minPhotoByteCount: 1_000_000 });
  await tablet.addPhotos(await tablet.createForm(), 4);
  await tablet.sync();
  await runTimersUntil(device.sync(), 1000);
  expect(device.standIn.memory.files.size).toBe(4);
});

test('a photo that always times out does not block another form', async () => {
  const { device, database, createFormWithPhotos } = await createDeviceOnLink(500_000);
  await createFormWithPhotos(1, 3_000_000);
  const smallFormId = await createFormWithPhotos(1, 1_000_000);
  await runTimersUntil(device.sync(), 1000);
  expect([...database.forms.keys()]).toEqual([smallFormId]);
});

test('progress counts attachments and forms', async () => {
  const { tablet } = await createSyncFixture();
  await tablet.addPhotos(await tablet.createForm(), 2);
  const reports = new Set();
  tablet.workspace.syncStore.subscribe(({ progress }) => {
    reports.add(progress && `${progress.completedCount} of ${progress.totalCount}`);
  });
  await tablet.sync();
  expect([...reports]).toEqual([null, '0 of 3', '1 of 3', '2 of 3', '3 of 3']);
});

test('a photo that is removed before the sync is neither uploaded nor kept', async () => {
  const { tablet, database } = await createSyncFixture();
  const formId = await tablet.createForm();
  await tablet.addPhotos(formId);
  const [photo] = (await tablet.readValues(formId)).photos as PhotoValue[];
  await tablet.editForm(formId, editor => editor.removePhoto('photos', photo.id));
  await tablet.sync();
  expect([database.attachments.size, tablet.standIn.memory.files.size]).toEqual([0, 0]);
});

test('a missing file is reported on its form', async () => {
  const { tablet } = await createSyncFixture();
  await tablet.addPhotos(await tablet.createForm());
  tablet.standIn.memory.files.clear();
  await tablet.sync();
  expect(tablet.inbox[0].syncError?.code).toBe('attachmentUnreadable');
});

test('the missing file of a cleared signature does not block its form', async () => {
  const { tablet, database } = await createSyncFixture();
  const formId = await tablet.createForm({ customer: 'Acme' });
  await tablet.editForm(formId, async editor => {
    await editor.saveSignature('signature', DRAWING, null);
    editor.clearSignature('signature');
  });
  tablet.standIn.memory.files.clear();
  await tablet.sync();
  expect(database.forms.has(formId)).toBe(true);
});

test('a form whose signature was refused as damaged syncs once the signature is cleared', async () => {
  const { tablet, server, database } = await createSyncFixture();
  const formId = await tablet.createForm({ customer: 'Acme' });
  await tablet.editForm(formId, editor => editor.saveSignature('signature', DRAWING, null));
  server.switches.refusal = { pathPart: '/attachments', status: 422, code: 'invalidAttachment' };
  await tablet.sync();
  expect(tablet.inbox[0].syncError?.code).toBe('invalidAttachment');

  await tablet.editForm(formId, editor => editor.clearSignature('signature'));
  await tablet.sync();

  expect(database.forms.has(formId)).toBe(true);
});

test('an attachment that the server has lost is uploaded again', async () => {
  const { tablet, database } = await createSyncFixture();
  const formId = await tablet.createForm();
  await tablet.addPhotos(formId);
  await tablet.sync();
  database.attachments.clear();
  await tablet.setValues(formId, { notes: 'After the restore' });
  await tablet.sync();
  await tablet.sync();
  expect(database.getForm(formId).values.notes).toBe('After the restore');
});
