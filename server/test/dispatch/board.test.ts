import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildDefinition, publishTemplate, saveForm, submitForm } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const DEFINITION = buildDefinition(
  [{ id: 'customer' }, { id: 'visit', type: 'date', defaultValue: 'today' }],
  { titleFieldId: 'customer' },
);

let org;
let template;
beforeEach(async () => {
  org = await server.createOrganisation();
  template = await publishTemplate(org.admin, DEFINITION);
});

async function createJob(customer, overrides = {}) {
  const job = {
    id: randomUUID(),
    templateId: template.id,
    assigneeId: org.field.id,
    values: { customer },
    ...overrides,
  };
  await getSuccessBody(org.office.post('/dispatch/forms', job));
  return job.id;
}

function startJob(id) {
  return saveForm(org.field, template, { customer: 'Started' }, { id, syncRev: 1 });
}

async function listForms(query = '') {
  return (await org.office.get(`/dispatch/forms?${query}`)).body.forms;
}

async function listTitles(query) {
  return (await listForms(query)).map(form => form.title);
}

describe('list', () => {
  test('pages by due date, with undated forms last', async () => {
    await createJob('Undated 1');
    await createJob('Later', { dueDate: '2099-02-01' });
    await createJob('Undated 2');
    await createJob('Sooner', { dueDate: '2099-01-01' });

    const titles = [];
    let cursorQuery = '';
    do {
      const { body } = await org.office.get(`/dispatch/forms?limit=1${cursorQuery}`);
      titles.push(body.forms[0].title);
      cursorQuery = body.nextCursor && `&cursor=${body.nextCursor}`;
    } while (cursorQuery);

    expect(titles).toEqual(['Sooner', 'Later', 'Undated 1', 'Undated 2']);
  });

  test('lists neither drafts nor submitted forms', async () => {
    await saveForm(org.field, template, { customer: 'Draft' });
    await submitForm(org.field, template, { customer: 'Done' });

    expect(await listTitles()).toEqual([]);
  });

  test("does not list another organisation's forms", async () => {
    await createJob('Ours');
    const otherOrg = await server.createOrganisation();

    expect(
      (await otherOrg.admin.get(`/dispatch/forms?assigneeId=${org.field.id}`)).body.forms,
    ).toEqual([]);
  });

  test('filters overdue forms', async () => {
    await createJob('Overdue', { dueDate: '2020-01-01' });
    await createJob('Future', { dueDate: '2099-01-01' });
    await createJob('Undated');

    expect(await listTitles('due=overdue')).toEqual(['Overdue']);
  });

  test('searches for a percent sign as text', async () => {
    await createJob('100% Cotton');
    await createJob('Mill');

    expect(await listTitles('search=%25')).toEqual(['100% Cotton']);
  });

  test('shows a job as in progress once its assignee has changed it', async () => {
    await startJob(await createJob('Mill'));

    expect(await listForms()).toMatchObject([{ state: 'inProgress', canRecall: false }]);
  });

  test('shows a job as received once its assignee has synced', async () => {
    await createJob('Mill');
    const [formBeforeSync] = await listForms();

    await org.field.get('/sync/forms');

    expect([formBeforeSync.isReceived, (await listForms())[0].isReceived]).toEqual([false, true]);
  });

  test('lists a possible duplicate with the form that was submitted before it', async () => {
    const originalId = await createJob('Original');
    const copy = await submitForm(
      org.field,
      template,
      { customer: 'Copy' },
      { sourceFormId: originalId, isConflictCopy: true },
    );
    await submitForm(org.field, template, { customer: 'Original' }, { id: originalId, syncRev: 1 });

    expect(await listForms('state=possibleDuplicate')).toMatchObject([
      { id: originalId, earlierFormId: copy.id },
    ]);
  });

  test('refuses a malformed cursor', async () => {
    expect((await org.office.get('/dispatch/forms?cursor=a_b_c')).status).toBe(400);
  });
});

test('the overview counts open and overdue forms per person', async () => {
  await createJob('Overdue', { dueDate: '2020-01-01' });
  await createJob('Undated');

  const { people } = (await org.office.get('/dispatch/overview')).body;

  expect(people.find(person => person.id === org.field.id)).toMatchObject({
    openCount: 2,
    overdueCount: 1,
  });
});

describe('assignment', () => {
  test('a repeated request creates one job', async () => {
    await createJob('Mill', { id: await createJob('Mill') });

    expect(await listTitles()).toEqual(['Mill']);
  });

  test('a date that defaults to today takes the due date', async () => {
    const id = await createJob('Mill', { dueDate: '2099-01-01' });

    expect((await org.field.get(`/forms/${id}`)).body.values.visit).toBe('2099-01-01');
  });

  test('refuses a job for a retired template', async () => {
    await org.admin.post(`/templates/${template.id}/retire`);

    await expect(createJob('Mill')).rejects.toThrow('templateUnavailable');
  });

  test("assigns the caller's draft with a due date", async () => {
    const { id } = await saveForm(org.office, template, { customer: 'Mill' });

    await org.office.post('/dispatch/assign', {
      formIds: [id],
      assigneeId: org.field.id,
      dueDate: '2099-01-01',
    });

    expect(await listForms()).toMatchObject([
      { id, assigneeId: org.field.id, dueDate: '2099-01-01', state: 'notStarted' },
    ]);
  });

  test('reassigns several forms and keeps their due dates', async () => {
    const formIds = [await createJob('A', { dueDate: '2099-01-01' }), await createJob('B')];

    await org.office.post('/dispatch/assign', { formIds, assigneeId: org.manager.id });

    expect((await listForms(`assigneeId=${org.manager.id}`)).map(form => form.dueDate)).toEqual([
      '2099-01-01',
      null,
    ]);
  });

  test('recalls only the jobs that nobody has started', async () => {
    const formIds = [await createJob('A'), await createJob('B')];
    await startJob(formIds[1]);

    const { body } = await org.office.post('/dispatch/recall', { formIds });

    expect(body.map(result => result.refusal)).toEqual([null, 'alreadyStarted']);
  });

  test('changes a due date', async () => {
    await org.office.post('/dispatch/due-date', {
      formIds: [await createJob('A')],
      dueDate: '2099-05-01',
    });

    expect(await listForms()).toMatchObject([{ dueDate: '2099-05-01' }]);
  });
});
