import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { hasErrorCode } from '../api/ApiError';
import type { Catalog } from '../api/apiTypes';
import { isOpenForm } from '../forms/LocalForm';
import { RESOURCE_PULL_STEPS } from '../resources/resourcePullSteps';
import type { AccountState } from '../workspace/Workspace';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { isRefusal } from './syncErrors';
import { MAX_PARALLEL_REQUESTS, waitForAll, type SyncRun } from './SyncRun';

/** A template is listed only after its definition is cached, so that it can be used offline. */
export async function pullCatalog(context: WorkspaceContext, catalog: Catalog): Promise<void> {
  const { user, organisation, coworkers, templates } = catalog;
  const limit = pLimit(MAX_PARALLEL_REQUESTS);
  await waitForAll(
    templates.map(({ id, version }) => limit(() => context.templates.loadDefinition(id, version))),
  );
  const account: AccountState = { user, organisation, coworkers, templates };
  if (!isEqual(account, context.accountStore.getState())) {
    context.accountStore.setState(account);
    context.documents.writeDocument(context.partition.accountKey, account);
  }
}

async function downloadAttachments(run: SyncRun, concurrency: number): Promise<void> {
  const { forms, attachmentFiles } = run.context;
  const attachments = forms
    .listForms()
    .filter(isOpenForm)
    .flatMap(form => form.attachments)
    .filter(attachment => !attachmentFiles.isKnownToExist(attachment));
  let failure: unknown = null;
  await pLimit(concurrency).map(attachments, async attachment => {
    try {
      if (!failure && !run.isNextRunWaiting()) {
        await attachmentFiles.ensureFile(attachment);
      }
    } catch (error) {
      // One attachment that the server withholds must not keep the others off the device.
      failure = isRefusal(error) ? failure : error;
    }
  });
  if (failure) {
    throw failure;
  }
}

/** Downloads the attachments of open forms. It yields to a waiting run, which resumes the work. */
export async function pullAttachments(run: SyncRun): Promise<void> {
  try {
    await downloadAttachments(run, MAX_PARALLEL_REQUESTS);
  } catch (error) {
    if (!hasErrorCode(error, 'timeout')) {
      throw error;
    }
    await downloadAttachments(run, 1);
  }
}

export async function pullResources(context: WorkspaceContext): Promise<void> {
  const { api, resources, templates, forms, accountStore } = context;
  const pinnedVersions = forms
    .listForms()
    .filter(isOpenForm)
    .map(form => ({ id: form.templateId, version: form.templateVersion }));
  const definitions = await waitForAll(
    [...accountStore.getState().templates, ...pinnedVersions].map(({ id, version }) =>
      templates.loadDefinition(id, version),
    ),
  );
  const pullContext = { api, resources, definitions: [...new Set(definitions)] };
  await waitForAll(RESOURCE_PULL_STEPS.map(pullStep => pullStep(pullContext)));
}
