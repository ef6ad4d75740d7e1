import type { AxiosResponse } from 'axios';
import type { DocumentFile } from '../../platform/PlatformAdapters';
import { ApiError } from './ApiError';
import { decodeUtf8 } from './utf8';

const NO_CONTENT = 204;

type RawResponse = AxiosResponse<string | ArrayBuffer>;

function getHeader(response: RawResponse, name: string): string {
  return String(response.headers[name] ?? '');
}

function isSuccess(response: RawResponse): boolean {
  return response.status >= 200 && response.status < 300;
}

/** A captive portal or a proxy responded in place of the server. */
function createForeignResponseError(response: RawResponse): ApiError {
  const contentType = getHeader(response, 'content-type');
  return new ApiError({
    code: 'offline',
    message: `Response with status ${response.status} and type "${contentType}" is not from the API`,
  });
}

function parseJson(response: RawResponse): unknown {
  const { data } = response;
  try {
    return JSON.parse(typeof data === 'string' ? data : decodeUtf8(new Uint8Array(data)));
  } catch {
    throw createForeignResponseError(response);
  }
}

function createResponseError(response: RawResponse): ApiError {
  const body = parseJson(response) as Partial<ApiError> | null;
  if (typeof body?.code !== 'string') {
    return createForeignResponseError(response);
  }
  const { code, message = code, details } = body;
  return new ApiError({ code, message, details, status: response.status });
}

function parseFileName(disposition: string): string {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  if (encodedName) {
    return decodeURIComponent(encodedName);
  }
  return /filename="?([^";]+)/i.exec(disposition)?.[1] ?? 'download';
}

export function readJsonResponse(response: RawResponse): unknown {
  if (!isSuccess(response)) {
    throw createResponseError(response);
  }
  return response.status === NO_CONTENT ? undefined : parseJson(response);
}

export function readFileResponse(response: RawResponse): DocumentFile {
  if (!isSuccess(response)) {
    throw createResponseError(response);
  }
  const mimeType = getHeader(response, 'content-type').split(';')[0];
  const disposition = getHeader(response, 'content-disposition');
  // The server sends HTML only as a named file.
  if (mimeType === 'text/html' && !disposition) {
    throw createForeignResponseError(response);
  }
  const bytes = new Uint8Array(response.data as ArrayBuffer);
  return { fileName: parseFileName(disposition), mimeType, bytes };
}
