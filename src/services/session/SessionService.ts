import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/ApiClient';
import type { LoginResponse } from '../api/apiTypes';
import type { Workspace } from '../workspace/Workspace';

export interface SignedOutState {
  status: 'signedOut';
  /** The last address that was used, or the platform's default. */
  serverUrl: string | null;
  /** Set when the server refused this user's token. */
  expiredEmail: string | null;
  /** Forms of any user of this device that the server does not have yet. */
  unsentFormCount: number;
}

export type SessionState =
  | { status: 'restoring' }
  /** Another instance, such as a browser tab, is open. Restoring continues when it closes. */
  | { status: 'blocked' }
  /** Local storage cannot be read, or a newer app wrote it. `restoreSession` tries again. */
  | { status: 'failed'; reason: 'storageUnreadable' | 'appOutdated' }
  | SignedOutState
  | { status: 'signedIn'; workspace: Workspace };

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

export type SignOutResult = { status: 'signedOut' } | { status: 'blocked'; pendingCount: number };

export interface SessionService {
  store: StoreApi<SessionState>;
  /** Opens the cached session without a request. */
  restoreSession(): Promise<void>;
  /** Rejects with an `ApiError`. */
  signIn(credentials: Credentials): Promise<void>;
  /** Signs in with the response to an accepted invitation or a password reset. */
  adoptLogin(serverUrl: string, login: LoginResponse): Promise<void>;
  /** Syncs, then erases the user's local data unless something is unsynced. */
  signOut(): Promise<SignOutResult>;
  /** Returns a client without a token. */
  createPublicApi(serverUrl: string): ApiClient;
  /** Stops all timers and background work. */
  dispose(): void;
}
