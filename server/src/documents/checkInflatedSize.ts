import { constants, inflateSync } from 'node:zlib';
import { UnprocessableError } from '../http/errors';

const MEGABYTE = 1024 * 1024;
/** Enough for a colour A4 scan at 600 dpi. */
const MAX_STREAM_BYTES = 128 * MEGABYTE;
const MAX_TOTAL_BYTES = 1024 * MEGABYTE;
const STREAM_START_PATTERN = /(?<!end)stream[ \t]*(\r\n|\r|\n)/g;

function createLimitError(maxBytes: number): UnprocessableError {
  return new UnprocessableError('documentTooComplex', `The PDF inflates to over ${maxBytes} bytes`);
}

/** Returns 0 for bytes that are not deflated. Counts every layer of a stream deflated twice. */
function getInflatedByteCount(bytes: Buffer): number {
  let inflated: Buffer;
  try {
    inflated = inflateSync(bytes, {
      maxOutputLength: MAX_STREAM_BYTES,
      finishFlush: constants.Z_SYNC_FLUSH,
    });
  } catch (error) {
    if (error instanceof RangeError) {
      throw createLimitError(MAX_STREAM_BYTES);
    }
    return 0;
  }
  return inflated.length === 0 ? 0 : inflated.length + getInflatedByteCount(inflated);
}

/** The PDF libraries inflate outside the JavaScript heap, where the thread's limit does not apply. */
export function checkInflatedSize(pdfBytes: Buffer): void {
  let totalByteCount = 0;
  for (const match of pdfBytes.toString('latin1').matchAll(STREAM_START_PATTERN)) {
    totalByteCount += getInflatedByteCount(pdfBytes.subarray(match.index + match[0].length));
    if (totalByteCount > MAX_TOTAL_BYTES) {
      throw createLimitError(MAX_TOTAL_BYTES);
    }
  }
}
