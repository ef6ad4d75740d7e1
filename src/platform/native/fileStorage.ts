import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileStorage } from '../PlatformAdapters';
import {
  createParentDirectory,
  readFileBytes,
  removeIfPresent,
  toAbsolutePath,
  toFileUri,
  writeFileBytes,
} from './fileSystem';

function resolvePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

async function moveIntoStorage(sourcePath: string, path: string): Promise<void> {
  const destinationPath = resolvePath(path);
  await createParentDirectory(destinationPath);
  // iOS refuses to move a file onto an existing one.
  await removeIfPresent(destinationPath);
  await RNFS.moveFile(sourcePath, destinationPath);
}

export const nativeFileStorage: FileStorage = {
  async importFile(sourceUri, path) {
    await moveIntoStorage(toAbsolutePath(sourceUri), path);
    const { size } = await RNFS.stat(resolvePath(path));
    return { byteCount: Number(size) };
  },

  async writeBytes(path, bytes) {
    const temporaryPath = `${RNFS.CachesDirectoryPath}/${createUuid()}.partial`;
    try {
      await writeFileBytes(temporaryPath, bytes);
      await moveIntoStorage(temporaryPath, path);
    } catch (error) {
      await removeIfPresent(temporaryPath);
      throw error;
    }
  },

  readBytes: path => readFileBytes(resolvePath(path)),
  hasFile: path => RNFS.exists(resolvePath(path)),
  getDisplayUri: async path => toFileUri(resolvePath(path)),
  removePath: path => removeIfPresent(resolvePath(path)),
};
