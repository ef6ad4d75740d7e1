import sharp from 'sharp';

/** Above this total, photos are reduced so that mail servers still accept the file. */
const MAX_UNREDUCED_BYTE_COUNT = 8 * 1024 * 1024;
const REDUCED_LONG_EDGE = 1024;

const isJpeg = (bytes: Uint8Array): boolean => bytes[0] === 0xff && bytes[1] === 0xd8;

async function preparePhoto(jpeg: Uint8Array, shouldReduce: boolean): Promise<Uint8Array | null> {
  try {
    const image = sharp(jpeg, { failOn: 'none' });
    if (!shouldReduce) {
      await image.metadata();
      return jpeg;
    }
    return await image
      .autoOrient()
      .resize(REDUCED_LONG_EDGE, REDUCED_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch {
    // One damaged photo must not withhold the output; its box says that it is unavailable.
    return null;
  }
}

/** Returns `attachments` without unreadable photos, and with smaller photos if there are many. */
export async function preparePhotos(
  attachments: Map<string, Uint8Array>,
): Promise<Map<string, Uint8Array>> {
  const byteCount = [...attachments.values()].reduce((total, bytes) => total + bytes.length, 0);
  const shouldReduce = byteCount > MAX_UNREDUCED_BYTE_COUNT;
  const prepared = new Map<string, Uint8Array>();
  for (const [id, bytes] of attachments) {
    const content = isJpeg(bytes) ? await preparePhoto(bytes, shouldReduce) : bytes;
    if (content) {
      prepared.set(id, content);
    }
  }
  return prepared;
}
