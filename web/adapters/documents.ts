import { UNKNOWN_MIME_TYPE } from '../../src/platform/mimeTypes';
import type { DocumentKind, Documents } from '../../src/platform/PlatformAdapters';
import { chooseFiles } from './chooseFiles';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  pdf: '.pdf,application/pdf',
  image: 'image/jpeg,image/png',
  spreadsheet: '.csv,.xlsx,text/csv',
  json: '.json,application/json',
};

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const browserDocuments: Documents = {
  async pickDocument({ kinds, maxByteCount }) {
    const accept = kinds.map(kind => ACCEPTED_TYPES[kind]).join(',');
    const [file] = await chooseFiles({ accept });
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    const mimeType = file.type || UNKNOWN_MIME_TYPE;
    return { status: 'picked', file: { fileName: file.name, mimeType, bytes } };
  },

  async saveDocument({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
    return true;
  },

  shareDocument: null,
};
