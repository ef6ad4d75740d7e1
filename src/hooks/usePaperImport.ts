import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { LIMITS } from '@triplicate/form-engine';
import { ApiError } from '../services/api/ApiError';
import { uploadDocument } from '../services/paper/uploadDocument';
import type { ImportedDocument } from '../utils/paperEdits';
import { usePlatform } from './usePlatform';
import { useApi } from './useWorkspace';

export interface PaperImport {
  document: ImportedDocument;
  /** The file's name without its extension. */
  name: string;
}

/** Picks a PDF or image and has the server read it. The result is null if the user cancels. */
export function usePaperImport(): UseMutationResult<PaperImport | null, Error, void> {
  const api = useApi();
  const { documents } = usePlatform();
  return useMutation({
    mutationFn: async () => {
      const maxByteCount = LIMITS.importedPdfBytes;
      const result = await documents.pickDocument({ kinds: ['pdf', 'image'], maxByteCount });
      if (result.status === 'tooLarge') {
        throw new ApiError({
          code: 'bodyTooLarge',
          message: `The file exceeds ${maxByteCount} bytes`,
        });
      }
      if (result.status !== 'picked') {
        return null;
      }
      const { fileName } = result.file;
      const document = await uploadDocument(api, result.file);
      return { document, name: fileName.replace(/\.\w+$/, '').trim() || 'Paper form' };
    },
  });
}
