import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createJobFixture, createJpeg } from '../forms/formFixtures';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const { admin, field } = await server.createOrganisation();
const details = {
  name: 'Northfield',
  address: '1 Mill Lane',
  timeZone: 'Europe/London',
  currency: 'GBP',
  locale: 'en-GB',
};

test('sends changed details to devices with the next sync', async () => {
  await admin.put('/organisation', details);

  expect((await field.get('/sync/templates')).body.organisation).toMatchObject(details);
});

test.each([
  { timeZone: 'Mars/Olympus' },
  { timeZone: '' },
  { currency: 'pounds' },
  { locale: 'en_GB' },
  { name: ' ' },
])('refuses %j', async change => {
  expect((await admin.put('/organisation', { ...details, ...change })).status).toBe(400);
});

test('offers the default time zone, currency and locale as choices', async () => {
  const { timeZones, currencies, locales } = (await admin.get('/organisation/regional-choices'))
    .body;

  expect([...timeZones, ...currencies, ...locales].map(choice => choice.value)).toEqual(
    expect.arrayContaining(['UTC', 'USD', 'en-US']),
  );
});

test('stores a logo as a downscaled PNG', async () => {
  await admin.put('/organisation/logo', await createJpeg(1200, 400));

  const { bytes } = await field.get('/organisation/logo');

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 600, height: 200 });
});

test.each([
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>')],
  ['an image that decompresses beyond the pixel limit', await createJpeg(5001, 5001)],
])('refuses %s as a logo', async (_description, bytes) => {
  expect((await admin.put('/organisation/logo', bytes)).body.code).toBe('invalidImage');
});

test('removes the logo', async () => {
  await admin.put('/organisation/logo', await createJpeg());

  await admin.delete('/organisation/logo');

  expect((await admin.get('/organisation')).body.logoUpdatedAt).toBeNull();
});

test('reports the setup steps that are done', async () => {
  const { organisation } = await createJobFixture(server);

  expect((await organisation.admin.get('/organisation/setup')).body).toEqual({
    hasDetails: false,
    hasTemplate: true,
    hasCoworker: true,
    hasWorkflow: false,
    hasSubmittedForm: false,
    isDismissed: false,
  });
});
