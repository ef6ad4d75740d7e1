import * as database from 'idb-keyval';
import type {
  FileStorage,
  KeyValueStorage,
  TokenStorage,
} from '../../src/platform/PlatformAdapters';
import { takePickedFile } from './pickedFiles';

const TOKEN_KEY = 'token';

export function createBrowserKeyValueStorage(): KeyValueStorage {
  const store = database.createStore('triplicate-values', 'values');
  return {
    async getMany(keys) {
      const values = await database.getMany<string | undefined>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => database.setMany(Object.entries(entries), store),
    removeMany: keys => database.delMany(keys, store),
    getAllKeys: () => database.keys<string>(store),
  };
}

export function createBrowserTokenStorage(): TokenStorage {
  const store = database.createStore('triplicate-session', 'session');
  return {
    getToken: async () => (await database.get<string>(TOKEN_KEY, store)) ?? null,
    setToken: token => database.set(TOKEN_KEY, token, store),
    removeToken: () => database.del(TOKEN_KEY, store),
  };
}

export function createBrowserFileStorage(): FileStorage {
  const store = database.createStore('triplicate-files', 'files');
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
