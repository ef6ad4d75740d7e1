import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';
import { buildFormRequest } from '../support/fixtures';
import { getSuccessBody } from '../support/testClient';
import { createTestServer } from '../support/testServer';
import { createWorkflowFixture } from '../workflows/workflowFixtures';

const server = await createTestServer();
const { pool } = server.dependencies;

/** Returns the titles on every page. */
async function searchTitles(user, query: Record<string, string>) {
  const titles: string[] = [];
  let cursor = '';
  do {
    const parameters = new URLSearchParams({ limit: '3', ...query, cursor });
    const page = await getSuccessBody(user.get(`/forms?${parameters}`));
    titles.push(...page.forms.map(form => form.title));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
}

describe('an archive of three years', async () => {
  const org = await createWorkflowFixture(server);
  const newestTime = Date.parse('2027-03-01T12:00:00Z');
  const HOUR_MS = 3_600_000;
  // Newest first. The gaps grow, so that pages come from windows of every size.
  const archivedForms = Array.from({ length: 30 }, (_item, index) => ({
    title: `${['Maple', 'Rowan'][index % 2]} ${['Hotel', 'Dairy', 'Garage'][index % 3]} ${index}`,
    submittedAt: new Date(newestTime - index ** 3 * HOUR_MS).toISOString(),
  }));
  for (const { title, submittedAt } of archivedForms) {
    const { id } = await org.submit({ customer: title });
    await pool.query(
      `with form as (update forms set submitted_at = $2 where id = $1)
       update form_participants set submitted_at = $2 where form_id = $1`,
      [id, submittedAt],
    );
  }
  const filterTitles = (text: string, forms = archivedForms) =>
    forms.map(form => form.title).filter(title => title.includes(text));

  test.each(['Maple', 'air', 'Garage', 'Rowan Dairy', 'Garage 29', 'Zeppelin'])(
    'lists every match of %s once, newest first',
    async search => {
      expect(await searchTitles(org.office, { search })).toEqual(filterTitles(search));
    },
  );

  test('lists every match between two dates', async () => {
    const period = {
      submittedFrom: archivedForms[24].submittedAt,
      submittedBefore: archivedForms[5].submittedAt,
    };

    expect(await searchTitles(org.field, { search: 'Maple', ...period })).toEqual(
      filterTitles('Maple', archivedForms.slice(6, 25)),
    );
  });

  test('ignores a search that consists of an accent', async () => {
    expect(await searchTitles(org.office, { search: '\u0301' })).toHaveLength(30);
  });

  test('is hidden from another organisation', async () => {
    const otherOrg = await createWorkflowFixture(server);
    await otherOrg.submit({ customer: 'Maple Bakery' });

    expect(await searchTitles(otherOrg.office, { search: 'Maple' })).toEqual(['Maple Bakery']);
  });

  test('is hidden from a field user who handled none of it', async () => {
    expect(await searchTitles(await org.addUser('field'), { search: 'Maple' })).toEqual([]);
  });
});

test('finds a form that two users handled once for each of them and for the office', async () => {
  const org = await createWorkflowFixture(server);
  const coworker = await org.addUser('field');
  const id = randomUUID();
  const handOver = buildFormRequest(org.template, {}, { recipientId: coworker.id });
  await getSuccessBody(org.field.post(`/forms/${id}/handover`, handOver));
  await org.submit({ customer: 'Ada' }, coworker, { id, syncRev: 1 });

  const results = await Promise.all(
    [org.field, coworker, org.office].map(user => searchTitles(user, { search: 'Ada' })),
  );

  expect(results).toEqual([['Ada'], ['Ada'], ['Ada']]);
});

describe('a rejected form', () => {
  async function submitAndReject(org, customer: string) {
    await org.saveRoutes({ approverId: org.manager.id });
    const { id } = await org.submit({ customer });
    const [approval] = await org.getApprovals();
    const decision = { decision: 'rejected', comment: 'Wrong customer' };
    await getSuccessBody(org.manager.post(`/approvals/${approval.id}/decision`, decision));
    return getSuccessBody(org.field.get(`/forms/${id}`));
  }

  test('does not hide the matches after it', async () => {
    const org = await createWorkflowFixture(server);
    await org.submit({ customer: 'Ada 1' });
    await org.submit({ customer: 'Ada 2' });
    await submitAndReject(org, 'Ada 3');

    expect(await searchTitles(org.office, { search: 'Ada', limit: '1' })).toEqual([
      'Ada 2',
      'Ada 1',
    ]);
  });

  test('is found only by its new title once it is submitted again', async () => {
    const org = await createWorkflowFixture(server);
    const { id, syncRev } = await submitAndReject(org, 'Ada');

    await org.submit({ customer: 'Grace' }, org.field, { id, syncRev });

    expect(await searchTitles(org.office, { search: 'Ada' })).toEqual([]);
    expect(await searchTitles(org.office, { search: 'Grace' })).toEqual(['Grace']);
  });
});

test('the migration indexes the forms that were submitted before it', async () => {
  const org = await createWorkflowFixture(server);
  await org.submit({ customer: 'Müller' });
  await pool.query(`
    alter table form_participants drop org_id, drop search_text;
    drop function get_search_text, get_search_keys, get_query_keys, get_window_key, hash_search_term;
    create index forms_by_search_text on forms (title)`);

  await pool.query(readFileSync(join(MIGRATIONS_DIRECTORY, '0003_archive_search.sql'), 'utf8'));

  expect(await searchTitles(org.office, { search: 'muller' })).toEqual(['Müller']);
});
