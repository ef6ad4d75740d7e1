import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { nativeDocuments as documents } from '../../../src/platform/native/documents';

jest.mock('react-native-fs', () => require('./memoryFileSystem').createMemoryFileSystem());
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const { files } = jest.requireMock('react-native-fs');
const file = {
  fileName: 'WO 12.pdf',
  mimeType: 'application/pdf',
  bytes: new Uint8Array([1, 2, 3]),
};
const cancellation = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

function setPickedSize(size: number | null) {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: 'content://7', name: file.fileName, type: file.mimeType, size }]);
}

const pickPdf = (maxByteCount = 100) => documents.pickDocument({ kinds: ['pdf'], maxByteCount });

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  setPickedSize(3);
  jest.mocked(keepLocalCopy).mockImplementation(async () => {
    files.set('/caches/copy', Buffer.from(file.bytes));
    return [{ status: 'success', localUri: 'file:///caches/copy' }];
  });
});

test('returns the picked document', async () => {
  expect(await pickPdf()).toEqual({ status: 'picked', file });
});

test('removes its copy of the picked document', async () => {
  await pickPdf();

  expect(files.size).toBe(0);
});

test('reports a cancelled pick', async () => {
  jest.mocked(pick).mockRejectedValue(cancellation);

  expect(await pickPdf()).toEqual({ status: 'cancelled' });
});

test.each([3, null])('refuses a large document whose reported size is %s', async size => {
  setPickedSize(size);

  expect(await pickPdf(2)).toEqual({ status: 'tooLarge' });
});

test('rejects when the document cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', copyError: 'Drive is offline' }]);

  await expect(pickPdf()).rejects.toThrow('Drive is offline');
});

test('saves a document from a file that holds its bytes', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ error: null }]);

  expect(await documents.saveDocument(file)).toBe(true);
  expect(jest.mocked(saveDocuments).mock.calls[0][0].sourceUris).toEqual([
    'file:///caches/exports/WO%2012.pdf',
  ]);
  expect(files.get('/caches/exports/WO 12.pdf')).toEqual(Buffer.from(file.bytes));
});

test('reports a cancelled save', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(cancellation);

  expect(await documents.saveDocument(file)).toBe(false);
});

test('rejects when the save reports an error', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ error: 'No space' }]);

  await expect(documents.saveDocument(file)).rejects.toThrow('No space');
});

test('keeps a shared file inside the export directory', async () => {
  await documents.shareDocument({ ...file, fileName: '../a#1.pdf' });

  expect(jest.mocked(Share.open).mock.calls[0][0].url).toBe('file:///caches/exports/..-a-1.pdf');
});
