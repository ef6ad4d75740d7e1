import type { CloudDriveKind } from '../targetSchemas';

export interface CloudDriveEndpoints {
  authorizeUrl: string;
  tokenUrl: string;
  apiUrl: string;
}

export const CLOUD_DRIVE_ENDPOINTS: Record<CloudDriveKind, CloudDriveEndpoints> = {
  dropbox: {
    authorizeUrl: 'https://dropbox.com/oauth2/authorize',
    tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
    apiUrl: 'https://content.dropboxapi.com',
  },
  onedrive: {
    authorizeUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    apiUrl: 'https://graph.microsoft.com',
  },
  gdrive: {
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://www.googleapis.com',
  },
};

const ONEDRIVE_SCOPE = 'offline_access Files.ReadWrite';

/** What each provider needs, beyond the OAuth standard, to issue a refresh token for uploads. */
export const OAUTH_PARAMETERS: Record<
  CloudDriveKind,
  Record<'authorize' | 'token', Record<string, string>>
> = {
  dropbox: { authorize: { scope: 'files.content.write', token_access_type: 'offline' }, token: {} },
  onedrive: {
    authorize: { scope: ONEDRIVE_SCOPE, response_mode: 'query' },
    token: { scope: ONEDRIVE_SCOPE },
  },
  gdrive: {
    authorize: {
      scope: 'https://www.googleapis.com/auth/drive.file',
      access_type: 'offline',
      prompt: 'consent',
    },
    token: {},
  },
};
