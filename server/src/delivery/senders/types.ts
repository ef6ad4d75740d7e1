import type { Mailer } from '../../mail/mailer';
import type { TargetSecrets } from '../targetSchemas';

export interface DeliveryFile {
  fileName: string;
  contentType: string;
  content: Buffer;
}

export interface Delivery {
  /** The same on every retry; Message-IDs and idempotency keys derive from it. */
  id: string;
  /** Null for a test delivery. */
  formId: string | null;
  recipientAddress: string | null;
  files: DeliveryFile[];
  organisationName: string;
  replyAddress: string | null;
  templateName: string;
  formatName: string;
  /** Set if the files are the form's invoice. */
  invoiceNumber: string | null;
  formTitle: string;
  workOrder: string;
}

/** A cloud drive account, whose state outlives one attempt. */
export interface DriveConnection {
  apiUrl: string;
  /** Refreshes the token if it has expired or equals `refusedToken`. */
  getAccessToken(refusedToken?: string): Promise<string>;
  /** Returns the id stored under `key`; the first call stores the result of `generateId`. */
  reserveRemoteId(key: string, generateId: () => Promise<string>): Promise<string>;
  releaseRemoteId(key: string, remoteId: string): Promise<void>;
}

export interface SenderContext {
  mailer: Mailer;
  fromAddress: string;
  allowedHosts: string[];
  secrets: TargetSecrets;
  /** Aborts when the attempt times out. */
  signal: AbortSignal;
}

export interface DriveContext {
  connection: DriveConnection;
  signal: AbortSignal;
}

/** Resolves once the target has accepted every file. Repeating a call creates no second file. */
export type Sender<Config, Context = SenderContext> = (
  config: Config,
  delivery: Delivery,
  context: Context,
) => Promise<void>;
