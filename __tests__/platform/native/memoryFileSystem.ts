/** The part of react-native-fs that the adapters use, with the stricter rules of iOS. */
export function createMemoryFileSystem() {
  const files = new Map<string, Buffer>();
  const directories = new Set<string>();
  const listPathsAt = (path: string) =>
    [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));

  function getFile(path: string) {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: ${path}`);
    }
    return file;
  }

  function putFile(path: string, content: Buffer) {
    if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(`ENOENT: parent of ${path}`);
    }
    files.set(path, content);
  }

  return {
    files,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    exists: async (path: string) => listPathsAt(path).length > 0,
    mkdir: async (path: string) => directories.add(path),
    stat: async (path: string) => ({ size: getFile(path).length }),
    readFile: async (path: string, encoding: BufferEncoding) => getFile(path).toString(encoding),
    writeFile: async (path: string, content: string, encoding: BufferEncoding) =>
      putFile(path, Buffer.from(content, encoding)),
    async moveFile(sourcePath: string, destinationPath: string) {
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`);
      }
      putFile(destinationPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    async unlink(path: string) {
      if (listPathsAt(path).length === 0) {
        throw new Error(`ENOENT: ${path}`);
      }
      listPathsAt(path).forEach(key => files.delete(key));
    },
  };
}
