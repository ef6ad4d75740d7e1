const MAX_PART_BYTE_COUNT = 60;
const REFERENCE_LENGTH = 8;

/** Characters that Windows, FTP or a cloud drive refuses, or that reorder a displayed name. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}\\/:*?"<>|#%]/gu;

function sanitizePart(part: string): string {
  const text = part.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_PART_BYTE_COUNT));
  return text.slice(0, read).replace(/^[ .]+|[ .]+$/g, '');
}

/** Joins up to four parts into a name that every file system accepts. */
export function buildBaseName(parts: (string | null)[]): string {
  const safeParts = parts.map(part => sanitizePart(part ?? '')).filter(Boolean);
  return safeParts.join(' - ') || 'Form';
}

/** Keeps two outputs with the same title from overwriting each other on a drive. */
export function getOutputReference(outputId: string): string {
  return outputId.slice(0, REFERENCE_LENGTH);
}
