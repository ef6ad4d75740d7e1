import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { convertLogoToPng, replaceLogo } from '../../src/organisations/logo';
import { buildPhoto, createJpeg, uploadAttachment } from '../forms/formFixtures';
import { buildDefinition, publishTemplate, saveForm, submitForm } from '../support/fixtures';
import { getSuccessBody, type TestClient } from '../support/testClient';
import type { TestServer } from '../support/testServer';
import { buildRoute } from '../workflows/workflowFixtures';

export const JPEG = await createJpeg(200, 280);
export const PASSWORD = 'a-password-that-must-not-leak';
export const TARGET_SECRET = 'a-target-secret-that-must-not-leak';

export const DEFINITION = buildDefinition(
  [
    { id: 'customer' },
    { id: 'work_order' },
    { id: 'price', type: 'number', decimals: 2 },
    { id: 'visit', type: 'date' },
    { id: 'photos', type: 'photo' },
    { id: 'parts', type: 'table', columns: [{ id: 'part', label: 'Part', type: 'text' }] },
  ],
  { titleFieldId: 'customer', workOrderFieldId: 'work_order' },
);

export const buildEmailTarget = (name: string) => ({
  name,
  config: { kind: 'email', addresses: ['accounts@example.test'] },
});

export const buildReport = (templateId: string) => ({
  templateId,
  period: 'allTime',
  statuses: ['completed'],
  columnKeys: ['text.customer'],
});

export const buildCsv = (customer: string) => Buffer.from(`customer,price\n${customer},12\n`);

async function createId(user: TestClient, path: string, body: unknown): Promise<string> {
  return (await getSuccessBody(user.post(path, body))).id;
}

/** Runs a query that selects one `id`, for rows that no response names. */
async function selectId({ db }: TestServer, query: ReturnType<typeof sql>) {
  return (await db.execute(query)).rows[0].id as string;
}

/**
 * An organisation with one of everything, each named `marker`. A "spare" is there for an operation
 * to use up.
 */
export async function createPopulatedOrganisation(server: TestServer, marker: string) {
  const organisation = await server.createOrganisation({ name: marker });
  const { admin, manager, field } = organisation;
  const template = await publishTemplate(admin, DEFINITION, marker);
  const createDraftTemplate = () =>
    createId(admin, '/templates', { name: marker, definition: DEFINITION });
  const createFormat = () => createId(admin, '/output-formats', { name: marker, kind: 'xml' });
  const createTarget = (overrides = {}) =>
    createId(admin, '/delivery-targets', { ...buildEmailTarget(marker), ...overrides });
  const createReport = () =>
    createId(admin, '/reports', { name: marker, definition: buildReport(template.id) });
  const uploadId = await createId(admin, '/spreadsheets?fileName=list.csv', buildCsv(marker));
  const createList = (name: string) =>
    createId(admin, '/lookup-lists', { name, spreadsheet: { uploadId } });
  const createJob = async () => {
    const job = {
      id: randomUUID(),
      templateId: template.id,
      assigneeId: field.id,
      values: { customer: marker },
    };
    await getSuccessBody(admin.post('/dispatch/forms', job));
    return job.id;
  };
  const createApproval = async () => {
    const { id } = await submitForm(field, template, { customer: marker, price: '999' });
    return selectId(server, sql`select id from approvals where form_id = ${id}`);
  };
  const inviteUser = () =>
    getSuccessBody(
      admin.post('/users', {
        email: `${randomUUID()}@example.test`,
        displayName: marker,
        role: 'field',
      }),
    );

  const formatId = await createFormat();
  const targetId = await createTarget();
  const destination = { name: marker, outputFormatIds: [formatId], targetIds: [targetId] };
  const routes = [
    buildRoute({ ...destination, condition: 'price > 100', approverId: manager.id }),
    buildRoute(destination),
  ];
  await getSuccessBody(admin.put(`/templates/${template.id}/workflow`, { routes }));

  const formId = randomUUID();
  const { remoteKey: attachmentId } = await getSuccessBody(
    uploadAttachment(admin, formId, 'photo', JPEG),
  );
  const values = { customer: marker, work_order: 'WO-1', photos: [buildPhoto(attachmentId)] };
  await submitForm(admin, template, values, { id: formId });
  const duplicate = await submitForm(
    admin,
    template,
    { customer: marker },
    { sourceFormId: formId, isConflictCopy: true },
  );
  await server.runJobs();
  const deliveryId = await selectId(
    server,
    sql`select id from delivery_jobs where form_id = ${formId}`,
  );

  const { user: member, token: memberToken } = await getSuccessBody(
    server.anonymous.post('/auth/set-password', {
      code: (await inviteUser()).code,
      password: PASSWORD,
    }),
  );
  await server.db.execute(sql`
    update users set password_hash = (select password_hash from users where id = ${member.id})
    where id = ${admin.id}`);

  const ids = {
    orgId: organisation.id,
    userId: field.id,
    managerId: manager.id,
    spareUserId: (await inviteUser()).user.id,
    inactiveUserId: (await inviteUser()).user.id,
    templateId: template.id,
    editableTemplateId: await createDraftTemplate(),
    publishableTemplateId: await createDraftTemplate(),
    spareTemplateId: await createDraftTemplate(),
    retiredTemplateId: (await publishTemplate(admin, DEFINITION, marker)).id,
    formId,
    attachmentId,
    draftId: (await saveForm(admin, template, { customer: marker })).id,
    spareDraftId: (await saveForm(admin, template, { customer: marker })).id,
    duplicateId: duplicate.id,
    jobId: await createJob(),
    spareJobId: await createJob(),
    approvalId: await createApproval(),
    spareApprovalId: await createApproval(),
    formatId,
    spareFormatId: await createFormat(),
    outputId: await selectId(
      server,
      sql`select output_id as id from delivery_jobs where id = ${deliveryId}`,
    ),
    targetId,
    spareTargetId: await createTarget(),
    // No route uses these two, so nothing is ever sent to them.
    driveTargetId: await createTarget({ config: { kind: 'dropbox', directory: 'Forms' } }),
    secretTargetId: await createTarget({
      config: { kind: 'ftp', host: 'ftp.invalid', username: 'forms', directory: 'in' },
      secrets: { password: TARGET_SECRET },
    }),
    deliveryId,
    uploadId,
    listId: await createList(marker),
    spareListId: await createList(`${marker} spare`),
    reportId: await createReport(),
    spareReportId: await createReport(),
    documentId: await createId(admin, `/documents?fileName=${marker}.jpg`, JPEG),
  };
  const credentials = { email: member.email, code: (await inviteUser()).code, memberToken };

  /** Undoes what operations without a spare use up: the logo, the failed delivery and attempts. */
  async function restoreConsumedState() {
    await replaceLogo(server.db, organisation.id, logo);
    await server.db.execute(
      sql`update delivery_jobs set status = 'failed', attempts = 6, last_error_code = 'addressNotAllowed' where id = ${deliveryId}`,
    );
    await server.db.execute(sql`delete from rate_limits`);
  }
  const logo = await convertLogoToPng(JPEG);
  await restoreConsumedState();
  return { ...organisation, ids, credentials, restoreConsumedState };
}

export type PopulatedOrganisation = Awaited<ReturnType<typeof createPopulatedOrganisation>>;
