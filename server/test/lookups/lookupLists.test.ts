import { beforeEach, describe, expect, test } from 'vitest';
import { createXlsx } from '../spreadsheets/createXlsx';
import { createLookupList, uploadSpreadsheet } from '../spreadsheets/uploadSpreadsheet';
import { buildDefinition, publishTemplate } from '../support/fixtures';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const PARTS_CSV = 'Code,Part,Price\n007,Valve,38.5\n012,Pump,1250.75\n';
const PARTS_ROWS = [
  ['007', 'Valve', '38.5'],
  ['012', 'Pump', '1250.75'],
];

let org;
beforeEach(async () => {
  org = await server.createOrganisation();
});

async function getRows(list) {
  return (await org.field.get(`/lookup-lists/${list.id}/content`)).body.rows;
}

async function postImport(path, content, properties = {}) {
  return org.office.post(path, {
    spreadsheet: await uploadSpreadsheet(org.office, content),
    ...properties,
  });
}

async function replaceContent(list, content) {
  return org.office.put(`/lookup-lists/${list.id}/content`, {
    spreadsheet: await uploadSpreadsheet(org.office, content),
  });
}

async function createListInUse() {
  const list = await createLookupList(org.office, 'Parts', PARTS_CSV);
  const lookup = {
    listId: list.id,
    valueColumn: 'Part',
    fills: [{ column: 'Price', targetId: 'price' }],
  };
  const columns = [
    { id: 'part', label: 'Part', type: 'option', lookup },
    { id: 'price', label: 'Price', type: 'number' },
  ];
  await publishTemplate(
    org.admin,
    buildDefinition([{ id: 'parts', type: 'table', columns }]),
    'Repair',
  );
  return list;
}

describe('import', () => {
  test.each([
    ['a clean CSV file', () => PARTS_CSV],
    [
      'a European CSV file',
      () => '\uFEFFPrice list\r\n\r\nCode;Part;Price\r\n007;Valve;38,5\r\n012;Pump;1.250,75\r\n',
    ],
    [
      'a workbook',
      () =>
        createXlsx({
          Parts: [
            ['Code', 'Part', 'Price'],
            ['007', 'Valve', 38.5],
            ['012', 'Pump', 1250.75],
          ],
        }),
    ],
  ])('reads the same rows from %s', async (_name, createContent) => {
    expect(
      await getRows(await createLookupList(org.office, 'Parts', await createContent())),
    ).toEqual(PARTS_ROWS);
  });

  test('detects text, number and date columns', async () => {
    const list = await createLookupList(
      org.office,
      'Parts',
      'Code,Price,Since,Phone\n007,1.5,2027-03-01,+44 113\n',
    );

    expect(list.columns.map(column => column.type)).toEqual(['text', 'number', 'date', 'text']);
  });

  test('stores the date cells of a workbook as dates', async () => {
    const rows = [
      ['Part', 'Since'],
      ['Valve', new Date(Date.UTC(2027, 2, 1))],
      ['Pump', { value: 46448, format: 'yyyymmdd' }],
    ];

    const list = await createLookupList(org.office, 'Parts', await createXlsx({ Parts: rows }));

    expect(await getRows(list)).toEqual([
      ['Valve', '2027-03-01'],
      ['Pump', '2027-03-02'],
    ]);
  });

  test('refuses a percentage as a number, since 20% could be 20 or 0.2', async () => {
    const rows = [
      ['Part', 'Discount'],
      ['Valve', { value: 0.2, format: '0%' }],
    ];

    const response = await postImport('/lookup-lists', await createXlsx({ Parts: rows }), {
      name: 'Parts',
      columns: [{ columnIndex: 1, type: 'number' }],
    });

    expect(response.body.details.problems).toMatchObject([{ text: '20%', code: 'notNumber' }]);
  });

  test('a preview creates no list', async () => {
    await postImport('/lookup-lists/preview', PARTS_CSV);

    expect((await org.office.get('/lookup-lists')).body).toEqual([]);
  });

  test('refuses an ambiguous number column without a format', async () => {
    const response = await postImport('/lookup-lists', 'Part;Price\nPump;1.250', { name: 'Parts' });

    expect(response.body).toMatchObject({ code: 'formatUndecided', details: { header: 'Price' } });
  });

  test('reads an ambiguous number column in the selected format', async () => {
    const columns = [{ columnIndex: 1, format: 'decimalComma' }];

    const response = await postImport('/lookup-lists', 'Part;Price\nPump;1.250', {
      name: 'Parts',
      columns,
    });

    expect(await getRows(response.body)).toEqual([['Pump', '1250']]);
  });

  test('names the row of a price that is not a number', async () => {
    const response = await postImport('/lookup-lists', `${PARTS_CSV}013,Tap,#N/A\n`, {
      name: 'Parts',
    });

    expect(response.body.details.problems).toEqual([
      { rowNumber: 4, header: 'Price', text: '#N/A', code: 'notNumber' },
    ]);
  });

  test('leaves out an excluded column', async () => {
    const response = await postImport('/lookup-lists', PARTS_CSV, {
      name: 'Parts',
      columns: [{ columnIndex: 2, isIncluded: false }],
    });

    expect(response.body.columns.map(column => column.name)).toEqual(['Code', 'Part']);
  });

  test('refuses a file without data rows', async () => {
    expect((await postImport('/lookup-lists', 'Code,Part\n', { name: 'Parts' })).body.code).toBe(
      'spreadsheetEmpty',
    );
  });

  test('refuses a name that is taken, in any case', async () => {
    await createLookupList(org.office, 'Parts', PARTS_CSV);

    expect((await postImport('/lookup-lists', PARTS_CSV, { name: 'PARTS' })).body.code).toBe(
      'lookupListNameTaken',
    );
  });

  test("refuses another user's upload", async () => {
    const spreadsheet = await uploadSpreadsheet(org.admin, PARTS_CSV);

    expect((await org.office.post('/lookup-lists/preview', { spreadsheet })).status).toBe(404);
  });

  test('refuses an unreadable file at upload', async () => {
    const response = await org.office.post(
      '/spreadsheets?fileName=parts.csv',
      Buffer.from('Café', 'latin1'),
    );

    expect([response.status, response.body.code]).toEqual([422, 'spreadsheetNotUtf8']);
  });
});

describe('replacement', () => {
  test('keeps the content hash when the same rows are saved another way', async () => {
    const list = await createLookupList(org.office, 'Parts', PARTS_CSV);

    const response = await replaceContent(
      list,
      'CODE;PART;PRICE\n007;Valve;38,5\n012;Pump;1250,75',
    );

    expect(response.body.contentHash).toBe(list.contentHash);
  });

  test('changes the content hash when a cell changes', async () => {
    const list = await createLookupList(org.office, 'Parts', PARTS_CSV);

    const response = await replaceContent(list, PARTS_CSV.replace('38.5', '39.5'));

    expect(response.body.contentHash).toMatch(new RegExp(`^(?!${list.contentHash})[0-9a-f]{64}$`));
  });

  test('refuses to drop a column that a template uses', async () => {
    const response = await replaceContent(await createListInUse(), 'Code,Part\n007,Valve');

    expect(response.body.details.usages).toEqual([
      { templateName: 'Repair', columnNames: ['Price'] },
    ]);
  });
});

describe('deletion', () => {
  test('deletes an unused list', async () => {
    const list = await createLookupList(org.office, 'Parts', PARTS_CSV);

    await org.office.delete(`/lookup-lists/${list.id}`);

    expect((await org.office.get('/lookup-lists')).body).toEqual([]);
  });

  test('refuses to delete a list in use and names the template', async () => {
    const response = await org.office.delete(`/lookup-lists/${(await createListInUse()).id}`);

    expect(response.body).toMatchObject({
      code: 'lookupListInUse',
      details: { usages: [{ templateName: 'Repair' }] },
    });
  });
});

test("does not send another organisation's list", async () => {
  const list = await createLookupList(org.office, 'Parts', PARTS_CSV);
  const otherOrg = await server.createOrganisation();

  expect((await otherOrg.admin.get(`/lookup-lists/${list.id}/content`)).status).toBe(404);
});
