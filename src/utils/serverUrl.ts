const SERVER_URL_PATTERN = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/app(\/.*)?|\/)?$/i;

/**
 * Returns the origin of a typed or pasted address, or null if it is not one. Local data is
 * partitioned by this value, so each spelling of an address must give the same result.
 */
export function parseServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, port = ''] = match;
  const defaultPort = scheme === 'https://' ? ':443' : ':80';
  return scheme + host + (port === defaultPort ? '' : port);
}
