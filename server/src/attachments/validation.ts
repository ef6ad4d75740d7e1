import { LIMITS } from '@triplicate/form-engine';
import sharp from 'sharp';
import { z } from 'zod';
import { pointsSchema } from '../forms/valueSchemas';
import { UnprocessableError } from '../http/errors';
import { boundedArray } from '../http/schemas';
import type { AttachmentKind } from './tables';

export const MAX_FORM_ATTACHMENT_BYTES = LIMITS.attachmentBytesPerForm;
const MAX_PHOTO_EDGE_PIXELS = LIMITS.photoLongEdge;
const MAX_SIGNATURE_BYTES = LIMITS.signatureReserveBytes;
const MAX_STROKE_COUNT = 5000;
const JPEG_SIGNATURE = 'ffd8ff';

const drawingSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  strokes: boundedArray(pointsSchema, MAX_STROKE_COUNT).refine(strokes => strokes.length > 0),
});

/** Reads only the header. */
async function readJpegLongEdge(content: Buffer): Promise<number | null> {
  if (content.subarray(0, 3).toString('hex') !== JPEG_SIGNATURE) {
    return null;
  }
  try {
    const { width, height } = await sharp(content).metadata();
    return Math.max(width, height);
  } catch {
    return null;
  }
}

function isSignatureDrawing(content: Buffer): boolean {
  try {
    return drawingSchema.safeParse(JSON.parse(content.toString())).success;
  } catch {
    return false;
  }
}

/** Judges the bytes, never the declared content type. */
export async function assertValidAttachment(kind: AttachmentKind, content: Buffer): Promise<void> {
  if (kind === 'signature') {
    if (content.length > MAX_SIGNATURE_BYTES || !isSignatureDrawing(content)) {
      throw new UnprocessableError(
        'invalidAttachment',
        `A signature must be a JSON drawing of at most ${MAX_SIGNATURE_BYTES} bytes`,
      );
    }
    return;
  }
  const longEdge = await readJpegLongEdge(content);
  if (longEdge === null || longEdge > MAX_PHOTO_EDGE_PIXELS) {
    throw new UnprocessableError(
      'invalidAttachment',
      `A photo must be a JPEG with a long edge of at most ${MAX_PHOTO_EDGE_PIXELS} pixels`,
    );
  }
}
