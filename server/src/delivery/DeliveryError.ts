import { DrizzleQueryError } from 'drizzle-orm';

export const DELIVERY_ERROR_CODES = [
  'addressNotAllowed',
  'authenticationFailed',
  'certificateInvalid',
  'connectionFailed',
  'hostNotFound',
  'invalidRecipient',
  'invoiceTotalMismatch',
  'invoiceWithheld',
  'rateLimited',
  'reconnectRequired',
  'redirected',
  'refused',
  'remoteServerError',
  'renderingFailed',
  'storageFull',
  'targetDeleted',
  'timeout',
  'tlsUnavailable',
  'unknown',
] as const;

export type DeliveryErrorCode = (typeof DELIVERY_ERROR_CODES)[number];

/** Failures that a retry cannot fix, so the administrator is alerted at once. */
const PERMANENT_ERROR_CODES: DeliveryErrorCode[] = [
  'addressNotAllowed',
  'invalidRecipient',
  'invoiceTotalMismatch',
  'invoiceWithheld',
  'reconnectRequired',
  'renderingFailed',
  'storageFull',
  'targetDeleted',
];

const MAX_MESSAGE_LENGTH = 500;

export class DeliveryError extends Error {
  constructor(
    readonly code: DeliveryErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    // A message can quote a remote server, and PostgreSQL text cannot hold NUL.
    super(message.slice(0, MAX_MESSAGE_LENGTH).replace(/\p{Cc}+/gu, ' '));
    this.name = 'DeliveryError';
  }

  get isPermanent(): boolean {
    return PERMANENT_ERROR_CODES.includes(this.code);
  }
}

const SYSTEM_ERROR_PATTERNS: [RegExp, DeliveryErrorCode][] = [
  [/^(ENOTFOUND|EAI_AGAIN|EDNS)$/, 'hostNotFound'],
  [/^(ETIMEDOUT|ERR_CANCELED)$/, 'timeout'],
  [/CERT|UNABLE_TO_VERIFY/, 'certificateInvalid'],
  [/^(ECONN\w+|EHOSTUNREACH|ENETUNREACH|EPIPE|EPROTO|ESOCKET)$/, 'connectionFailed'],
];

/** Keeps only the code and message: an HTTP client's error also holds the request's credentials. */
export function toDeliveryError(error: unknown): DeliveryError {
  if (error instanceof DeliveryError) {
    return error;
  }
  if (error instanceof DrizzleQueryError) {
    return new DeliveryError('unknown', 'a database query failed');
  }
  if (!(error instanceof Error)) {
    return new DeliveryError('unknown', String(error));
  }
  const systemCode = 'code' in error ? String(error.code) : '';
  const match = SYSTEM_ERROR_PATTERNS.find(([pattern]) => pattern.test(systemCode));
  return new DeliveryError(match?.[1] ?? 'unknown', error.message || systemCode);
}
