import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildDefinition, buildFormRequest } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { callOperation, PROTECTED_OPERATIONS } from './operations';
import { createPopulatedOrganisation } from './populatedOrganisation';
import { createCaller, getSampleRequest } from './sampleRequests';

const FOREIGN_MARKER = 'Confidential';

const server = await createTestServer();
const { pool } = server.dependencies;
const { ids: foreignIds } = await createPopulatedOrganisation(server, FOREIGN_MARKER);
const organisation = await createPopulatedOrganisation(server, 'Own');

/** Answers an unknown id with success, so that a device can delete a draft that it never sent. */
const IDEMPOTENT_DELETE = 'deleteForm';

const { rows: tables } = await pool.query(
  `select tablename from pg_tables where schemaname = 'public'`,
);

/** A hash of each row that mentions the other organisation, whoever owns the row. */
async function readForeignRows() {
  const pattern = [FOREIGN_MARKER, ...Object.values(foreignIds)].join('|');
  const queries = tables.map(
    ({ tablename }) =>
      `select '${tablename} ' || md5(t::text) as row from ${tablename} t where t::text ~ $1`,
  );
  const { rows } = await pool.query(`${queries.join(' union all ')} order by 1`, [pattern]);
  return rows.map(({ row }) => row);
}

const initialRows = await readForeignRows();

/** The caller's valid request with each id replaced in turn, and then with all of them replaced. */
function buildForeignRequests(operation) {
  const buildRequest = (ids: object) =>
    getSampleRequest(operation, { ...organisation, ids: { ...organisation.ids, ...ids } });
  const sampleText = JSON.stringify(buildRequest({}));
  const usedNames = Object.keys(foreignIds).filter(name =>
    sampleText.includes(organisation.ids[name]),
  );
  return [
    ...usedNames.map(name => buildRequest({ [name]: foreignIds[name] })),
    buildRequest(foreignIds),
  ];
}

test.each(PROTECTED_OPERATIONS)(
  "$operationId neither reveals nor touches another organisation's data",
  async operation => {
    await organisation.restoreConsumedState();
    const caller = await createCaller(server, organisation, operation);

    for (const request of buildForeignRequests(operation)) {
      const response = await callOperation(caller, operation, request);

      const description = `${JSON.stringify(request).slice(0, 400)} -> ${response.bytes.subarray(0, 400)}`;
      expect(response.status, description).toBeLessThan(500);
      expect(response.bytes.toString(), description).not.toContain(FOREIGN_MARKER);
      if (
        Object.values(foreignIds).includes(request.params?.id) &&
        operation.operationId !== IDEMPOTENT_DELETE
      ) {
        expect(response.status, description).toBe(404);
      }
    }
    if (operation.method !== 'GET') {
      expect(await readForeignRows()).toEqual(initialRows);
    }
  },
);

test("a job cannot take the id of another organisation's form", async () => {
  const { templateId, userId } = organisation.ids;

  await organisation.office.post('/dispatch/forms', {
    id: foreignIds.jobId,
    templateId,
    assigneeId: userId,
    values: {},
  });

  expect(await readForeignRows()).toEqual(initialRows);
});

test("a form cannot name another organisation's attachment", async () => {
  const photos = [
    { id: foreignIds.attachmentId, width: 1, height: 1, byteCount: 1, annotations: [] },
  ];
  const template = { id: organisation.ids.templateId, version: 1 };

  const response = await organisation.field.post(
    `/forms/${randomUUID()}/save`,
    buildFormRequest(template, { photos }),
  );

  expect(response.body.code).toBe('attachmentMissing');
});

const lookup = { listId: foreignIds.listId, valueColumn: 'customer', fills: [] };
const [section] = buildDefinition([
  { id: 'name', pageRect: { x: 1, y: 1, width: 50, height: 20 } },
]).sections;
const page = { documentId: foreignIds.documentId, pageIndex: 0, width: 595, height: 842 };

test.each([
  ['lookup', buildDefinition([{ id: 'site', type: 'option', lookup }])],
  [
    'prefillTemplateId',
    buildDefinition([{ id: 'name' }], { prefillTemplateId: foreignIds.templateId }),
  ],
  ['page', buildDefinition([], { sections: [{ ...section, page }] })],
])(
  'a template whose %s belongs to another organisation cannot be published',
  async (property, definition) => {
    const admin = await createCaller(server, organisation, { access: ['admin'] });
    const { body: draft } = await admin.post('/templates', { name: 'Draft', definition });

    const response = await admin.post(`/templates/${draft.id}/publish`, { revision: 1 });

    await admin.delete(`/templates/${draft.id}`);
    expect(response.body.details.issues).toMatchObject([{ property }]);
  },
);
