import { fromByteArray, toByteArray } from 'base64-js';
import type { DocumentFile } from '../../platform/PlatformAdapters';
import { decodeUtf8, encodeUtf8 } from '../api/utf8';
import type { TemplateDraft } from './builderStore';

const FILE_FORMAT = 'triplicate-template-1';

export const MAX_TEMPLATE_FILE_BYTES = 64 * 1024 * 1024;

/** A PDF of the pages `pageIndexes`, in that order, of the document that a definition refers to. */
export interface BundledDocument {
  documentId: string;
  pageIndexes: number[];
  bytes: Uint8Array;
}

export interface TemplateBundle {
  draft: TemplateDraft;
  documents: BundledDocument[];
}

interface FileContent extends Partial<TemplateDraft> {
  format?: string;
  documents?: (Omit<BundledDocument, 'bytes'> & { pdfBase64: string })[];
}

export class TemplateFileError extends Error {
  readonly code: 'invalidTemplateFile' | 'bodyTooLarge';

  constructor(code: TemplateFileError['code'], message: string) {
    super(message);
    this.name = 'TemplateFileError';
    this.code = code;
  }
}

export function createTemplateFile({ draft, documents }: TemplateBundle): DocumentFile {
  const { name, description, definition } = draft;
  const encodedDocuments = documents.map(({ bytes, ...document }) => ({
    ...document,
    pdfBase64: fromByteArray(bytes),
  }));
  const content = {
    format: FILE_FORMAT,
    name,
    description,
    definition,
    documents: encodedDocuments,
  };
  const bytes = encodeUtf8(JSON.stringify(content));
  if (bytes.length > MAX_TEMPLATE_FILE_BYTES) {
    throw new TemplateFileError('bodyTooLarge', `File exceeds ${MAX_TEMPLATE_FILE_BYTES} bytes`);
  }
  return {
    fileName: `${name.replace(/[\\/:*?"<>|.\s]+/g, ' ').trim() || 'Template'}.json`,
    mimeType: 'application/json',
    bytes,
  };
}

function parseBundle(text: string): TemplateBundle {
  const {
    format,
    name,
    description = '',
    definition,
    documents = [],
  }: FileContent = JSON.parse(text);
  if (format !== FILE_FORMAT || typeof name !== 'string' || !Array.isArray(definition?.sections)) {
    throw new Error(`format is not "${FILE_FORMAT}", or name or definition is missing`);
  }
  return {
    draft: { name, description, definition },
    documents: documents.map(({ documentId, pageIndexes, pdfBase64 }) => ({
      documentId,
      pageIndexes: [...pageIndexes],
      bytes: toByteArray(pdfBase64),
    })),
  };
}

/** Checks the envelope only; the server validates the definition and the documents. */
export function readTemplateFile(file: DocumentFile): TemplateBundle {
  try {
    return parseBundle(decodeUtf8(file.bytes).trim());
  } catch (error) {
    throw new TemplateFileError(
      'invalidTemplateFile',
      `File "${file.fileName}" is not a template file: ${String(error)}`,
    );
  }
}
