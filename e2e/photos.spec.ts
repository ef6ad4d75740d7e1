import type { Locator } from '@playwright/test';
import type { PhotoValue } from '@triplicate/form-engine';
import sharp from 'sharp';
import { publishTemplate } from '../dev/demo/templates';
import type { AppDriver } from './support/AppDriver';
import { EditorDriver } from './support/EditorDriver';
import { defineSections, submitAndLoadForm } from './support/editorFixtures';
import { expect } from './support/fixtures';
import { test } from './support/productionConsole';

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const UPRIGHT_SIZE = { width: 600, height: 400 };

/** A JPEG that is white with a black top-left corner once its EXIF `orientation` is applied. */
async function createPhotoFile(orientation: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">
    <rect width="600" height="400" fill="white"/><rect width="240" height="160"/></svg>`;
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(Buffer.from(svg))
    .withMetadata({ orientation: inverse })
    .jpeg()
    .toBuffer();
  const storedPixels = await sharp(tagged).autoOrient().png().toBuffer();
  const buffer = await sharp(storedPixels).withMetadata({ orientation }).jpeg().toBuffer();
  return { name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** The index of the darkest quarter, counted from the top left in reading order. */
async function findDarkestQuarter(element: Locator): Promise<number> {
  const image = sharp(await element.screenshot());
  const levels = [...(await image.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer())];
  return Math.max(...levels) - Math.min(...levels) > 50 ? levels.indexOf(Math.min(...levels)) : -1;
}

/** The first quantisation table of a JPEG, which its encoder scales by the quality. */
function readQuantizationTable(jpeg: Buffer): number[] {
  const start = jpeg.indexOf(Buffer.from([0xff, 0xdb])) + 5;
  return [...jpeg.subarray(start, start + 64)];
}

async function choosePhoto(app: AppDriver, file: Awaited<ReturnType<typeof createPhotoFile>>) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Gallery'),
  ]);
  await chooser.setFiles(file);
}

test.beforeEach(async ({ app, organisation: { users } }) => {
  const definition = defineSections([{ id: 'photos', label: 'Photos', type: 'photo' }]);
  await publishTemplate(users.admin.api, { name: 'Survey', definition });
  await app.signIn(users.field);
  await new EditorDriver(app).createForm('Survey');
});

test('a large PNG is uploaded as a JPEG of 2048 px at quality 0.8', async ({
  app,
  organisation: { users },
}) => {
  const image = sharp({ create: { width: 4096, height: 1024, channels: 3, background: 'teal' } });
  const buffer = await image.png().toBuffer();
  await choosePhoto(app, { name: 'panorama.png', mimeType: 'image/png', buffer });
  await app.pressButton('Save photo');

  const form = await submitAndLoadForm(app, users.field.api);
  const [{ id }] = form.values.photos as PhotoValue[];
  const { bytes } = await users.field.api.download('/attachments/{id}', { path: { id } });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 512 });
  expect(readQuantizationTable(Buffer.from(bytes))).toEqual(
    readQuantizationTable(await image.jpeg({ quality: 80 }).toBuffer()),
  );
});

test('a photo in each EXIF orientation is upright, and keeps a mark in its top-left corner', async ({
  app,
  page,
  organisation: { users },
}) => {
  const canvas = page.getByRole('img', { name: 'Photo to draw on' });

  for (const orientation of ORIENTATIONS) {
    await choosePhoto(app, await createPhotoFile(orientation));
    await expect.poll(() => findDarkestQuarter(canvas), `orientation ${orientation}`).toBe(0);
    await app.drawStroke(canvas, [[0.1, 0.1]]);
    await app.pressButton('Save photo');
  }

  const form = await submitAndLoadForm(app, users.field.api);
  const points = [expect.closeTo(60, -1), expect.closeTo(40, -1)];
  expect(form.values.photos as PhotoValue[]).toMatchObject(
    ORIENTATIONS.map(() => ({ ...UPRIGHT_SIZE, annotations: [{ points }] })),
  );
});
