import type { PageBackground, TemplateDefinition } from '@triplicate/form-engine';
import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import { DOCUMENT_TIMEOUT_MS, uploadDocument } from '../paper/uploadDocument';
import type { TemplateDraft } from './builderStore';
import type { TemplateBundle, BundledDocument } from './templateFile';

/** Resolves with null if the organisation lacks the pages, which Publish reports. */
async function downloadPages(
  api: ApiClient,
  documentId: string,
  pageIndexes: number[],
): Promise<BundledDocument | null> {
  try {
    const { bytes } = await api.downloadWithPost('/documents/{id}/export', {
      path: { id: documentId },
      body: { pageIndexes },
      timeoutMs: DOCUMENT_TIMEOUT_MS,
    });
    return { documentId, pageIndexes, bytes };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'notFound') {
      return null;
    }
    throw error;
  }
}

/** Adds the paper pages that `draft` shows. Pages that were removed from it are not exported. */
export async function bundleTemplate(
  api: ApiClient,
  draft: TemplateDraft,
): Promise<TemplateBundle> {
  const pages = draft.definition.sections.flatMap(section => section.page ?? []);
  const documents: BundledDocument[] = [];
  for (const documentId of new Set(pages.map(page => page.documentId))) {
    const pageIndexes = pages
      .filter(page => page.documentId === documentId)
      .map(page => page.pageIndex);
    const document = await downloadPages(api, documentId, [...new Set(pageIndexes)]);
    if (document) {
      documents.push(document);
    }
  }
  return { draft, documents };
}

function relinkPages(
  definition: TemplateDefinition,
  { documentId, pageIndexes }: BundledDocument,
  newDocumentId: string,
): TemplateDefinition {
  const relinkPage = (page: PageBackground): PageBackground => ({
    ...page,
    documentId: newDocumentId,
    pageIndex: pageIndexes.indexOf(page.pageIndex),
  });
  return {
    ...definition,
    sections: definition.sections.map(section =>
      section.page?.documentId === documentId
        ? { ...section, page: relinkPage(section.page) }
        : section,
    ),
  };
}

/** Uploads the bundle's pages, and returns its draft with references to them. */
export async function unbundleTemplate(
  api: ApiClient,
  { draft, documents }: TemplateBundle,
): Promise<TemplateDraft> {
  let { definition } = draft;
  for (const document of documents) {
    const { id } = await uploadDocument(api, {
      fileName: 'Template pages.pdf',
      bytes: document.bytes,
    });
    definition = relinkPages(definition, document, id);
  }
  return { ...draft, definition };
}
