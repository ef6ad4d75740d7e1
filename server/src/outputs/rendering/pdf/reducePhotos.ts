import sharp from 'sharp';

/** Above this total, photos are reduced so that mail servers still accept the file. */
const MAX_UNREDUCED_BYTE_COUNT = 8 * 1024 * 1024;
const REDUCED_LONG_EDGE = 1024;

const isJpeg = (bytes: Uint8Array): boolean => bytes[0] === 0xff && bytes[1] === 0xd8;

/** Returns a photo that cannot be decoded unchanged; `drawPhoto` deals with it. */
function reducePhoto(jpeg: Uint8Array): Promise<Uint8Array> {
  return sharp(jpeg, { failOn: 'none' })
    .autoOrient()
    .resize(REDUCED_LONG_EDGE, REDUCED_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch(() => jpeg);
}

/** Returns `attachments` with smaller photos if they are too large together. */
export async function reducePhotos(
  attachments: Map<string, Uint8Array>,
): Promise<Map<string, Uint8Array>> {
  const byteCount = [...attachments.values()].reduce((total, bytes) => total + bytes.length, 0);
  if (byteCount <= MAX_UNREDUCED_BYTE_COUNT) {
    return attachments;
  }
  const reducedAttachments = new Map<string, Uint8Array>();
  for (const [id, bytes] of attachments) {
    reducedAttachments.set(id, isJpeg(bytes) ? await reducePhoto(bytes) : bytes);
  }
  return reducedAttachments;
}
