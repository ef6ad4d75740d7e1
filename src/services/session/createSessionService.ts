import { createStore } from 'zustand/vanilla';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { ApiClient } from '../api/ApiClient';
import type { LoginResponse } from '../api/apiTypes';
import { createApiClient } from '../api/createApiClient';
import { countUnsentForms } from '../forms/formDocuments';
import { DocumentStore } from '../storage/DocumentStore';
import {
  FORMAT_VERSION_KEY,
  Partition,
  SESSION_KEY,
  STORAGE_FORMAT_VERSION,
  TEMPORARY_DIRECTORY,
} from '../storage/Partition';
import { openWorkspace, type WorkspaceHandle } from '../workspace/openWorkspace';
import type { AccountState } from '../workspace/Workspace';
import type { Credentials, SessionService, SessionState, SignOutResult } from './SessionService';

/** `user` is null after sign-out. It stays after a 401, which removes only the token. */
interface SessionDocument {
  serverUrl: string;
  user: { id: string; email: string } | null;
}

interface ActiveSession {
  handle: WorkspaceHandle;
  token: string;
}

/** Equal addresses must name the same partition. */
function normalizeServerUrl(serverUrl: string): string {
  return serverUrl
    .trim()
    .replace(/\/+$/, '')
    .replace(/^\w+:\/\/[^/]+/, origin => origin.toLowerCase());
}

class DeviceSessionService implements SessionService {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));

  private documents: DocumentStore | null = null;
  private activeSession: ActiveSession | null = null;
  private activeRestore: Promise<void> | null = null;
  private lockAcquisition: Promise<void> | null = null;
  /** A workspace outlives a 401, so that writes in progress are not lost. Keyed by partition. */
  private readonly handles = new Map<string, WorkspaceHandle>();

  constructor(private readonly platformAdapters: PlatformAdapters) {}

  restoreSession = (): Promise<void> => {
    this.activeRestore ??= this.readStoredSession().finally(() => {
      this.activeRestore = null;
    });
    return this.activeRestore;
  };

  signIn = async ({ serverUrl, email, password }: Credentials): Promise<void> => {
    const api = this.createPublicApi(serverUrl);
    const login = await api.post('/auth/login', { body: { email: email.trim(), password } });
    await this.adoptLogin(serverUrl, login);
  };

  adoptLogin = async (enteredUrl: string, login: LoginResponse): Promise<void> => {
    const { token, user, organisation } = login;
    const { tokenStorage } = this.platformAdapters;
    const documents = this.getDocuments();
    const serverUrl = normalizeServerUrl(enteredUrl);
    const { accountKey } = new Partition(serverUrl, user.id);
    const cachedAccount = await documents.readDocument<AccountState>(accountKey);
    const account: AccountState = {
      coworkers: [],
      templates: [],
      ...cachedAccount,
      user,
      organisation,
    };
    const session: SessionDocument = { serverUrl, user: { id: user.id, email: user.email } };

    // In this order, no crash can leave one user's token beside another user's session.
    await tokenStorage.removeToken();
    documents.writeDocument(FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION);
    documents.writeDocument(accountKey, account);
    documents.writeDocument(SESSION_KEY, session);
    if (await documents.flushWrites()) {
      await tokenStorage.setToken(token);
    }
    await this.activateSession(serverUrl, user.id, token);
    this.activeSession?.handle.workspace.accountStore.setState({ user, organisation });
  };

  signOut = async (): Promise<SignOutResult> => {
    const session = this.activeSession;
    if (!session) {
      return { status: 'signedOut' };
    }
    const { workspace } = session.handle;
    const countPending = (): number => workspace.syncStore.getState().pendingCount;
    if (countPending() > 0) {
      await workspace.syncNow('manual');
    }
    if (countPending() > 0) {
      return { status: 'blocked', pendingCount: countPending() };
    }
    await this.eraseSession(session);
    return { status: 'signedOut' };
  };

  createPublicApi = (serverUrl: string): ApiClient =>
    createApiClient({
      serverUrl: normalizeServerUrl(serverUrl),
      httpAdapter: this.platformAdapters.httpAdapter,
    });

  dispose = (): void => {
    this.activeSession = null;
    this.handles.forEach(handle => handle.closeWorkspace());
    this.handles.clear();
    this.documents?.closeStore();
    this.documents = null;
  };

  private getDocuments(): DocumentStore {
    if (!this.documents) {
      throw new Error('restoreSession() must succeed before a sign-in');
    }
    return this.documents;
  }

  private async readStoredSession(): Promise<void> {
    try {
      const documents = this.documents ?? (await this.openStorage());
      const [formatVersion, session, token] = await Promise.all([
        documents.readDocument<number>(FORMAT_VERSION_KEY),
        documents.readDocument<SessionDocument>(SESSION_KEY),
        this.platformAdapters.tokenStorage.getToken(),
      ]);
      if (formatVersion !== null && formatVersion > STORAGE_FORMAT_VERSION) {
        this.store.setState({ status: 'failed', reason: 'appOutdated' }, true);
        return;
      }
      if (formatVersion !== null && formatVersion < STORAGE_FORMAT_VERSION) {
        // Writes are stored in order, so no document of the new format can precede this one.
        documents.writeDocument(FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION);
      }
      if (session?.user && token) {
        await this.activateSession(session.serverUrl, session.user.id, token);
      } else {
        await this.restoreSignedOutState();
      }
    } catch {
      this.store.setState({ status: 'failed', reason: 'storageUnreadable' }, true);
    }
  }

  private async openStorage(): Promise<DocumentStore> {
    const { instanceLock, keyValueStorage } = this.platformAdapters;
    this.lockAcquisition ??= instanceLock.acquireLock(() =>
      this.store.setState({ status: 'blocked' }, true),
    );
    await this.lockAcquisition;
    this.documents = await DocumentStore.openStore(keyValueStorage);
    // The start does not wait for this: only a photo or signature taken later adds such a file.
    void this.removeFiles(TEMPORARY_DIRECTORY);
    return this.documents;
  }

  private async activateSession(serverUrl: string, userId: string, token: string): Promise<void> {
    const partition = new Partition(serverUrl, userId);
    const handle: WorkspaceHandle =
      this.handles.get(partition.root) ??
      (await openWorkspace({
        serverUrl,
        partition,
        platformAdapters: this.platformAdapters,
        documents: this.getDocuments(),
        getToken: () => (this.activeSession?.handle === handle ? this.activeSession.token : null),
        onUnauthorized: refusedToken => this.expireSession(refusedToken),
      }));
    this.handles.set(partition.root, handle);
    this.activeSession = { handle, token };
    this.store.setState({ status: 'signedIn', workspace: handle.workspace }, true);
  }

  private async expireSession(refusedToken: string): Promise<void> {
    if (this.activeSession?.token === refusedToken) {
      this.activeSession = null;
      await this.removeToken();
      await this.restoreSignedOutState();
    }
  }

  private async eraseSession({ handle, token }: ActiveSession): Promise<void> {
    const documents = this.getDocuments();
    const { serverUrl } = handle.workspace;
    const { httpAdapter } = this.platformAdapters;
    this.activeSession = null;
    this.handles.delete(handle.partition.root);
    // Offline, the token cannot be revoked; it is still removed from the device.
    createApiClient({ serverUrl, httpAdapter, getToken: () => token })
      .post('/auth/logout')
      .catch(() => undefined);

    await handle.closeWorkspace();
    await this.removeToken();
    const session: SessionDocument = { serverUrl, user: null };
    documents.writeDocument(SESSION_KEY, session);
    documents
      .listKeys(`${handle.partition.root}/`)
      .forEach(key => documents.writeDocument(key, null));
    if (await documents.flushWrites()) {
      await this.removeFiles(handle.partition.root);
    }
    await this.removeFiles(TEMPORARY_DIRECTORY);
    await this.restoreSignedOutState();
  }

  /** A token that stays behind is refused by the server or has no session document. */
  private removeToken(): Promise<void> {
    return this.platformAdapters.tokenStorage.removeToken().catch(() => undefined);
  }

  /** Files that stay behind only take up space. */
  private removeFiles(directory: string): Promise<void> {
    return this.platformAdapters.files.removePath(directory).catch(() => undefined);
  }

  private async restoreSignedOutState(): Promise<void> {
    try {
      const documents = this.getDocuments();
      const session = await documents.readDocument<SessionDocument>(SESSION_KEY);
      const state: SessionState = {
        status: 'signedOut',
        serverUrl: session?.serverUrl ?? this.platformAdapters.serverAddress.defaultUrl,
        expiredEmail: session?.user?.email ?? null,
        unsentFormCount: await countUnsentForms(documents),
      };
      this.store.setState(state, true);
    } catch {
      this.store.setState({ status: 'failed', reason: 'storageUnreadable' }, true);
    }
  }
}

export function createSessionService(platformAdapters: PlatformAdapters): SessionService {
  return new DeviceSessionService(platformAdapters);
}
