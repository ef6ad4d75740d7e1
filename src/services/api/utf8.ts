/* Hermes has no TextDecoder. The URI functions convert UTF-8 on every platform. */

export function decodeUtf8(bytes: Uint8Array): string {
  const escapes = Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`);
  return decodeURIComponent(escapes.join(''));
}

export function encodeUtf8(text: string): Uint8Array {
  const binaryText = encodeURIComponent(text).replace(/%([0-9A-F]{2})/g, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return Uint8Array.from(binaryText, character => character.charCodeAt(0));
}
