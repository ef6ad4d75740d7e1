import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../services/api/ApiClient';
import type { Schemas } from '../../services/api/apiTypes';
import { useApi } from '../useWorkspace';

type Preview = Schemas['OutputPreview'];

export type PreviewSource =
  | { kind: 'form'; formId: string; formatId?: string }
  | { kind: 'output'; outputId: string }
  | { kind: 'format'; request: Schemas['OutputFormatPreviewRequest'] };

export interface PreviewState {
  /** Holds every page that has been loaded. */
  data: Preview | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
  loadMorePages: () => void;
}

function fetchPreview(
  api: ApiClient,
  source: PreviewSource,
  firstPageIndex: number,
  signal: AbortSignal,
): Promise<Preview> {
  switch (source.kind) {
    case 'form': {
      const query = { formatId: source.formatId, firstPageIndex };
      return api.get('/forms/{id}/preview', { path: { id: source.formId }, query, signal });
    }
    case 'output': {
      const query = { firstPageIndex };
      return api.get('/outputs/{id}/preview', { path: { id: source.outputId }, query, signal });
    }
    case 'format':
      return api.post('/output-formats/preview', {
        body: { ...source.request, firstPageIndex },
        signal,
      });
  }
}

/** A format's preview stays on screen while the next one loads; a form's never stands in for another. */
export function useOutputPreview(source: PreviewSource): PreviewState {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: ['outputPreview', source],
    queryFn: ({ pageParam, signal }) => fetchPreview(api, source, pageParam, signal),
    initialPageParam: 0,
    getNextPageParam: (response, _responses, firstPageIndex) => {
      const nextPageIndex = firstPageIndex + response.pages.length;
      return nextPageIndex < response.pageCount ? nextPageIndex : null;
    },
    placeholderData: source.kind === 'format' ? keepPreviousData : undefined,
  });
  const responses = query.data?.pages ?? [];
  const [firstResponse] = responses;
  return {
    data: firstResponse && { ...firstResponse, pages: responses.flatMap(({ pages }) => pages) },
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    loadMorePages: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}
