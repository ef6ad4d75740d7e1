import { scene } from './scene';

scene('date picker', async ({ app, page, demo, capture }) => {
  await app.signIn(demo.users.field);
  await app.pressButton(/Harbour View Hotel/);
  await app.pressButton(/^Visit date/);
  await page.getByLabel('Day, month and year').fill('2027-03-17');
  await capture('date-picker');
});
