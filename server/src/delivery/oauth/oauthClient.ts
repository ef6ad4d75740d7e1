import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { DeliveryError } from '../DeliveryError';
import { createResponseError, httpClient, isSuccess } from '../senders/http';
import type { CloudDriveKind, OAuthTokens } from '../targetSchemas';
import { OAUTH_PARAMETERS, type CloudDriveEndpoints } from './providers';

export const OAUTH_CALLBACK_PATH = '/oauth/callback';

const TOKEN_TIMEOUT_MS = 20_000;

const CONFIG_PREFIXES = {
  dropbox: 'DROPBOX',
  onedrive: 'ONEDRIVE',
  gdrive: 'GOOGLE_DRIVE',
} as const;

export interface OAuthClient extends CloudDriveEndpoints {
  kind: CloudDriveKind;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.coerce.number(),
});
const tokenErrorSchema = z.object({ error: z.string() });

/** Returns null unless the operator has configured client credentials for `kind`. */
export function findOAuthClient(
  { config, cloudDriveEndpoints }: Dependencies,
  kind: CloudDriveKind,
): OAuthClient | null {
  const clientId = config[`${CONFIG_PREFIXES[kind]}_CLIENT_ID`];
  const clientSecret = config[`${CONFIG_PREFIXES[kind]}_CLIENT_SECRET`];
  if (!clientId || !clientSecret) {
    return null;
  }
  const redirectUri = `${config.PUBLIC_URL}${OAUTH_CALLBACK_PATH}`;
  return { ...cloudDriveEndpoints[kind], kind, clientId, clientSecret, redirectUri };
}

export function buildAuthorizationUrl(client: OAuthClient, state: string): string {
  const query = new URLSearchParams({
    ...OAUTH_PARAMETERS[client.kind].authorize,
    response_type: 'code',
    client_id: client.clientId,
    redirect_uri: client.redirectUri,
    state,
  });
  return `${client.authorizeUrl}?${query.toString()}`;
}

async function requestTokens(
  client: OAuthClient,
  grant: Record<string, string>,
): Promise<OAuthTokens> {
  const body = new URLSearchParams({
    ...OAUTH_PARAMETERS[client.kind].token,
    ...grant,
    client_id: client.clientId,
    client_secret: client.clientSecret,
  });
  const response = await httpClient.post(client.tokenUrl, body, {
    signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
  });
  if (!isSuccess(response)) {
    const reason = tokenErrorSchema.safeParse(response.data).data?.error;
    const code = reason === 'invalid_grant' ? 'reconnectRequired' : undefined;
    throw createResponseError(response, { code, reason });
  }
  const tokens = tokenResponseSchema.parse(response.data);
  // OneDrive rotates the refresh token; the other providers omit it from a refresh response.
  const refreshToken = tokens.refresh_token ?? grant.refresh_token;
  if (!refreshToken) {
    throw new DeliveryError('reconnectRequired', 'token response has no refresh_token');
  }
  return {
    accessToken: tokens.access_token,
    refreshToken,
    expiresAt: Date.now() + tokens.expires_in * 1000,
  };
}

export function exchangeCode(client: OAuthClient, code: string): Promise<OAuthTokens> {
  return requestTokens(client, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: client.redirectUri,
  });
}

export function refreshTokens(client: OAuthClient, refreshToken: string): Promise<OAuthTokens> {
  return requestTokens(client, { grant_type: 'refresh_token', refresh_token: refreshToken });
}
