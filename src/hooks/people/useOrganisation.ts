import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { Schemas } from '../../services/api/apiTypes';
import { usePlatform } from '../usePlatform';
import { useApi } from '../useWorkspace';
import { useAccount, useForms, useSyncStatus } from '../useWorkspaceState';
import { useAccountMutation } from './useAccountMutation';

export const MAX_LOGO_MEGABYTES = 5;

const ORGANISATION_KEY = ['organisation'];

type Organisation = Schemas['Organisation'];

export function useOrganisationSettings(): UseQueryResult<{
  organisation: Organisation;
  choices: Schemas['RegionalChoices'];
}> {
  const api = useApi();
  return useQuery({
    queryKey: [...ORGANISATION_KEY, 'settings'],
    queryFn: async () => {
      const [organisation, choices] = await Promise.all([
        api.get('/organisation'),
        api.get('/organisation/regional-choices'),
      ]);
      return { organisation, choices };
    },
  });
}

export function useSaveOrganisation(): UseMutationResult<
  Organisation,
  Error,
  Schemas['OrganisationDetails']
> {
  return useAccountMutation(ORGANISATION_KEY, (api, body) => api.put('/organisation', { body }));
}

export function useLogoUri(logoUpdatedAt: string | null): UseQueryResult<string> {
  const api = useApi();
  return useQuery({
    queryKey: ['organisationLogo', logoUpdatedAt],
    enabled: logoUpdatedAt !== null,
    queryFn: async () => {
      const { bytes, mimeType } = await api.download('/organisation/logo');
      return `data:${mimeType};base64,${fromByteArray(bytes)}`;
    },
  });
}

/** Asks for an image file and uploads it. Cancelling the picker changes nothing. */
export function useChooseLogo(): UseMutationResult<void, Error, void> {
  const { documents } = usePlatform();
  return useAccountMutation(ORGANISATION_KEY, async api => {
    const maxByteCount = MAX_LOGO_MEGABYTES * 1024 * 1024;
    const result = await documents.pickDocument({ kinds: ['image'], maxByteCount });
    if (result.status === 'tooLarge') {
      throw Object.assign(new Error(`The logo exceeds ${maxByteCount} bytes`), {
        code: 'bodyTooLarge',
      });
    }
    if (result.status === 'picked') {
      await api.uploadWithPut('/organisation/logo', {
        bytes: result.file.bytes,
        contentType: 'application/octet-stream',
      });
    }
  });
}

export function useRemoveLogo(): UseMutationResult<void, Error, void> {
  return useAccountMutation(ORGANISATION_KEY, api => api.delete('/organisation/logo'));
}

/** Undefined for a user who is not an administrator, and until the server has answered. */
export function useSetupProgress(): Schemas['SetupProgress'] | undefined {
  const api = useApi();
  const isAdmin = useAccount().user.role === 'admin';
  const isOffline = useSyncStatus(status => status.isOffline);
  // The Inbox stays mounted behind the editor, so a first submit must change the key.
  const hasSubmitted = useForms(state => state.submitted.length > 0);
  const { data } = useQuery({
    queryKey: [...ORGANISATION_KEY, 'setup', hasSubmitted],
    enabled: isAdmin && !isOffline,
    queryFn: () => api.get('/organisation/setup'),
  });
  return isAdmin ? data : undefined;
}

export function useDismissSetup(): UseMutationResult<void, Error, void> {
  return useAccountMutation(ORGANISATION_KEY, api => api.post('/organisation/setup/dismiss'));
}
