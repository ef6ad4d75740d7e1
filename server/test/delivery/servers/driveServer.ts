import { randomUUID } from 'node:crypto';
import type { CloudDriveKind } from '../../../src/delivery/targetSchemas';
import { createDriveApi, type StoredFile } from './driveApis';
import { startHttpServer, type ReceivedRequest, type Reply } from './httpServer';

export const DRIVE_CREDENTIALS = { clientId: 'client-id', clientSecret: 'client-secret' };

const OFFLINE_ACCESS_CHECKS: Record<CloudDriveKind, (query: URLSearchParams) => boolean> = {
  dropbox: query =>
    query.get('token_access_type') === 'offline' && query.get('scope') === 'files.content.write',
  onedrive: query => query.get('scope') === 'offline_access Files.ReadWrite',
  gdrive: query =>
    query.get('access_type') === 'offline' &&
    query.get('scope') === 'https://www.googleapis.com/auth/drive.file',
};

/** Starts a loopback server that enforces a provider's documented OAuth and upload contract. */
export async function startDriveServer(kind: CloudDriveKind) {
  const files: StoredFile[] = [];
  const handleApiRequest = createDriveApi(kind, files);
  const authorizations = new Map<string, URLSearchParams>();
  const accessTokens = new Set<string>();
  const refreshTokens = new Set<string>();
  const faults = { nextReply: null as Reply | null, dropsNextUploadResponse: false };

  function authorize({ url: { searchParams: query } }: ReceivedRequest): Reply {
    if (
      query.get('response_type') !== 'code' ||
      query.get('client_id') !== DRIVE_CREDENTIALS.clientId
    ) {
      return { status: 400 };
    }
    const code = randomUUID();
    authorizations.set(code, query);
    const callbackQuery = new URLSearchParams({ code, state: query.get('state')! });
    return { status: 302, headers: { Location: `${query.get('redirect_uri')}?${callbackQuery}` } };
  }

  function issueTokens(includesRefreshToken: boolean): Reply {
    const accessToken = `access-${randomUUID()}`;
    const refreshToken = includesRefreshToken ? `refresh-${randomUUID()}` : undefined;
    accessTokens.add(accessToken);
    if (refreshToken) {
      refreshTokens.add(refreshToken);
    }
    return {
      status: 200,
      body: { access_token: accessToken, refresh_token: refreshToken, expires_in: 3600 },
    };
  }

  function grantTokens({ body, headers }: ReceivedRequest): Reply {
    const form = new URLSearchParams(body.toString());
    if (
      !headers['content-type']?.startsWith('application/x-www-form-urlencoded') ||
      form.get('client_secret') !== DRIVE_CREDENTIALS.clientSecret
    ) {
      return { status: 401, body: { error: 'invalid_client' } };
    }
    const authorization = authorizations.get(form.get('code')!);
    authorizations.delete(form.get('code')!);
    if (authorization && authorization.get('redirect_uri') === form.get('redirect_uri')) {
      return issueTokens(OFFLINE_ACCESS_CHECKS[kind](authorization));
    }
    const refreshToken = form.get('refresh_token')!;
    if (form.get('grant_type') !== 'refresh_token' || !refreshTokens.has(refreshToken)) {
      return { status: 400, body: { error: 'invalid_grant' } };
    }
    const rotatesRefreshToken = kind === 'onedrive';
    if (rotatesRefreshToken) {
      refreshTokens.delete(refreshToken);
    }
    return issueTokens(rotatesRefreshToken);
  }

  const server = await startHttpServer(request => {
    if (request.url.pathname === '/authorize') {
      return authorize(request);
    }
    if (request.url.pathname === '/token') {
      return grantTokens(request);
    }
    if (!accessTokens.has(request.headers.authorization?.replace('Bearer ', '') ?? '')) {
      return { status: 401 };
    }
    const { nextReply } = faults;
    faults.nextReply = null;
    const previousFileCount = files.length;
    const reply = nextReply ?? handleApiRequest(request);
    if (
      faults.dropsNextUploadResponse &&
      files.slice(previousFileCount).some(file => file.content)
    ) {
      faults.dropsNextUploadResponse = false;
      return 'drop';
    }
    return reply;
  });

  return {
    endpoints: {
      authorizeUrl: `${server.url}/authorize`,
      tokenUrl: `${server.url}/token`,
      apiUrl: server.url,
    },
    files,
    faults,
    getUploadedPaths: () => files.filter(file => file.content).map(file => file.path),
    expireAccessTokens: () => accessTokens.clear(),
    revokeGrant() {
      accessTokens.clear();
      refreshTokens.clear();
    },
  };
}
