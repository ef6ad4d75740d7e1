import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../services/api/apiTypes';
import { loadLookupList, type LookupContent } from '../services/lookups/lookupCache';
import { useApi, useWorkspace } from './useWorkspace';

export const LOOKUP_LISTS_KEY = ['lookupLists'];

/** The organisation's lists, without their rows. Needs a connection. */
export function useLookupLists(): UseQueryResult<Schemas['LookupList'][]> {
  const api = useApi();
  return useQuery({ queryKey: LOOKUP_LISTS_KEY, queryFn: () => api.get('/lookup-lists') });
}

/** The rows of one list, from the device. With `contentHash`, an outdated copy is replaced first. */
export function useLookupContent(
  listId: string,
  contentHash?: string,
): UseQueryResult<LookupContent> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['lookupContent', listId, contentHash],
    queryFn: () => loadLookupList(workspace, listId, contentHash),
    structuralSharing: false,
  });
}
