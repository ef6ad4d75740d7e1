import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { hasErrorCode } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/apiTypes';
import { useApi } from '../useWorkspace';
import { useColumnSettings, type ColumnSettings } from './useColumnSettings';
import { useDispatchMutation } from './useDispatchActions';
import { useImportPreview } from './useImportPreview';
import {
  IMPORT_TIMEOUT_MS,
  useSpreadsheetUpload,
  type SpreadsheetUpload,
} from './useSpreadsheetUpload';

export interface BulkDispatchOptions {
  templateId: string | null;
  defaultAssigneeId: string | null;
  defaultDueDate: string | null;
}

export interface BulkDispatch {
  options: BulkDispatchOptions;
  updateOptions(changes: Partial<BulkDispatchOptions>): void;
  includesRepeats: boolean;
  setIncludesRepeats(includesRepeats: boolean): void;
  upload: SpreadsheetUpload;
  columns: ColumnSettings<Schemas['BulkDispatchColumnSetting']>;
  /** False until a template and a file have been chosen. */
  hasRequest: boolean;
  preview: UseQueryResult<Schemas['BulkDispatchPreview']>;
  /** Takes the job count of the preview. */
  confirmation: UseMutationResult<Schemas['BulkDispatchResult'], Error, number>;
}

/** `defaultTemplateId` applies until the user selects a template. */
export function useBulkDispatch(defaultTemplateId: string | null): BulkDispatch {
  const api = useApi();
  const [selectedOptions, setOptions] = useState<BulkDispatchOptions>({
    templateId: null,
    defaultAssigneeId: null,
    defaultDueDate: null,
  });
  const upload = useSpreadsheetUpload();
  const templateId = selectedOptions.templateId ?? defaultTemplateId;
  const options = { ...selectedOptions, templateId };
  const tableKey = JSON.stringify([templateId, upload.selection]);
  const columns = useColumnSettings<Schemas['BulkDispatchColumnSetting']>(tableKey);
  // Permission to send repeats applies to one file only.
  const [tableKeyWithRepeats, setTableKeyWithRepeats] = useState<string | null>(null);
  const includesRepeats = tableKeyWithRepeats === tableKey;

  const request =
    templateId && upload.selection
      ? {
          ...options,
          templateId,
          includesRepeats,
          spreadsheet: upload.selection,
          columns: columns.settings,
        }
      : null;
  const timeoutMs = IMPORT_TIMEOUT_MS;
  const preview = useImportPreview(tableKey, request, body =>
    api.post('/dispatch/batches/preview', { body, timeoutMs }),
  );

  // A retry of the same request keeps its id, so that a lost response cannot create jobs twice.
  const batchIds = useRef(new Map<string, string>()).current;
  const confirmation = useDispatchMutation(async (_api, expectedJobCount: number) => {
    if (!request) {
      throw new Error('confirmation was called without a templateId or an upload');
    }
    const requestKey = JSON.stringify(request);
    const batchId = batchIds.get(requestKey) ?? createUuid();
    batchIds.set(requestKey, batchId);
    try {
      return await api.post('/dispatch/batches', {
        body: { ...request, batchId, expectedJobCount },
        timeoutMs,
      });
    } catch (error) {
      if (hasErrorCode(error, 'previewOutdated')) {
        await preview.refetch();
      }
      throw error;
    }
  });

  return {
    options,
    updateOptions: changes => setOptions({ ...options, ...changes }),
    includesRepeats,
    setIncludesRepeats: isIncluded => setTableKeyWithRepeats(isIncluded ? tableKey : null),
    upload,
    columns,
    hasRequest: request !== null,
    preview,
    confirmation,
  };
}
