import { fromByteArray } from 'base64-js';
import type {
  FileStorage,
  KeyValueStorage,
  TokenStorage,
} from '../../src/platform/PlatformAdapters';
import { assertStorageHasSpace, type SwitchStore } from './switches';

/** What a device keeps when the app's process ends. */
export interface DeviceMemory {
  entries: Map<string, string>;
  files: Map<string, Uint8Array>;
  /** Files that a picker returned, by URI. */
  pickerCache: Map<string, Uint8Array>;
  token: string | null;
}

export interface StorageContext {
  memory: DeviceMemory;
  switches: SwitchStore;
  /** Aborted when the app's process ends. Later operations neither apply nor settle. */
  processSignal: AbortSignal;
}

async function runOperation<T>(context: StorageContext, operation: () => T): Promise<T> {
  return context.processSignal.aborted ? new Promise<T>(() => {}) : operation();
}

async function runWrite<T>(context: StorageContext, write: () => T): Promise<T> {
  const { writeDelayMs } = context.switches.getState();
  if (writeDelayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, writeDelayMs));
  }
  return runOperation(context, () => {
    assertStorageHasSpace(context.switches);
    return write();
  });
}

function getFileBytes(files: Map<string, Uint8Array>, path: string): Uint8Array {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return bytes;
}

export function createMemoryKeyValueStorage(context: StorageContext): KeyValueStorage {
  const { entries } = context.memory;

  function readValue(key: string): string | null {
    const value = entries.get(key) ?? null;
    const { maxReadByteCount } = context.switches.getState();
    if (value !== null && Buffer.byteLength(value) > maxReadByteCount) {
      throw new Error(`Value of key ${key} exceeds maxReadByteCount ${maxReadByteCount}`);
    }
    return value;
  }

  return {
    getMany: keys =>
      runOperation(context, () => Object.fromEntries(keys.map(key => [key, readValue(key)]))),
    setMany: newEntries =>
      runWrite(context, () =>
        Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value)),
      ),
    removeMany: keys => runOperation(context, () => keys.forEach(key => entries.delete(key))),
    getAllKeys: () => runOperation(context, () => [...entries.keys()]),
  };
}

export function createMemoryTokenStorage(context: StorageContext): TokenStorage {
  const { memory } = context;
  const setToken = (token: string | null): Promise<void> =>
    runOperation(context, () => {
      memory.token = token;
    });
  return {
    getToken: () => runOperation(context, () => memory.token),
    setToken,
    removeToken: () => setToken(null),
  };
}

export function createMemoryFileStorage(context: StorageContext): FileStorage {
  const { files, pickerCache } = context.memory;
  return {
    importFile: (sourceUri, path) =>
      runWrite(context, () => {
        const bytes = getFileBytes(pickerCache, sourceUri);
        files.set(path, bytes);
        pickerCache.delete(sourceUri);
        return { byteCount: bytes.length };
      }),
    writeBytes: (path, bytes) =>
      runWrite(context, () => {
        files.set(path, bytes.slice());
      }),
    readBytes: path => runOperation(context, () => getFileBytes(files, path).slice()),
    hasFile: path => runOperation(context, () => files.has(path)),
    getDisplayUri: path =>
      runOperation(
        context,
        () => `data:image/jpeg;base64,${fromByteArray(getFileBytes(files, path))}`,
      ),
    removePath: path =>
      runOperation(context, () =>
        [...files.keys()]
          .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
          .forEach(filePath => files.delete(filePath)),
      ),
  };
}
