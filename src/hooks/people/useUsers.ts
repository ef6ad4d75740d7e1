import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { useApi } from '../useWorkspace';
import { useAccountMutation } from './useAccountMutation';

const USERS_KEY = ['managedUsers'];

type ManagedUser = Schemas['ManagedUser'];
type AccountCode = Schemas['AccountCode'];

export function useUsers(): UseQueryResult<ManagedUser[]> {
  const api = useApi();
  return useQuery({ queryKey: USERS_KEY, queryFn: async () => (await api.get('/users')).users });
}

export function useWorkload(id: string): UseQueryResult<Schemas['Workload']> {
  const api = useApi();
  return useQuery({
    queryKey: [...USERS_KEY, id, 'workload'],
    queryFn: () => api.get('/users/{id}/workload', { path: { id } }),
  });
}

export function useInviteUser(): UseMutationResult<
  AccountCode,
  Error,
  Schemas['InvitationRequest']
> {
  return useAccountMutation(USERS_KEY, (api, body) => api.post('/users', { body }));
}

export function useIssueAccountCode(): UseMutationResult<AccountCode, Error, string> {
  return useAccountMutation(USERS_KEY, (api, id) =>
    api.post('/users/{id}/account-code', { path: { id } }),
  );
}

export function useUpdateUser(
  id: string,
): UseMutationResult<ManagedUser, Error, Schemas['UserUpdate']> {
  return useAccountMutation(USERS_KEY, (api, body) =>
    api.put('/users/{id}', { path: { id }, body }),
  );
}

export function useDeactivateUser(
  id: string,
): UseMutationResult<ManagedUser, Error, Schemas['Deactivation']> {
  return useAccountMutation(USERS_KEY, (api, body) =>
    api.post('/users/{id}/deactivate', { path: { id }, body }),
  );
}

export function useReactivateUser(): UseMutationResult<ManagedUser, Error, string> {
  return useAccountMutation(USERS_KEY, (api, id) =>
    api.post('/users/{id}/reactivate', { path: { id } }),
  );
}
