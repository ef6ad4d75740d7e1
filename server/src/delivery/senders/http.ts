import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { DeliveryError, type DeliveryErrorCode } from '../DeliveryError';

const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Follows no redirect and uses no proxy, since either would bypass the address guard. */
export const httpClient = axios.create({
  maxRedirects: 0,
  proxy: false,
  maxContentLength: MAX_RESPONSE_BYTES,
  validateStatus: null,
  headers: { 'User-Agent': 'Triplicate' },
});

export type HttpRequest = AxiosRequestConfig<unknown>;
export type HttpResponse = AxiosResponse<unknown>;

export function isSuccess(response: HttpResponse): boolean {
  return response.status >= 200 && response.status < 300;
}

/** Reads a Retry-After header: a number of seconds or an HTTP date. */
export function parseRetryAfter(header: unknown, now = Date.now()): number | null {
  if (typeof header !== 'string') {
    return null;
  }
  const seconds = /^\d+(\.\d+)?$/.test(header) ? Number(header) : (Date.parse(header) - now) / 1000;
  return Number.isNaN(seconds) ? null : Math.max(0, Math.ceil(seconds));
}

function getErrorCode(status: number): DeliveryErrorCode {
  if (status === 401 || status === 403) {
    return 'authenticationFailed';
  }
  if (status === 429) {
    return 'rateLimited';
  }
  if (status >= 500) {
    return 'remoteServerError';
  }
  return status < 400 ? 'redirected' : 'refused';
}

/** The response body is left out of the message, because it can echo a credential. */
export function createResponseError(
  response: HttpResponse,
  { code, reason }: { code?: DeliveryErrorCode; reason?: string } = {},
): DeliveryError {
  return new DeliveryError(
    code ?? getErrorCode(response.status),
    `server responded with HTTP ${response.status}${reason ? ` (${reason})` : ''}`,
    parseRetryAfter(response.headers['retry-after']),
  );
}
