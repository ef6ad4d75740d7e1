import { encode } from 'jpeg-js';

export const SAMPLE_JPEG_SIZE = { width: 32, height: 24 };

/** Returns a small valid JPEG whose bytes differ for each `seed`. */
export function createSampleJpeg(seed: number, minByteCount = 0): Uint8Array {
  const { width, height } = SAMPLE_JPEG_SIZE;
  const pixels = new Uint8Array(width * height * 4).map((_, index) => (index + seed * 37) % 251);
  const jpeg = encode({ width, height, data: pixels }, 80).data;
  // Decoders ignore bytes after the end-of-image marker.
  const paddedJpeg = new Uint8Array(Math.max(jpeg.length, minByteCount));
  paddedJpeg.set(jpeg);
  return paddedJpeg;
}
