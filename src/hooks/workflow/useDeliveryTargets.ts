import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Linking } from 'react-native';
import type { Schemas } from '../../services/api/apiTypes';
import { writeUnsavedEdits } from '../../services/resources/unsavedEdits';
import { useApi, useWorkspace } from '../useWorkspace';

type Target = Schemas['DeliveryTarget'];

const TARGETS_KEY = ['deliveryTargets'];
const CONNECTION_POLL_INTERVAL_MS = 3000;

/** `isPolling` notices a cloud drive connection that is completed in the browser. */
export function useDeliveryTargets(
  isPolling = false,
): UseQueryResult<Schemas['DeliveryTargetList']> {
  const api = useApi();
  return useQuery({
    queryKey: TARGETS_KEY,
    queryFn: () => api.get('/delivery-targets'),
    refetchInterval: isPolling && CONNECTION_POLL_INTERVAL_MS,
  });
}

export function useRecipientFields(): UseQueryResult<Schemas['RecipientField'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['recipientFields'],
    queryFn: async () => (await api.get('/recipient-fields')).items,
  });
}

export function useSaveTarget(): UseMutationResult<
  Target,
  Error,
  { id: string | null; body: Schemas['DeliveryTargetInput'] }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, body }) =>
      id
        ? api.put('/delivery-targets/{id}', { path: { id }, body })
        : api.post('/delivery-targets', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TARGETS_KEY }),
  });
}

export function useDeleteTarget(): UseMutationResult<unknown, Error, string> {
  const { api, resources } = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete('/delivery-targets/{id}', { path: { id } }),
    onSuccess: (_, id) => writeUnsavedEdits(resources, 'deliveryTarget', id, null),
    onSettled: () => queryClient.invalidateQueries({ queryKey: TARGETS_KEY }),
  });
}

export function useTestTarget(): UseMutationResult<Schemas['DeliveryTestResult'], Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: id => api.post('/delivery-targets/{id}/test', { path: { id } }),
  });
}

/** Opens the provider's consent page in the browser. */
export function useConnectTarget(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: async id => {
      const { authorizationUrl } = await api.post('/delivery-targets/{id}/connect', {
        path: { id },
      });
      await Linking.openURL(authorizationUrl);
    },
  });
}
