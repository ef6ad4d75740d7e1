import type { DocumentFile } from '../../platform/PlatformAdapters';
import { decodeUtf8, encodeUtf8 } from '../api/utf8';
import type { TemplateDraft } from './builderStore';

const FILE_FORMAT = 'triplicate-template-1';

export const MAX_TEMPLATE_FILE_BYTES = 8 * 1024 * 1024;

export class TemplateFileError extends Error {
  readonly code: 'invalidTemplateFile' | 'bodyTooLarge';

  constructor(code: TemplateFileError['code'], message: string) {
    super(message);
    this.name = 'TemplateFileError';
    this.code = code;
  }
}

export function createTemplateFile({ name, description, definition }: TemplateDraft): DocumentFile {
  const content = { format: FILE_FORMAT, name, description, definition };
  return {
    fileName: `${name.replace(/[\\/:*?"<>|.\s]+/g, ' ').trim() || 'Template'}.json`,
    mimeType: 'application/json',
    bytes: encodeUtf8(JSON.stringify(content)),
  };
}

function parseJson(file: DocumentFile): Partial<TemplateDraft & { format: string }> | null {
  try {
    return JSON.parse(decodeUtf8(file.bytes).trim());
  } catch {
    throw new TemplateFileError('invalidTemplateFile', `File "${file.fileName}" is not UTF-8 JSON`);
  }
}

/** Checks the envelope only; the server validates the definition. */
export function readTemplateFile(file: DocumentFile): TemplateDraft {
  const { format, name, description = '', definition } = parseJson(file) ?? {};
  if (format !== FILE_FORMAT || typeof name !== 'string' || !definition) {
    const message = `File "${file.fileName}" does not have the format "${FILE_FORMAT}"`;
    throw new TemplateFileError('invalidTemplateFile', message);
  }
  return { name, description, definition };
}
