import type { Context } from 'hono';

export interface FileContent {
  content: Uint8Array | ReadableStream;
  contentType: string;
  fileName?: string;
}

function formatContentDisposition(fileName: string): string {
  const encodedName = [...Buffer.from(fileName)]
    .map(byte => {
      const character = String.fromCharCode(byte);
      return /[\w.-]/.test(character) ? character : `%${byte.toString(16).padStart(2, '0')}`;
    })
    .join('');
  const asciiName = fileName.replace(/[^\w. -]/g, '_');
  return `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}

/** Sends a file as a download that a browser never runs as active content. */
export function sendFile(context: Context, file: FileContent): Response {
  return context.body(file.content as Uint8Array<ArrayBuffer> | ReadableStream, 200, {
    'Content-Type': file.contentType,
    'Content-Disposition': file.fileName ? formatContentDisposition(file.fileName) : 'attachment',
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'private, no-store',
  });
}
