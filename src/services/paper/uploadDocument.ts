import type { DocumentFile } from '../../platform/PlatformAdapters';
import type { ApiClient } from '../api/ApiClient';
import type { Schemas } from '../api/apiTypes';

/** Allows for the transfer of a large PDF and for its conversion on the server. */
export const DOCUMENT_TIMEOUT_MS = 5 * 60_000;

export function uploadDocument(
  api: ApiClient,
  { fileName, bytes }: Pick<DocumentFile, 'fileName' | 'bytes'>,
): Promise<Schemas['ImportedDocument']> {
  return api.upload('/documents', {
    query: { fileName },
    bytes,
    contentType: 'application/octet-stream',
    timeoutMs: DOCUMENT_TIMEOUT_MS,
  });
}
