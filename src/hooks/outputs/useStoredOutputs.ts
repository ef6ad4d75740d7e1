import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { showToast } from '../../components/base';
import type { Schemas } from '../../services/api/apiTypes';
import { describeOutputError } from '../../utils/outputs/describeOutputError';
import { usePlatform } from '../usePlatform';
import { useApi } from '../useWorkspace';

const PENDING_POLL_INTERVAL_MS = 2000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

export function useStoredOutputs(formId: string): UseQueryResult<Schemas['StoredOutput'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['storedOutputs', formId],
    queryFn: ({ signal }) => api.get('/forms/{id}/outputs', { path: { id: formId }, signal }),
    refetchInterval: ({ state }) =>
      state.data?.some(output => output.status === 'pending') ? PENDING_POLL_INTERVAL_MS : false,
  });
}

/** A stored output, or the standard PDF of a form. */
export type FileSource = { outputId: string } | { formId: string };

export interface FileActions {
  saveFile: () => void;
  /** Null where the platform has no share sheet. */
  shareFile: (() => void) | null;
  isDownloading: boolean;
}

export function useOutputFileActions(source: FileSource): FileActions {
  const api = useApi();
  const { documents } = usePlatform();
  const transfer = useMutation({
    mutationFn: async (action: 'save' | 'share') => {
      const timeoutMs = DOWNLOAD_TIMEOUT_MS;
      const file = await ('outputId' in source
        ? api.download('/outputs/{id}/file', { path: { id: source.outputId }, timeoutMs })
        : api.download('/forms/{id}/pdf', { path: { id: source.formId }, timeoutMs }));
      if (action === 'share') {
        await documents.shareDocument?.(file);
      } else if (await documents.saveDocument(file)) {
        showToast('success', 'Saved', file.fileName);
      }
    },
    onError: error => showToast('danger', 'The file is not available', describeOutputError(error)),
  });
  return {
    saveFile: () => transfer.mutate('save'),
    shareFile: documents.shareDocument && (() => transfer.mutate('share')),
    isDownloading: transfer.isPending,
  };
}
