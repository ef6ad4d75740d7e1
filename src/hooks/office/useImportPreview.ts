import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

/**
 * Loads the preview of an import `request`. While a changed setting loads, the last preview of the
 * same `tableKey` stays on screen, with `isPlaceholderData` set.
 */
export function useImportPreview<Request, Preview>(
  tableKey: string,
  request: Request | null,
  loadPreview: (request: Request) => Promise<Preview>,
): UseQueryResult<Preview> {
  return useQuery<Preview>({
    queryKey: ['importPreview', tableKey, request],
    queryFn: request === null ? skipToken : () => loadPreview(request),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === tableKey ? previousData : undefined,
  });
}
