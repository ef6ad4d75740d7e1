export type ErrorTexts = Record<string, string>;

const UNEXPECTED_ERROR_TEXT = 'Something went wrong. Please try again.';

const COMMON_TEXTS: ErrorTexts = {
  offline: 'This needs a connection. Check your signal and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  unauthorized: 'Your session has ended. Please sign in again.',
  forbidden: 'Your role does not allow this. Ask your administrator.',
  notFound: 'This is no longer available.',
  invalidRequest: 'Some of these details are not valid. Check them and try again.',
  bodyTooLarge: 'This is too large to send.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  templateUnavailable: 'This template is no longer published.',
};

export function getErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : null;
}

/** Returns the user's text for the `code` of `error`. `texts` adds to the common ones. */
export function describeError(error: unknown, texts: ErrorTexts = {}): string {
  const textsByCode = new Map(Object.entries({ ...COMMON_TEXTS, ...texts }));
  return textsByCode.get(getErrorCode(error) ?? '') ?? UNEXPECTED_ERROR_TEXT;
}
