const PRINTABLE_ASCII = /^[ -~]*$/;

// The first alternative matches valid surrogate pairs, so the second finds only unpaired halves.
const PAIR_OR_UNSAFE_CHARACTER =
  // eslint-disable-next-line no-control-regex -- control characters are what this pattern removes
  /([\ud800-\udbff][\udc00-\udfff])|[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ud800-\udfff\ufffe\uffff]/g;

/** Removes control characters other than tab and line feed, and whatever XML or jsonb refuses. */
export function sanitizeText(text: string): string {
  return PRINTABLE_ASCII.test(text) ? text : text.replace(PAIR_OR_UNSAFE_CHARACTER, '$1');
}

function containsUnsafeText(value: unknown): boolean {
  if (typeof value === 'string') {
    return sanitizeText(value) !== value;
  }
  return (
    typeof value === 'object' && value !== null && Object.values(value).some(containsUnsafeText)
  );
}

/** Sanitises every string in a JSON value. A clean value is returned as the same object. */
export function sanitizeValue<T>(value: T): T {
  if (!containsUnsafeText(value)) {
    return value;
  }
  return JSON.parse(JSON.stringify(value), (_key, member: unknown) =>
    typeof member === 'string' ? sanitizeText(member) : member,
  ) as T;
}
