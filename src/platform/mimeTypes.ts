export const UNKNOWN_MIME_TYPE = 'application/octet-stream';
