import type { Organisation } from '../dev/demo/organisation';
import type { AppDriver } from './support/AppDriver';
import { EditorDriver } from './support/EditorDriver';
import { expect, test } from './support/fixtures';
import { OfficeDriver } from './support/OfficeDriver';
import { JOB_FIELDS, publishJobTemplate } from './support/officeFixtures';

test.describe('lookup list:', () => {
  const CUSTOMERS_CSV = 'Name;Call-out fee\nCafé Müller;38,50\nCanal Mills;62,00\n';

  async function importCustomers(app: AppDriver, organisation: Organisation) {
    await app.signIn(organisation.users.office, 'lookup-lists');
    await app.pressButton('Import a list');
    await new OfficeDriver(app).chooseFile('customers.csv', CUSTOMERS_CSV);
    await app.pressButton('Import 2 rows');
    await expect(app.page.getByText('Name, Call-out fee')).toBeVisible();

    const [list] = await organisation.users.office.api.get('/lookup-lists');
    const lookup = {
      listId: list.id,
      valueColumn: 'Name',
      fills: [{ column: 'Call-out fee', targetId: 'price' }],
    };
    await publishJobTemplate(organisation, [
      { id: 'customer', label: 'Customer', type: 'option', lookup },
      ...JOB_FIELDS.slice(1),
    ]);
  }

  async function chooseCustomer(device: AppDriver, query: string) {
    await new EditorDriver(device).getFieldButton('Customer').click();
    await device.page.getByRole('textbox', { name: 'Search the list' }).fill(query);
    await expect(device.page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
    await device.page.getByRole('dialog').getByRole('radio').click();
  }

  test('is searched offline after a restart and fills other fields', async ({
    app,
    openDevice,
    organisation,
  }) => {
    await importCustomers(app, organisation);
    const tablet = await openDevice();
    const editor = new EditorDriver(tablet);
    await tablet.signIn(organisation.users.field);
    await tablet.goOffline();
    await tablet.open('inbox');

    await editor.createForm('Repair');
    await chooseCustomer(tablet, 'muller');

    await expect(editor.getTextBox('Price')).toHaveValue('38.50');
  });

  test('a form keeps its copied values when the list changes', async ({
    app,
    page,
    openDevice,
    organisation,
  }) => {
    await importCustomers(app, organisation);
    const tablet = await openDevice();
    const editor = new EditorDriver(tablet);
    await tablet.signIn(organisation.users.field);
    await editor.createForm('Repair');
    await chooseCustomer(tablet, 'muller');
    await tablet.pressButton('Back');

    await app.pressButton('More actions for Customers');
    await app.pressButton('Update from a file');
    await new OfficeDriver(app).chooseFile('new.csv', CUSTOMERS_CSV.replace('38,50', '45,00'));
    await app.pressButton('Import 2 rows');
    await expect(page.getByRole('heading', { name: 'Lookup lists' })).toBeVisible();
    await Promise.all([
      tablet.page.waitForResponse('**/lookup-lists/*/content'),
      tablet.pressButton(/^Sync now/),
    ]);
    await tablet.waitForSync();

    await editor.openForm('Café Müller');
    await editor.getFieldButton('Customer').click();
    await expect(tablet.page.getByRole('radio', { name: 'Café Müller 45.00' })).toBeVisible();
    await tablet.pressButton('Close');
    await expect(editor.getTextBox('Price')).toHaveValue('38.50');
  });
});
