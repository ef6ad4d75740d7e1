import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/apiTypes';
import { parseServerUrl } from '../../utils/serverUrl';
import { usePlatform } from '../usePlatform';
import { useSession, useSessionState } from '../useSession';
import { useApi } from '../useWorkspace';

export type ResetRequest = Schemas['PasswordResetRequest'] & { serverUrl: string };
export type CodeRedemption = Schemas['SetPasswordRequest'] & { serverUrl: string };

/** The server address for a signed-out form, and whether the user may change it. */
export function useServerAddress(): { serverUrl: string; isEditable: boolean } {
  const state = useSessionState();
  const { isEditable } = usePlatform().serverAddress;
  return { serverUrl: (state.status === 'signedOut' && state.serverUrl) || '', isEditable };
}

export function useRequestPasswordReset(): UseMutationResult<void, Error, ResetRequest> {
  const session = useSession();
  return useMutation({
    mutationFn: ({ serverUrl, ...body }) =>
      session
        .createPublicApi(parseServerUrl(serverUrl) ?? serverUrl)
        .post('/auth/password-reset', { body }),
  });
}

/** Sets the password with an invitation or reset code, and signs in. */
export function useRedeemCode(): UseMutationResult<void, Error, CodeRedemption> {
  const session = useSession();
  return useMutation({
    mutationFn: async ({ serverUrl, ...body }) => {
      const origin = parseServerUrl(serverUrl) ?? serverUrl;
      const login = await session.createPublicApi(origin).post('/auth/set-password', { body });
      await session.adoptLogin(origin, login);
    },
  });
}

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  Schemas['ChangePasswordRequest']
> {
  const api = useApi();
  return useMutation({ mutationFn: body => api.post('/auth/change-password', { body }) });
}
