import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/auth/sessions';
import { buildEntry } from '../forms/formFixtures';
import { buildFormRequest } from '../support/fixtures';
import { createTestClient } from '../support/testClient';
import type { TestServer } from '../support/testServer';
import { buildRoute } from '../workflows/workflowFixtures';
import type { Operation, SampleRequest } from './operations';
import {
  buildCsv,
  buildEmailTarget,
  buildReport,
  DEFINITION,
  JPEG,
  PASSWORD,
  type PopulatedOrganisation,
} from './populatedOrganisation';

type Source = Pick<PopulatedOrganisation, 'ids' | 'credentials'>;

const withId = (id: string, body?: unknown): SampleRequest => ({ params: { id }, body });

/** A valid request for every operation that takes input. Add one with each new operation. */
function buildSampleRequests({ ids, credentials }: Source): Record<string, SampleRequest> {
  const { templateId, formId, userId } = ids;
  const name = `Sample ${randomUUID()}`;
  const values = {
    customer: 'Ada',
    price: '12.50',
    visit: '2027-03-01',
    parts: [{ id: 'row', cells: { part: 'Valve' } }],
  };
  const write = buildFormRequest({ id: templateId, version: 1 }, values, {
    createdAt: '2027-01-01T00:00:00Z',
    sourceFormId: formId,
    auditEntries: [buildEntry('customer', null, 'Ada')],
  });
  const spreadsheet = { uploadId: ids.uploadId };
  const batch = { templateId, spreadsheet, defaultAssigneeId: userId, includesRepeats: true };
  const routes = [
    buildRoute({
      condition: 'price > 1',
      approverId: ids.managerId,
      outputFormatIds: [ids.formatId],
      targetIds: [ids.targetId],
    }),
  ];
  const line = {
    kind: 'field',
    description: 'Work',
    quantityFieldId: null,
    unitPriceFieldId: 'price',
    fixedUnitPrice: null,
  };
  const invoice = {
    name,
    kind: 'invoice',
    templateId,
    invoiceMapping: { lineSources: [line], customerNameFieldId: 'customer' },
  };
  const report = buildReport(templateId);
  const successors = { formRecipientId: userId, approverId: ids.managerId };
  const boardQuery = { assigneeId: userId, templateId };

  return {
    login: { body: { email: credentials.email, password: PASSWORD } },
    requestPasswordReset: { body: { email: `${randomUUID()}@example.test` } },
    setPassword: { body: { code: credentials.code, password: PASSWORD } },
    changePassword: { body: { currentPassword: PASSWORD, newPassword: PASSWORD } },
    inviteUser: {
      body: { email: `${randomUUID()}@example.test`, displayName: name, role: 'field' },
    },
    issueAccountCode: withId(ids.spareUserId),
    getWorkload: withId(userId),
    updateUser: withId(ids.spareUserId, { displayName: name, role: 'office', ...successors }),
    deactivateUser: withId(ids.inactiveUserId, successors),
    reactivateUser: withId(ids.inactiveUserId),
    updateOrganisation: {
      body: { name, address: '1 Mill Lane', timeZone: 'UTC', currency: 'GBP', locale: 'en-GB' },
    },
    uploadLogo: { body: JPEG },

    createTemplate: { body: { name, definition: DEFINITION } },
    getTemplate: withId(templateId),
    saveTemplate: withId(ids.editableTemplateId, { name, revision: 1, definition: DEFINITION }),
    deleteTemplate: withId(ids.spareTemplateId),
    getTemplateVersion: { params: { id: templateId, version: 1 } },
    listTemplateUsages: withId(templateId),
    copyTemplate: withId(templateId, { name }),
    publishTemplate: withId(ids.publishableTemplateId, { revision: 1 }),
    retireTemplate: withId(ids.retiredTemplateId),
    importDocument: { query: { fileName: 'scan.jpg' }, body: JPEG },
    exportDocumentPages: { params: { id: ids.documentId }, body: { pageIndexes: [0] } },
    getDocumentPage: { params: { id: ids.documentId, pageIndex: 0 } },

    uploadAttachment: {
      query: { id: randomUUID(), formId: ids.draftId, fieldId: 'photos', kind: 'photo' },
      body: JPEG,
    },
    downloadAttachment: withId(ids.attachmentId),
    saveForm: withId(ids.draftId, { ...write, syncRev: 1 }),
    submitForm: withId(randomUUID(), write),
    handOverForm: withId(randomUUID(), { ...write, recipientId: userId, note: 'Please finish' }),
    deleteForm: withId(ids.spareDraftId, { operationId: randomUUID(), syncRev: 1 }),
    getForm: withId(formId),
    getFormBatch: { body: { ids: [formId] } },
    searchArchive: { query: { templateId } },

    getWorkflow: withId(templateId),
    saveWorkflow: withId(ids.retiredTemplateId, { routes }),
    testWorkflow: withId(templateId, { routes, formId }),
    decideDuplicate: withId(ids.duplicateId, { decision: 'release' }),
    getApproval: withId(ids.approvalId),
    decideApproval: withId(ids.spareApprovalId, { decision: 'rejected', comment: 'Missing photo' }),
    reassignApproval: withId(ids.approvalId, { approverId: ids.managerId }),

    createDeliveryTarget: { body: buildEmailTarget(name) },
    updateDeliveryTarget: withId(ids.targetId, buildEmailTarget(name)),
    deleteDeliveryTarget: withId(ids.spareTargetId),
    testDeliveryTarget: withId(ids.targetId),
    connectDeliveryTarget: { ...withId(ids.driveTargetId), expectedStatus: 422 },
    completeDriveAuthorization: {
      query: { state: 'unknown', code: 'unknown' },
    },
    listFormDeliveries: withId(formId),
    resendDelivery: withId(ids.deliveryId, {}),
    dismissDeliveryAlert: withId(ids.deliveryId),

    createOutputFormat: { body: invoice },
    previewOutputFormat: { body: { format: { name, kind: 'xml' }, templateId, formId } },
    getOutputFormat: withId(ids.formatId),
    updateOutputFormat: withId(ids.formatId, {
      name,
      kind: 'xml',
      extraData: [{ name: 'Site', value: 'North' }],
    }),
    deleteOutputFormat: withId(ids.spareFormatId),
    previewForm: { ...withId(formId), query: { formatId: ids.formatId } },
    downloadFormPdf: withId(formId),
    listFormOutputs: withId(formId),
    previewOutput: withId(ids.outputId),
    downloadOutput: withId(ids.outputId),

    listDispatchForms: { query: boardQuery },
    getDispatchOverview: { query: boardQuery },
    createJob: {
      body: { id: randomUUID(), templateId, assigneeId: userId, dueDate: '2027-03-01', values },
    },
    assignForms: { body: { formIds: [ids.jobId], assigneeId: userId } },
    recallForms: { body: { formIds: [ids.spareJobId] } },
    setDueDate: { body: { formIds: [ids.jobId], dueDate: '2027-03-01' } },
    previewBulkDispatch: { body: batch },
    confirmBulkDispatch: { body: { ...batch, batchId: randomUUID(), expectedJobCount: 1 } },
    uploadSpreadsheet: { query: { fileName: 'jobs.csv' }, body: buildCsv('Ada') },

    createLookupList: { body: { name, spreadsheet } },
    getLookupListContent: withId(ids.listId),
    replaceLookupListContent: withId(ids.listId, { spreadsheet }),
    listLookupListUsages: withId(ids.listId),
    previewLookupImport: { body: { spreadsheet, listId: ids.listId } },
    renameLookupList: withId(ids.listId, { name }),
    deleteLookupList: withId(ids.spareListId),

    getReportCatalog: withId(templateId),
    previewReport: { body: report },
    exportReport: { body: { definition: report, format: 'csv', name } },
    createSavedReport: { body: { name, definition: report } },
    updateSavedReport: withId(ids.reportId, { name, definition: report }),
    deleteSavedReport: withId(ids.spareReportId),
  };
}

export function getSampleRequest(operation: Operation, source: Source): SampleRequest {
  const request = buildSampleRequests(source)[operation.operationId];
  if (!request && operation.needsSample) {
    throw new Error(`Add a request for ${operation.operationId} to test/safety/sampleRequests.ts`);
  }
  return request ?? {};
}

/** The most privileged caller, with a session of its own that the operation may end. */
export async function createCaller(
  server: TestServer,
  organisation: PopulatedOrganisation,
  { access }: Operation,
) {
  if (access === 'public') {
    return server.anonymous;
  }
  const user = organisation[access.includes('admin') ? 'admin' : access[0]];
  return createTestClient(server.app, await createSession(server.db, user.id));
}
