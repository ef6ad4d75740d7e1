import type { ReactNode } from 'react';
import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Durable files. Each `path` is relative to the documents directory, which can move. */
export interface FileStorage {
  /** Moves a file that a picker returned into durable storage. */
  importFile(sourceUri: string, path: string): Promise<{ byteCount: number }>;
  /** Creates parent directories, and never leaves a partly written file at `path`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that an `Image` can display. */
  getDisplayUri(path: string): Promise<string>;
  /** Removes a file, or a directory with its content. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
}

/** A JPEG within the size limit; `width` and `height` are those of the upright photo. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

export interface Camera {
  isCameraDenied(): Promise<boolean>;
  takePhoto(): Promise<PhotoResult>;
  choosePhotos(maxCount: number): Promise<PhotoResult>;
  /** Null where the platform has no settings screen that the app can open. */
  openSystemSettings: (() => Promise<void>) | null;
}

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface LocationProvider {
  /** Requests permission if needed. `onFix` is never called when it is denied. */
  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe;
  /** Resolves with null on denial, error or timeout. */
  getCurrentPosition(): Promise<LocationFix | null>;
}

export interface Connectivity {
  /** Reports the network link now and on each change. A link does not prove that the server answers. */
  subscribe(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface Notifications {
  /** A notification replaces an earlier one with the same `id`. Denial is not an error. */
  showNotification(notification: { id: string; title: string; body: string }): Promise<void>;
}

export interface DatePicker {
  /** Dates are `YYYY-MM-DD`. Resolves with null when the user cancels. */
  pickDate(options: { title: string; initialDate: string | null }): Promise<string | null>;
  /** Mounted once at the root, for a picker that is a view. */
  Host?: () => ReactNode;
}

export interface DocumentFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type DocumentKind = 'pdf' | 'image' | 'spreadsheet' | 'json';

export type DocumentResult =
  { status: 'picked'; file: DocumentFile } | { status: 'cancelled' | 'tooLarge' };

export interface Documents {
  pickDocument(options: { kinds: DocumentKind[]; maxByteCount: number }): Promise<DocumentResult>;
  /** Resolves with false when the user cancels. */
  saveDocument(file: DocumentFile): Promise<boolean>;
  /** Null where the platform has no share sheet. */
  shareDocument: ((file: DocumentFile) => Promise<void>) | null;
}

/** Keeps two instances of the app, such as browser tabs, from writing to the same storage. */
export interface InstanceLock {
  /** Resolves when this instance holds the lock. Calls `onBlocked` if another one holds it. */
  acquireLock(onBlocked: () => void): Promise<void>;
}

export interface CloseGuard {
  /** Until it is unsubscribed, a browser asks before it closes or reloads the page. */
  requireConfirmation(): Unsubscribe;
}

export interface ServerAddress {
  /** Null when the user has to enter the address. */
  defaultUrl: string | null;
  isEditable: boolean;
}

/** Everything that differs between a device, a browser and a test. */
export interface PlatformAdapters {
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileStorage;
  camera: Camera;
  location: LocationProvider;
  connectivity: Connectivity;
  notifications: Notifications;
  datePicker: DatePicker;
  documents: Documents;
  instanceLock: InstanceLock;
  closeGuard: CloseGuard;
  serverAddress: ServerAddress;
  /** Carries the API requests. When omitted, axios uses the platform's network stack. */
  httpAdapter?: AxiosAdapter;
}
