import RNFS from 'react-native-fs';
import { nativeFileStorage as storage } from '../../../src/platform/native/fileStorage';

jest.mock('react-native-fs', () => require('./memoryFileSystem').createMemoryFileSystem());

const fileSystem = jest.requireMock('react-native-fs');
const bytes = new Uint8Array([0, 255, 128, 7]);

beforeEach(() => {
  fileSystem.files.clear();
  fileSystem.DocumentDirectoryPath = '/documents';
});

test('reads back the bytes that it wrote into a new directory', async () => {
  await storage.writeBytes('user/photos/a.jpg', bytes);

  expect(await storage.readBytes('user/photos/a.jpg')).toEqual(bytes);
});

test('replaces an existing file', async () => {
  await storage.writeBytes('a.jpg', new Uint8Array([1]));
  await storage.writeBytes('a.jpg', bytes);

  expect(await storage.readBytes('a.jpg')).toEqual(bytes);
});

test('leaves no partial file when the disk fills during a write', async () => {
  jest.spyOn(RNFS, 'writeFile').mockImplementationOnce(async path => {
    fileSystem.files.set(path, Buffer.from([0]));
    throw new Error('ENOSPC');
  });

  await expect(storage.writeBytes('a.jpg', bytes)).rejects.toThrow('ENOSPC');
  expect(fileSystem.files.size).toBe(0);
});

test("moves a picked file out of the picker's cache", async () => {
  fileSystem.files.set('/caches/my photo.jpg', Buffer.from(bytes));

  const result = await storage.importFile('file:///caches/my%20photo.jpg', 'user/a.jpg');

  expect(result).toEqual({ byteCount: 4 });
  expect([...fileSystem.files.keys()]).toEqual(['/documents/user/a.jpg']);
});

test('finds a file after the documents directory has moved', async () => {
  fileSystem.DocumentDirectoryPath = '/new container/documents';

  expect(await storage.getDisplayUri('user/a.jpg')).toBe(
    'file:///new%20container/documents/user/a.jpg',
  );
});

test('removes a directory with its content', async () => {
  await storage.writeBytes('user/a.jpg', bytes);

  await storage.removePath('user');

  expect(await storage.hasFile('user/a.jpg')).toBe(false);
});

test('ignores the removal of a missing path', async () => {
  await expect(storage.removePath('missing')).resolves.toBeUndefined();
});
