import { readFileSync } from 'node:fs';
import { OPENAPI_PATH } from '../../src/paths';
import type { TestClient } from '../support/testClient';

export interface Operation {
  operationId: string;
  method: string;
  path: string;
  access: 'public' | string[] | undefined;
  maxBodyBytes: number | undefined;
  /** The first declared content type; undefined without a body. */
  bodyType: string | undefined;
  queryNames: string[];
  needsSample: boolean;
}

export interface SampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
  /** Set where no request can succeed without a third party. */
  expectedStatus?: number;
}

export const OPERATIONS: Operation[] = Object.entries(
  JSON.parse(readFileSync(OPENAPI_PATH, 'utf8')).paths,
).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters = [], requestBody, ...operation }]) => ({
    operationId: operation.operationId,
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
    maxBodyBytes: operation['x-max-body-bytes'],
    bodyType: requestBody && Object.keys(requestBody.content)[0],
    queryNames: parameters
      .filter(parameter => parameter.in === 'query')
      .map(parameter => parameter.name),
    needsSample: requestBody !== undefined || parameters.some(parameter => parameter.required),
  })),
);

export const PROTECTED_OPERATIONS = OPERATIONS.filter(({ access }) => access !== 'public');

export function callOperation(
  client: TestClient,
  { method, path }: Operation,
  request: SampleRequest,
) {
  const encode = (value: unknown) => encodeURIComponent(String(value).toWellFormed());
  const resolvedPath = path.replace(/\{(\w+)\}/g, (_match, name) => encode(request.params?.[name]));
  const query = new URLSearchParams(request.query as Record<string, string>);
  return client.sendRequest(method, `${resolvedPath}?${query}`, request.body, request.headers);
}
