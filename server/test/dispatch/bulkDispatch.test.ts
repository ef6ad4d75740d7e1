import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { forms } from '../../src/forms/tables';
import { users } from '../../src/users/tables';
import { createXlsx } from '../spreadsheets/createXlsx';
import { createLookupList, uploadSpreadsheet } from '../spreadsheets/uploadSpreadsheet';
import { buildDefinition, publishTemplate } from '../support/fixtures';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const OPTIONS = [
  { value: 'gas', label: 'Gas boiler' },
  { value: 'oil', label: 'Oil boiler' },
  { value: 'pump', label: 'Heat pump', showIf: 'urgent = yes' },
];
const FIELDS = [
  { id: 'customer', label: 'Customer', required: true },
  { id: 'job', label: 'Job reference' },
  { id: 'price', label: 'Price', type: 'number', decimals: 2, min: 0 },
  { id: 'urgent', label: 'Urgent?', type: 'checkbox' },
  { id: 'system', label: 'System', type: 'option', options: OPTIONS },
  { id: 'systems', label: 'Systems', type: 'option', multiple: true, options: OPTIONS },
];
const CLEAN_CSV =
  'Customer,Work order,Assignee,Due date,Price\nCafé Müller,00123,Zoë Hart,2027-03-14,1234.5\nMill,00124,Zoë Hart,2027-03-02,38\n';

let org;
let template;
let worker;
beforeEach(async () => {
  org = await server.createOrganisation();
  worker = await org.addUser('field', 'Zoë Hart');
  template = await publishTemplate(
    org.admin,
    buildDefinition(FIELDS, { titleFieldId: 'customer', workOrderFieldId: 'job' }),
  );
});

async function buildRequest(content, overrides = {}) {
  return {
    templateId: template.id,
    spreadsheet: await uploadSpreadsheet(org.office, content),
    ...overrides,
  };
}

async function previewFile(content, overrides) {
  return (
    await org.office.post('/dispatch/batches/preview', await buildRequest(content, overrides))
  ).body;
}

async function buildConfirmation(content, overrides) {
  const request = await buildRequest(content, overrides);
  const { body } = await org.office.post('/dispatch/batches/preview', request);
  return { ...request, batchId: randomUUID(), expectedJobCount: body.jobCount };
}

function confirm(confirmation) {
  return org.office.post('/dispatch/batches', confirmation);
}

async function dispatchFile(content, overrides) {
  return confirm(await buildConfirmation(content, overrides));
}

function getJobs() {
  const { assigneeId, dueDate, values } = forms;
  return server.db
    .select({ assigneeId, dueDate, values })
    .from(forms)
    .where(eq(forms.orgId, org.id))
    .orderBy(forms.createdAt, forms.id);
}

describe('reading', () => {
  test.each([
    ['a clean CSV file', () => CLEAN_CSV],
    [
      'a European CSV file',
      () =>
        '\uFEFFJobs;;;;\r\n;;;;\r\nCUSTOMER;WORK ORDER;ASSIGNEE;DUE DATE;PRICE\r\nCafé Müller;00123;zoe hart;14.03.2027;1.234,50\r\n;;;;\r\nMill;00124;ZOË HART;02.03.2027;38,00\r\n',
    ],
    [
      'a workbook',
      () =>
        createXlsx({
          Jobs: [
            ['Customer', 'Work order', 'Assignee', 'Due date', 'Price'],
            [
              'Café Müller',
              { value: 123, format: '00000' },
              worker.email.toUpperCase(),
              new Date('2027-03-14'),
              1234.5,
            ],
            ['Mill', '00124', `Zoë <${worker.email}>`, new Date('2027-03-02'), 38],
          ],
        }),
    ],
  ])('creates the same jobs from %s', async (_name, createContent) => {
    await dispatchFile(await createContent());

    expect(await getJobs()).toEqual([
      {
        assigneeId: worker.id,
        dueDate: '2027-03-14',
        values: { customer: 'Café Müller', job: '00123', price: '1234.5' },
      },
      {
        assigneeId: worker.id,
        dueDate: '2027-03-02',
        values: { customer: 'Mill', job: '00124', price: '38' },
      },
    ]);
  });

  test('a preview creates nothing', async () => {
    const preview = await previewFile(CLEAN_CSV);

    expect([preview.jobCount, await getJobs()]).toEqual([2, []]);
  });

  test('reads options by label and checkboxes by yes or no', async () => {
    await dispatchFile('Urgent,System,Systems\nY,gas BOILER,"Oil boiler; Heat pump"', {
      defaultAssigneeId: worker.id,
    });

    expect((await getJobs())[0].values).toEqual({
      urgent: true,
      system: 'gas',
      systems: ['oil', 'pump'],
    });
  });

  test('fills a column that the user matched to a field', async () => {
    await dispatchFile('Kunde,Customer\nMill,Ignored', {
      defaultAssigneeId: worker.id,
      columns: [{ columnIndex: 0, targetKey: 'field.customer' }],
    });

    expect((await getJobs())[0].values).toEqual({ customer: 'Mill' });
  });

  test('copies the row of a lookup list', async () => {
    const list = await createLookupList(org.office, 'Customers', 'Name,Town\nCafé Müller,Leeds');
    const lookup = {
      listId: list.id,
      valueColumn: 'Name',
      fills: [{ column: 'Town', targetId: 'town' }],
    };
    template = await publishTemplate(
      org.admin,
      buildDefinition([{ id: 'customer', type: 'option', lookup }, { id: 'town' }]),
    );

    await dispatchFile('Customer\ncafe muller', { defaultAssigneeId: worker.id });

    expect((await getJobs())[0].values).toEqual({ customer: 'Café Müller', town: 'Leeds' });
  });
});

describe('ambiguous formats', () => {
  const CSV = 'Assignee,Due\nZoë Hart,03/04/2027\nZoë Hart,2027-05-01';

  test('refuses a confirmation until the format is selected', async () => {
    expect((await dispatchFile(CSV)).body.code).toBe('formatUndecided');
  });

  test('uses the selected format', async () => {
    await dispatchFile(CSV, { columns: [{ columnIndex: 1, format: 'monthFirst' }] });

    expect((await getJobs())[0].dueDate).toBe('2027-03-04');
  });
});

describe('problems', () => {
  test.each([
    ['Price', 'about 5', 'notNumber'],
    ['Price', '-1', 'belowMinimum'],
    ['Price', '0.125', 'tooPrecise'],
    ['Due date', '31/02/2027', 'notDate'],
    ['Urgent', 'maybe', 'notYesOrNo'],
    ['System', 'Coal', 'notAnOption'],
    ['System', 'Heat pump', 'optionHidden'],
    ['Assignee', 'Nobody Known', 'unknownAssignee'],
  ])('reports %s "%s" as %s', async (header, text, code) => {
    const preview = await previewFile(`Customer,${header}\nMill,${text}`, {
      defaultAssigneeId: worker.id,
    });

    expect(preview).toMatchObject({
      jobCount: 0,
      problems: [{ rowNumber: 2, header, text, code }],
    });
  });

  test('reports a row without an assignee', async () => {
    expect((await previewFile('Customer\nMill')).problems).toMatchObject([
      { code: 'missingAssignee' },
    ]);
  });

  test('reports a name that two people share', async () => {
    await org.addUser('field', 'Zoë Hart');

    expect((await previewFile(CLEAN_CSV)).problems[0].code).toBe('ambiguousAssignee');
  });

  test('reports a deactivated assignee', async () => {
    await server.db.update(users).set({ active: false }).where(eq(users.id, worker.id));

    expect((await previewFile(CLEAN_CSV)).problems[0].code).toBe('inactiveAssignee');
  });

  test("does not recognise another organisation's user", async () => {
    const otherOrg = await server.createOrganisation();

    expect((await previewFile(`Assignee\n${otherOrg.field.email}`)).problems[0].code).toBe(
      'unknownAssignee',
    );
  });

  test('sends only the corrected row when the file is uploaded again', async () => {
    await dispatchFile(CLEAN_CSV.replace(',38', ',thirty-eight'));

    await dispatchFile(CLEAN_CSV);

    expect((await getJobs()).map(job => job.values.customer)).toEqual(['Café Müller', 'Mill']);
  });
});

describe('repeats', () => {
  test('simultaneous repeats of a confirmation create each job once', async () => {
    const confirmation = await buildConfirmation(CLEAN_CSV);

    const responses = await Promise.all([
      confirm(confirmation),
      confirm(confirmation),
      confirm(confirmation),
    ]);

    expect([responses.map(response => response.body.jobCount), (await getJobs()).length]).toEqual([
      [2, 2, 2],
      2,
    ]);
  });

  test('refuses a confirmation whose rows were dispatched after its preview', async () => {
    const confirmation = await buildConfirmation(CLEAN_CSV);
    await dispatchFile(CLEAN_CSV);

    expect((await confirm(confirmation)).body.code).toBe('previewOutdated');
  });

  test('recognises dispatched rows in a file that is saved another way', async () => {
    await dispatchFile('Customer,Price,Assignee\nMill,38.5,Zoë Hart');

    const preview = await previewFile(`Assignee;PRICE;Customer\n${worker.email};38,50;Mill`);

    expect(preview).toMatchObject({
      jobCount: 0,
      repeats: [{ rowNumber: 2, reason: 'alreadyDispatched' }],
    });
  });

  test('recognises an edited row by its work order', async () => {
    await dispatchFile(CLEAN_CSV);

    expect((await previewFile(CLEAN_CSV.replace('Mill', 'Canal Mill'))).repeats[1].reason).toBe(
      'workOrderExists',
    );
  });

  test('recognises a row that the file holds twice', async () => {
    const preview = await previewFile('Customer\nMill\nMill', { defaultAssigneeId: worker.id });

    expect(preview.repeats).toMatchObject([{ rowNumber: 3, reason: 'sameAsEarlierRow' }]);
  });

  test('dispatches repeats when asked to', async () => {
    await dispatchFile(CLEAN_CSV);

    await dispatchFile(CLEAN_CSV, { includesRepeats: true });

    expect(await getJobs()).toHaveLength(4);
  });

  test('does not count a recalled job as dispatched', async () => {
    await dispatchFile(CLEAN_CSV);
    const formIds = (await org.office.get('/dispatch/forms')).body.forms.map(form => form.id);

    await org.office.post('/dispatch/recall', { formIds });

    expect((await previewFile(CLEAN_CSV)).jobCount).toBe(2);
  });
});
