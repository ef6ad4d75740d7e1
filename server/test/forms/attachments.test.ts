import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { saveForm, submitForm } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import {
  buildPhoto,
  createJobFixture,
  createJpeg,
  DRAWING,
  uploadAttachment,
} from './formFixtures';

const server = await createTestServer();
const { organisation, template, coworker, sendForm } = await createJobFixture(server);
const { field, office } = organisation;
const jpeg = await createJpeg();

async function uploadPhoto(formId = randomUUID(), content = jpeg) {
  const { remoteKey } = (await uploadAttachment(field, formId, 'photo', content)).body;
  return { formId, photoId: remoteKey };
}

test('returns the uploaded bytes as a download that cannot run', async () => {
  const { photoId } = await uploadPhoto();

  const response = await field.get(`/attachments/${photoId}`);

  expect(response.bytes).toEqual(jpeg);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'content-disposition': 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

test('accepts a repeated upload', async () => {
  const { formId, photoId } = await uploadPhoto();

  expect((await uploadAttachment(field, formId, 'photo', jpeg, photoId)).status).toBe(200);
});

test('refuses other content under an existing id', async () => {
  const { formId, photoId } = await uploadPhoto();

  const response = await uploadAttachment(field, formId, 'photo', await createJpeg(9), photoId);

  expect(response.body.code).toBe('attachmentConflict');
});

test.each([
  [
    'an SVG as a photo',
    'photo',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'),
  ],
  ['a truncated JPEG header', 'photo', jpeg.subarray(0, 20)],
  ['a photo over 2048 pixels', 'photo', await createJpeg(2049)],
  ['a photo as a signature', 'signature', jpeg],
] as const)('refuses %s', async (_description, kind, content) => {
  expect((await uploadAttachment(field, randomUUID(), kind, content)).body.code).toBe(
    'invalidAttachment',
  );
});

test("refuses an upload to another user's form", async () => {
  const { id } = await saveForm(field, template, {});

  expect((await uploadAttachment(coworker, id, 'photo', jpeg)).status).toBe(404);
});

test('refuses a form that names the attachment of another form', async () => {
  const { photoId } = await uploadPhoto();

  const response = await sendForm(field, 'save', randomUUID(), { photos: [buildPhoto(photoId)] });

  expect(response.body).toMatchObject({
    code: 'attachmentMissing',
    details: { attachmentIds: [photoId] },
  });
});

test('refuses a form that names a signature as a photo', async () => {
  const formId = randomUUID();
  const { remoteKey } = (await uploadAttachment(field, formId, 'signature', DRAWING)).body;

  const response = await sendForm(field, 'save', formId, { photos: [buildPhoto(remoteKey)] });

  expect(response.body.code).toBe('attachmentMissing');
});

test('measures the 20 MB limit on the stored bytes, not on the sizes that the device claims', async () => {
  const formId = randomUUID();
  const largeJpeg = Buffer.concat([jpeg, Buffer.alloc(10 * 1024 * 1024)]);
  const uploads = [await uploadPhoto(formId, largeJpeg), await uploadPhoto(formId, largeJpeg)];

  const response = await sendForm(field, 'save', formId, {
    photos: uploads.map(({ photoId }) => buildPhoto(photoId)),
  });

  expect(response.body.code).toBe('attachmentsTooLarge');
});

test("hides a draft's photo from the office", async () => {
  const { formId, photoId } = await uploadPhoto();
  await saveForm(field, template, { photos: [buildPhoto(photoId)] }, { id: formId });

  expect((await office.get(`/attachments/${photoId}`)).status).toBe(404);
});

test("shows a submitted form's photo to the office and not to another field user", async () => {
  const { formId, photoId } = await uploadPhoto();
  await submitForm(
    field,
    template,
    { customer: 'Ada', photos: [buildPhoto(photoId)] },
    { id: formId },
  );

  expect((await office.get(`/attachments/${photoId}`)).status).toBe(200);
  expect((await coworker.get(`/attachments/${photoId}`)).status).toBe(404);
});
