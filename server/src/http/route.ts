import { createRoute, z, type OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { SessionUser } from '../auth/sessions';
import type { Role } from '../users/roles';
import { ApiError, errorSchema, ForbiddenError } from './errors';
import { idSchema } from './schemas';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

export interface AppEnv {
  Variables: {
    requestId: string;
    /** The user of a valid bearer token, if the request has one. */
    sessionUser: SessionUser | null;
    /** Set on every route that is not public. */
    user: SessionUser;
  };
}

export type App = OpenAPIHono<AppEnv>;

/** `public` needs no token; a list names the roles that may call the operation. */
export type AccessRule = 'public' | readonly Role[];

interface RouteDeclaration extends RouteConfig {
  operationId: string;
  summary: string;
  access: AccessRule;
  maxBodyBytes?: number;
}

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

function requireRole(roles: readonly Role[]): MiddlewareHandler<AppEnv> {
  return (context, next) => {
    const user = context.get('sessionUser');
    if (!user) {
      throw new ApiError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
    }
    if (!roles.includes(user.role)) {
      throw new ForbiddenError(`Role ${user.role} is not one of: ${roles.join(', ')}`);
    }
    context.set('user', user);
    return next();
  };
}

function limitBody(maxBytes: number): MiddlewareHandler {
  function refuseBody(): never {
    throw new ApiError(413, 'bodyTooLarge', `The body exceeds ${maxBytes} bytes`, { maxBytes });
  }
  const limitStream = bodyLimit({ maxSize: maxBytes, onError: refuseBody });
  // `bodyLimit` converts the body to a web stream even if its length is declared, which is slow.
  return (context, next) => {
    const declaredLength = context.req.header('Content-Length');
    if (declaredLength === undefined || context.req.header('Transfer-Encoding')) {
      return limitStream(context, next);
    }
    return Number(declaredLength) > maxBytes ? refuseBody() : next();
  };
}

/** Declares an operation for `app.openapi`, with its access rule, body limit and error shape. */
export function defineRoute<const Declaration extends RouteDeclaration>(
  declaration: Declaration,
): Omit<Declaration, 'access' | 'maxBodyBytes'> & { getRoutingPath(): string } {
  const { access, maxBodyBytes = DEFAULT_MAX_BODY_BYTES, ...config } = declaration;
  const hasBody = declaration.request?.body !== undefined;
  const route: RouteConfig = {
    ...config,
    'x-access': access,
    ...(hasBody && { 'x-max-body-bytes': maxBodyBytes }),
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    middleware: [
      ...(access === 'public' ? [] : [requireRole(access)]),
      ...(hasBody ? [limitBody(maxBodyBytes)] : []),
    ],
    responses: { ...config.responses, default: jsonResponse(errorSchema, 'Error') },
  };
  // Handlers throw their errors, so the added response stays out of their return type.
  return createRoute(route) as unknown as ReturnType<typeof defineRoute<Declaration>>;
}

/**
 * Hono's validator calls `safeParseAsync`, for which zod never uses its compiled parser, although
 * that is six times as fast. A body schema therefore cannot have an asynchronous refinement.
 */
function compileOnFirstParse<Schema extends z.ZodType>(schema: Schema): Schema {
  let compiledSchema: Schema | undefined;
  return Object.assign(schema.clone(), {
    async safeParseAsync(value: unknown) {
      compiledSchema ??= z.compile(schema);
      return compiledSchema.safeParse(value);
    },
  });
}

export function jsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return {
    required: true,
    content: { 'application/json': { schema: compileOnFirstParse(schema) } },
  };
}

export function jsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description = 'Success',
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

function getBinaryContent(contentTypes: string[]): Record<string, { schema: object }> {
  return Object.fromEntries(
    contentTypes.map(type => [type, { schema: { type: 'string', format: 'binary' } }]),
  );
}

/** A raw upload; read it with `context.req.arrayBuffer()`. */
export function binaryBody(...contentTypes: string[]): {
  required: true;
  content: ReturnType<typeof getBinaryContent>;
} {
  return { required: true, content: getBinaryContent(contentTypes) };
}

/** A download. The return type omits `content`, so that a handler may return any `Response`. */
export function binaryResponse(...contentTypes: string[]): { description: string } {
  const response = { description: 'File content', content: getBinaryContent(contentTypes) };
  return response;
}

export const noContentResponse = { description: 'Success' };

export const idParamsSchema = z.object({ id: idSchema });
