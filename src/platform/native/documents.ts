import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { UNKNOWN_MIME_TYPE } from '../mimeTypes';
import type { DocumentFile, DocumentKind, DocumentResult, Documents } from '../PlatformAdapters';
import {
  readFileBytes,
  removeIfPresent,
  toAbsolutePath,
  toFileUri,
  writeFileBytes,
} from './fileSystem';

function getPickerTypes(kinds: DocumentKind[]): string[] {
  const typesByKind: Record<DocumentKind, readonly string[]> = {
    pdf: [types.pdf],
    image: [types.images],
    spreadsheet: [types.csv, types.xlsx].flat(),
    json: [types.json],
  };
  return kinds.flatMap(kind => typesByKind[kind]);
}

/** The library rejects when the user closes its dialog; this resolves with null instead. */
async function catchCancellation<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** A picked URI may belong to another app or a cloud drive, so it is copied before it is read. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the document at ${uri}: ${copy.copyError}`);
  }
  return toAbsolutePath(copy.localUri);
}

/** Keeps the file until the next export, because the receiving app reads it later. */
async function writeExportFile({ fileName, bytes }: DocumentFile): Promise<string> {
  const exportDirectory = `${RNFS.CachesDirectoryPath}/exports`;
  await removeIfPresent(exportDirectory);
  // On Android react-native-fs parses the path as a URI, in which #, ? and % are special.
  const filePath = `${exportDirectory}/${fileName.replace(/[/\\:#?%]/g, '-')}`;
  await writeFileBytes(filePath, bytes);
  return toFileUri(filePath);
}

export const nativeDocuments: Documents = {
  async pickDocument({ kinds, maxByteCount }): Promise<DocumentResult> {
    const picked = (await catchCancellation(pick({ type: getPickerTypes(kinds) })))?.[0];
    if (!picked) {
      return { status: 'cancelled' };
    }
    if ((picked.size ?? 0) > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const copyPath = await copyToCache(picked.uri);
    try {
      // Some providers report no size before the file is copied.
      if (Number((await RNFS.stat(copyPath)).size) > maxByteCount) {
        return { status: 'tooLarge' };
      }
      const fileName = picked.name ?? 'Document';
      const mimeType = picked.type ?? UNKNOWN_MIME_TYPE;
      return {
        status: 'picked',
        file: { fileName, mimeType, bytes: await readFileBytes(copyPath) },
      };
    } finally {
      await removeIfPresent(copyPath);
    }
  },

  async saveDocument(file) {
    const { fileName, mimeType } = file;
    const sourceUris = [await writeExportFile(file)];
    const results = await catchCancellation(
      saveDocuments({ sourceUris, fileName, mimeType, copy: true }),
    );
    if (results?.[0].error) {
      throw new Error(`Cannot save ${fileName}: ${results[0].error}`);
    }
    return results !== null;
  },

  async shareDocument(file) {
    await Share.open({
      url: await writeExportFile(file),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
};
