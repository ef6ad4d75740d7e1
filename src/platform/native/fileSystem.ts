import { fromByteArray, toByteArray } from 'base64-js';
import RNFS from 'react-native-fs';

// react-native-fs takes plain paths and base64 text; pickers and images use file:// URIs.

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:(\/\/)?/, ''));
}

export async function readFileBytes(absolutePath: string): Promise<Uint8Array> {
  return toByteArray(await RNFS.readFile(absolutePath, 'base64'));
}

export async function createParentDirectory(absolutePath: string): Promise<void> {
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

export async function writeFileBytes(absolutePath: string, bytes: Uint8Array): Promise<void> {
  await createParentDirectory(absolutePath);
  await RNFS.writeFile(absolutePath, fromByteArray(bytes), 'base64');
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}
