import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { LOOKUP_LISTS_KEY } from '../useLookupLists';
import { useWorkspace } from '../useWorkspace';
import { useColumnSettings, type ColumnSettings } from './useColumnSettings';
import { useImportPreview } from './useImportPreview';
import {
  IMPORT_TIMEOUT_MS,
  useSpreadsheetUpload,
  type SpreadsheetUpload,
} from './useSpreadsheetUpload';

interface LookupImport {
  upload: SpreadsheetUpload;
  columns: ColumnSettings<Schemas['LookupColumnSetting']>;
  preview: UseQueryResult<Schemas['LookupImportPreview']>;
  /** Takes the name of a new list, which a replacement ignores. */
  save: UseMutationResult<Schemas['LookupList'], Error, string>;
}

/** Imports a new list, or replaces the rows of `replacedListId`. */
export function useLookupImport(replacedListId: string | undefined): LookupImport {
  const { api, syncNow } = useWorkspace();
  const queryClient = useQueryClient();
  const upload = useSpreadsheetUpload();
  const tableKey = JSON.stringify(upload.selection);
  const columns = useColumnSettings<Schemas['LookupColumnSetting']>(tableKey);
  const request = upload.selection && { spreadsheet: upload.selection, columns: columns.settings };
  const timeoutMs = IMPORT_TIMEOUT_MS;

  const preview = useImportPreview(tableKey, request, body =>
    api.post('/lookup-lists/preview', { body: { ...body, replacedListId }, timeoutMs }),
  );

  const save = useMutation({
    mutationFn(name: string) {
      if (!request) {
        throw new Error('save was called before a file was uploaded');
      }
      return replacedListId
        ? api.put('/lookup-lists/{id}/content', {
            path: { id: replacedListId },
            body: request,
            timeoutMs,
          })
        : api.post('/lookup-lists', { body: { ...request, name }, timeoutMs });
    },
    onSuccess() {
      void syncNow('automatic');
      return queryClient.invalidateQueries({ queryKey: LOOKUP_LISTS_KEY });
    },
  });

  return { upload, columns, preview, save };
}
