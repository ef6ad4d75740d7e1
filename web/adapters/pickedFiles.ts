// Kept by URI, because a content security policy may forbid fetching a blob: address.
const pickedFiles = new Map<string, Blob>();

/** Returns a URI that can be displayed and passed to `FileStorage.importFile`. */
export function addPickedFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  pickedFiles.set(uri, blob);
  return uri;
}

/** Releases the file once `storeBytes` has succeeded, and returns its byte count. */
export async function takePickedFile(
  uri: string,
  storeBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<number> {
  const blob = pickedFiles.get(uri);
  if (!blob) {
    throw new Error(`No picked file has uri ${uri}`);
  }
  await storeBytes(new Uint8Array(await blob.arrayBuffer()));
  pickedFiles.delete(uri);
  URL.revokeObjectURL(uri);
  return blob.size;
}
