import type { FileStorage } from '../../platform/PlatformAdapters';
import type { DocumentStore } from '../storage/DocumentStore';
import { FileCache } from '../storage/FileCache';
import type { Partition } from '../storage/Partition';
import type { ResourceCache } from './ResourceCache';

export function createResourceCache(
  documents: DocumentStore,
  files: FileStorage,
  partition: Partition,
): ResourceCache {
  const fileCache = new FileCache(files);
  return {
    readJson: key => documents.readDocument(partition.getResourceKey(key)),
    listKeys: prefix =>
      documents
        .listKeys(partition.getResourceKey(prefix))
        .map(key => decodeURIComponent(key.slice(partition.getResourceKey('').length))),
    writeJson: (key, value) => documents.writeDocument(partition.getResourceKey(key), value),
    async getFileUri(fileName, download) {
      const path = partition.getResourceKey(fileName);
      await fileCache.ensureFile(path, download);
      return files.getDisplayUri(path);
    },
  };
}
