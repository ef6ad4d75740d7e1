import type { TemplateDefinition } from '@triplicate/form-engine';
import sharp from 'sharp';
import type { Organisation } from '../dev/demo/organisation';
import { publishTemplate } from '../dev/demo/templates';
import { stackFields } from './support/acceptanceTemplates';
import type { AppDriver } from './support/AppDriver';
import { EditorDriver } from './support/EditorDriver';
import { expect } from './support/fixtures';
import { test } from './support/productionConsole';

test('the console starts without a network after one visit', async ({
  app,
  page,
  context,
  organisation,
}) => {
  await app.signIn(organisation.users.office);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await app.open('inbox');

  await expect(page.getByText('No forms to process')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('a second tab takes over only after the first has closed', async ({
  app,
  page,
  context,
  organisation,
}) => {
  await app.signIn(organisation.users.office);
  const secondPage = await context.newPage();
  await secondPage.goto('/app/');
  await expect(secondPage.getByText(/another (tab|window)/i).first()).toBeVisible();

  await page.close();

  await expect(secondPage.getByText('No forms to process')).toBeVisible();
});

const fieldworkDefinition: TemplateDefinition = {
  signLockedFieldIds: [],
  sections: [
    {
      id: 'site',
      title: 'Site',
      fields: stackFields([
        { id: 'visit_date', label: 'Visit date', type: 'date' },
        { id: 'location', label: 'Location', type: 'gps' },
        { id: 'photos', label: 'Photos', type: 'photo' },
      ]),
    },
  ],
};

async function openFieldworkForm(app: AppDriver, { users }: Organisation) {
  await publishTemplate(users.admin.api, { name: 'Fieldwork', definition: fieldworkDefinition });
  await app.signIn(users.field);
  await new EditorDriver(app).createForm('Fieldwork');
}

async function submitForm(app: AppDriver, { users }: Organisation) {
  await app.pressButton('Submit');
  await expect(app.page.getByText('No forms to process')).toBeVisible();
  const { submitted } = await users.field.api.get('/sync/forms');
  return users.field.api.get('/forms/{id}', { path: { id: submitted[0].id } });
}

/** A 2400 × 1200 photo that displays with a black top-left corner, stored in an EXIF orientation. */
async function createMarkedPhoto(orientation: number) {
  const mark = { create: { width: 400, height: 400, channels: 3, background: 'black' } } as const;
  const upright = await sharp({
    create: { width: 2400, height: 1200, channels: 3, background: 'white' },
  })
    .composite([{ input: mark, gravity: 'northwest' }])
    .jpeg()
    .toBuffer();
  // Orientations 6 and 8 undo each other; every other one undoes itself.
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(upright).withMetadata({ orientation: inverse }).toBuffer();
  const stored = await sharp(tagged).autoOrient().toBuffer();
  const buffer = await sharp(stored).withMetadata({ orientation }).toBuffer();
  return { name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
}

test('photos in each EXIF orientation are uploaded upright and downscaled', async ({
  app,
  page,
  organisation,
}) => {
  const files = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(createMarkedPhoto));
  await openFieldworkForm(app, organisation);

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton('Gallery'),
  ]);
  await fileChooser.setFiles(files);
  await expect(page.getByRole('button', { name: 'Open photo 8 of 8' })).toBeVisible();
  const { values } = await submitForm(app, organisation);

  expect(values.photos).toHaveLength(8);
  for (const { id } of values.photos) {
    const { bytes } = await organisation.users.field.api.download('/attachments/{id}', {
      path: { id },
    });
    const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
    expect({ width: info.width, height: info.height, isTopLeftMarked: data[0] < 50 }).toEqual({
      width: 2048,
      height: 1024,
      isTopLeftMarked: true,
    });
  }
});

test.describe('in Auckland, with the location granted', () => {
  test.use({
    timezoneId: 'Pacific/Auckland',
    geolocation: { latitude: -36.85, longitude: 174.76, accuracy: 12 },
    permissions: ['geolocation'],
  });

  test('the day chosen in the calendar is stored as that day', async ({
    app,
    page,
    organisation,
  }) => {
    await openFieldworkForm(app, organisation);

    await app.pressButton(/^Visit date/);
    await page.getByLabel('Day, month and year').fill('2027-03-15');
    await app.pressButton(/ 1 March 2027/);

    expect((await submitForm(app, organisation)).values.visit_date).toBe('2027-03-01');
  });

  test("a GPS field stores the browser's position", async ({ app, page, organisation }) => {
    await openFieldworkForm(app, organisation);

    await app.pressButton(/^Location/);
    await expect(page.getByText(/36\.85/)).toBeVisible();

    expect((await submitForm(app, organisation)).values.location).toMatchObject({
      lat: -36.85,
      lon: 174.76,
      accuracyM: 12,
    });
  });
});
