import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import type { operations } from '../../types/api';
import type { ReportDefinition } from '../../utils/reportDefinitions';
import { usePlatform } from '../usePlatform';
import { useApi } from '../useWorkspace';

export type ExportRequest =
  operations['exportReport']['requestBody']['content']['application/json'];

const SAVED_REPORTS_KEY = ['savedReports'];
const EXPORT_TIMEOUT_MS = 300_000;

export function useSavedReports(): UseQueryResult<Schemas['SavedReport'][]> {
  const api = useApi();
  return useQuery({ queryKey: SAVED_REPORTS_KEY, queryFn: () => api.get('/reports') });
}

export function useReportTemplates(): UseQueryResult<Schemas['ReportTemplate'][]> {
  const api = useApi();
  return useQuery({ queryKey: ['reportTemplates'], queryFn: () => api.get('/reports/templates') });
}

export function useReportCatalog(templateId: string): UseQueryResult<Schemas['ReportCatalog']> {
  const api = useApi();
  return useQuery({
    queryKey: ['reportCatalog', templateId],
    queryFn: () => api.get('/reports/templates/{id}/columns', { path: { id: templateId } }),
  });
}

/** Keeps the last preview while the next one loads. A null `definition` loads nothing. */
export function useReportPreview(
  definition: ReportDefinition | null,
): UseQueryResult<Schemas['ReportPreview']> {
  const api = useApi();
  return useQuery({
    queryKey: ['reportPreview', definition],
    queryFn: definition
      ? ({ signal }) => api.post('/reports/preview', { body: definition, signal })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** Updates `reportId`, or creates a report if it is undefined. */
export function useSaveReport(
  reportId: string | undefined,
): UseMutationResult<Schemas['SavedReport'], Error, Schemas['SavedReportInput']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SavedReportInput']) =>
      reportId
        ? api.put('/reports/{id}', { path: { id: reportId }, body })
        : api.post('/reports', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_REPORTS_KEY }),
  });
}

export function useDeleteReport(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete('/reports/{id}', { path: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_REPORTS_KEY }),
  });
}

/** Resolves with the name of the saved file, or with null if the user cancels. */
export function useExportReport(): UseMutationResult<string | null, Error, ExportRequest> {
  const api = useApi();
  const { documents } = usePlatform();
  return useMutation({
    async mutationFn(body: ExportRequest) {
      const file = await api.downloadWithPost('/reports/export', {
        body,
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      return (await documents.saveDocument(file)) ? file.fileName : null;
    },
  });
}
