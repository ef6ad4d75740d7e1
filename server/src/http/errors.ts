import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

export type ErrorDetails = Record<string, unknown>;

export const errorSchema = z
  .object({
    code: z.string().describe('Stable identifier that a client maps to its own text'),
    message: z.string().describe('Technical description for programmers'),
    details: z.record(z.string(), z.unknown()),
  })
  .openapi('ErrorResponse');

/** An error that is sent to the client as `{ code, message, details }`. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class InvalidRequestError extends ApiError {
  constructor(message: string, details?: ErrorDetails) {
    super(400, 'invalidRequest', message, details);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

/** Also for a row of another organisation, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
  constructor(message: string) {
    super(404, 'notFound', message);
  }
}

/** The request does not fit the current state of the resource. */
export class ConflictError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

/** The request is well formed but breaks a business rule. */
export class UnprocessableError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(422, code, message, details);
  }
}
