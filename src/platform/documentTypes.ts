import type { DocumentKind } from './PlatformAdapters';

interface DocumentType {
  extension: string;
  mimeType: string;
}

const DOCUMENT_TYPES: Record<DocumentKind, DocumentType[]> = {
  pdf: [{ extension: 'pdf', mimeType: 'application/pdf' }],
  image: [
    { extension: 'jpg', mimeType: 'image/jpeg' },
    { extension: 'png', mimeType: 'image/png' },
  ],
  spreadsheet: [
    { extension: 'csv', mimeType: 'text/csv' },
    {
      extension: 'xlsx',
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    },
  ],
  json: [{ extension: 'json', mimeType: 'application/json' }],
};

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export function getDocumentTypes(kinds: DocumentKind[]): DocumentType[] {
  return kinds.flatMap(kind => DOCUMENT_TYPES[kind]);
}
