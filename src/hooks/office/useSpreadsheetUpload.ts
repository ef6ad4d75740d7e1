import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@triplicate/form-engine';
import { useState } from 'react';
import { ApiError } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/apiTypes';
import { describeImportError } from '../../utils/describeImport';
import { usePlatform } from '../usePlatform';
import { useApi } from '../useWorkspace';

type Selection = Schemas['SpreadsheetSelection'];

export const IMPORT_TIMEOUT_MS = 180_000;

export interface SpreadsheetUpload {
  fileName: string | null;
  /** Null until a file has been uploaded. */
  selection: Selection | null;
  isUploading: boolean;
  errorText: string | null;
  chooseFile(): void;
  selectTable(table: Omit<Selection, 'uploadId'>): void;
}

/** Picks and uploads a file. A file that cannot be read also removes the one before it. */
export function useSpreadsheetUpload(): SpreadsheetUpload {
  const api = useApi();
  const { documents } = usePlatform();
  const [file, setFile] = useState<{ name: string; selection: Selection } | null>(null);

  const mutation = useMutation({
    async mutationFn() {
      const maxByteCount = LIMITS.spreadsheetBytes;
      const result = await documents.pickDocument({ kinds: ['spreadsheet'], maxByteCount });
      if (result.status === 'tooLarge') {
        throw new ApiError({
          code: 'bodyTooLarge',
          message: `The file exceeds ${maxByteCount} bytes`,
        });
      }
      if (result.status === 'picked') {
        const { fileName, bytes } = result.file;
        const { id } = await api.upload('/spreadsheets', {
          query: { fileName },
          bytes,
          contentType: 'application/octet-stream',
          timeoutMs: IMPORT_TIMEOUT_MS,
        });
        setFile({ name: fileName, selection: { uploadId: id } });
      }
    },
    onError: () => setFile(null),
  });

  return {
    fileName: file?.name ?? null,
    selection: file?.selection ?? null,
    isUploading: mutation.isPending,
    errorText: mutation.error && describeImportError(mutation.error),
    chooseFile: () => mutation.mutate(),
    selectTable: table =>
      setFile(file && { ...file, selection: { uploadId: file.selection.uploadId, ...table } }),
  };
}
