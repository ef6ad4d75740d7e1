export const PHOTO_LONG_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
