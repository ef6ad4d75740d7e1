import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { ApiClient, HttpMethod } from './ApiClient';
import { ApiError, hasErrorCode, hasErrorStatus, isConnectionError } from './ApiError';
import { readFileResponse, readJsonResponse } from './readResponse';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiClientOptions {
  serverUrl: string;
  getToken?: () => string | null;
  /** Cancels every request that has no signal of its own. */
  signal?: AbortSignal;
  httpAdapter?: AxiosAdapter;
  onUnauthorized?: (refusedToken: string) => void;
  /** A timeout reports nothing, because a slow upload does not prove that the server is down. */
  onReachabilityChange?: (isReachable: boolean) => void;
}

interface RequestOptions {
  path?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  bytes?: Uint8Array;
  contentType?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function expandPath(pathTemplate: string, parameters: RequestOptions['path'] = {}): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(parameters[name]),
  );
}

/** axios sends the whole buffer behind a typed array, so a partial view is copied. */
function toArrayBuffer(bytes: Uint8Array): ArrayBufferLike {
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return isWholeBuffer ? bytes.buffer : new Uint8Array(bytes).buffer;
}

function throwTransportError(error: unknown): never {
  if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) {
    throw error;
  }
  const code = error.code === axios.AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
  throw new ApiError({ code, message: error.message });
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { serverUrl, getToken, signal, httpAdapter, onUnauthorized, onReachabilityChange } =
    clientOptions;
  const http = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
    transformResponse: [],
    validateStatus: null,
  });

  function reportFailure(error: unknown, token: string | null): void {
    if (hasErrorCode(error, 'offline')) {
      onReachabilityChange?.(false);
    } else if (error instanceof ApiError && !isConnectionError(error)) {
      onReachabilityChange?.(true);
    }
    if (token && hasErrorStatus(error, 401)) {
      onUnauthorized?.(token);
    }
  }

  function defineRequest(method: HttpMethod, responseType: 'text' | 'arraybuffer' = 'text') {
    const readResponse = responseType === 'text' ? readJsonResponse : readFileResponse;
    return async (pathTemplate: string, options: RequestOptions = {}): Promise<unknown> => {
      const token = getToken?.() ?? null;
      try {
        const response: AxiosResponse = await http
          .request({
            method,
            responseType,
            url: expandPath(pathTemplate, options.path),
            params: options.query,
            data: options.bytes ? toArrayBuffer(options.bytes) : options.body,
            headers: {
              ...(token && { Authorization: `Bearer ${token}` }),
              ...(options.contentType && { 'Content-Type': options.contentType }),
            },
            signal: options.signal ?? signal,
            timeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
          })
          .catch(throwTransportError);
        const result = readResponse(response);
        onReachabilityChange?.(true);
        return result;
      } catch (error) {
        reportFailure(error, token);
        throw error;
      }
    };
  }

  // The generated types describe each path; the implementation is the same for all of them.
  return {
    get: defineRequest('get'),
    post: defineRequest('post'),
    put: defineRequest('put'),
    patch: defineRequest('patch'),
    delete: defineRequest('delete'),
    download: defineRequest('get', 'arraybuffer'),
    downloadWithPost: defineRequest('post', 'arraybuffer'),
    upload: defineRequest('post'),
    uploadWithPut: defineRequest('put'),
  } as ApiClient;
}
