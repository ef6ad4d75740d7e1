import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '../../src/platform/photoSettings';
import type { PickedPhoto } from '../../src/platform/PlatformAdapters';
import { addPickedFile } from './pickedFiles';

/** Redraws an image as an upright JPEG within the size limit. The browser applies its EXIF orientation. */
export async function encodePhoto(imageFile: Blob): Promise<PickedPhoto> {
  const image = new Image();
  image.src = URL.createObjectURL(imageFile);
  try {
    await image.decode();
    const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(image.width, image.height));
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error(`Cannot create a 2d context of ${width}x${height} pixels`);
    }
    // JPEG has no alpha channel; transparent pixels would turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
    return { uri: addPickedFile(jpeg), width, height };
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
