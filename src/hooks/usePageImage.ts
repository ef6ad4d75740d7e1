import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PageBackground } from '@triplicate/form-engine';
import { getPageImageUri } from '../services/paper/pageImages';
import { useWorkspace } from './useWorkspace';

/** Returns the URI of an imported page's image, from the device or else from the server. */
export function usePageImage(page: PageBackground): UseQueryResult<string> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['pageImage', page.documentId, page.pageIndex],
    queryFn: () => getPageImageUri(workspace, page),
    staleTime: Infinity,
  });
}
