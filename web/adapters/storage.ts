import * as database from 'idb-keyval';
import type {
  FileStorage,
  KeyValueStorage,
  PlatformAdapters,
  TokenStorage,
} from '../../src/platform/PlatformAdapters';
import { requestInstanceLock } from './instanceLock';
import { takePickedFile } from './pickedFiles';
import { readValues } from './readValues';

const TOKEN_KEY = 'token';

export type BrowserStorage = Pick<
  PlatformAdapters,
  'keyValueStorage' | 'tokenStorage' | 'files' | 'instanceLock'
>;

function openStore(databaseName: string, storeName: string): database.UseStore {
  const store = database.createStore(databaseName, storeName);
  // The first transaction opens the database. After a failure the next one retries and reports it.
  store('readonly', () => undefined).catch(() => undefined);
  return store;
}

function createBrowserKeyValueStorage(): KeyValueStorage {
  const store = openStore('triplicate-values', 'values');
  return {
    getMany: keys => store('readonly', objectStore => readValues(objectStore, keys)),
    setMany: entries => database.setMany(Object.entries(entries), store),
    removeMany: keys => database.delMany(keys, store),
    getAllKeys: () => database.keys<string>(store),
  };
}

function createBrowserTokenStorage(): TokenStorage {
  const store = openStore('triplicate-session', 'session');
  return {
    getToken: async () => (await database.get<string>(TOKEN_KEY, store)) ?? null,
    setToken: token => database.set(TOKEN_KEY, token, store),
    removeToken: () => database.del(TOKEN_KEY, store),
  };
}

function createBrowserFileStorage(): FileStorage {
  const store = openStore('triplicate-files', 'files');
  const displayUris = new Map<string, string>();

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await database.get<Uint8Array<ArrayBuffer>>(path, store);
    if (!bytes) {
      throw new Error(`No file is stored at path ${path}`);
    }
    return bytes;
  }

  function revokeDisplayUri(path: string): void {
    URL.revokeObjectURL(displayUris.get(path) ?? '');
    displayUris.delete(path);
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await database.set(path, bytes, store);
    revokeDisplayUri(path);
  }

  return {
    readBytes,
    writeBytes,
    async importFile(sourceUri, path) {
      const byteCount = await takePickedFile(sourceUri, bytes => writeBytes(path, bytes));
      return { byteCount };
    },
    hasFile: path =>
      store('readonly', async files => (await database.promisifyRequest(files.count(path))) > 0),
    async getDisplayUri(path) {
      const uri = displayUris.get(path) ?? URL.createObjectURL(new Blob([await readBytes(path)]));
      displayUris.set(path, uri);
      return uri;
    },
    async removePath(path) {
      const allPaths = await database.keys<string>(store);
      const paths = allPaths.filter(key => key === path || key.startsWith(`${path}/`));
      await database.delMany(paths, store);
      paths.forEach(revokeDisplayUri);
    },
  };
}

/** Starts to open the databases and to acquire the lock, which the browser does in the background. */
export function openBrowserStorage(): BrowserStorage {
  // Asks the browser not to evict unsent forms when the disk runs low.
  void navigator.storage.persist();
  return {
    instanceLock: requestInstanceLock(),
    keyValueStorage: createBrowserKeyValueStorage(),
    tokenStorage: createBrowserTokenStorage(),
    files: createBrowserFileStorage(),
  };
}
