import { Unzip, UnzipInflate } from 'fflate';

import { UnprocessableError } from '../http/errors';
import { createDamagedWorkbookError } from './spreadsheetErrors';
import { SPREADSHEET_LIMITS } from './spreadsheetLimits';

/** Deflate expands by about 1,000 at most, so one chunk cannot exceed the limit by more than 16 MB. */
const CHUNK_BYTE_COUNT = 16_384;

/** Returns the XML parts of an XLSX archive by path. Counts actual bytes, not declared sizes. */
export function extractXlsxParts(bytes: Uint8Array): Map<string, string> {
  const limit = SPREADSHEET_LIMITS.maxDecompressedByteCount;
  const parts = new Map<string, string>();
  let byteCount = 0;

  const unzip = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        parts.set(file.name, Buffer.concat(chunks).toString());
      }
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT;
    try {
      unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch (error) {
      throw createDamagedWorkbookError(error);
    }
    if (byteCount > limit) {
      throw new UnprocessableError(
        'spreadsheetTooLarge',
        `The XLSX archive decompresses to more than ${limit} bytes`,
        { limit },
      );
    }
  }
  return parts;
}
