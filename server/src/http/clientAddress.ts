import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

/** Each trusted proxy appends one address to X-Forwarded-For; a client can forge the rest. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const bindings: HttpBindings | undefined = context.env;
  const forwardedAddress =
    trustedProxyCount > 0
      ? context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim()
      : undefined;
  return forwardedAddress ?? bindings?.incoming?.socket.remoteAddress ?? 'unknown';
}
