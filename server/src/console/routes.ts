import { existsSync } from 'node:fs';
import { serveStatic } from '@hono/node-server/serve-static';
import type { MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import type { Dependencies } from '../dependencies';
import type { App } from '../http/route';

const BASE_PATH = '/app';
/** The bundler puts a content hash in the name of every file in this directory. */
const ASSETS_PATH = `${BASE_PATH}/assets/`;

const consoleHeaders = secureHeaders({
  xFrameOptions: 'DENY',
  // The TLS proxy decides on HSTS, which binds the whole host.
  strictTransportSecurity: false,
  // A cloud drive's sign-in opens in a window of its own.
  crossOriginOpenerPolicy: 'same-origin-allow-popups',
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // react-native-web and reanimated create style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    manifestSrc: ["'self'"],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

const setCacheControl: MiddlewareHandler = async (context, next) => {
  await next();
  const isImmutable = context.res.ok && context.req.path.startsWith(ASSETS_PATH);
  context.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** Serves the built web console. Any address of a screen returns the console's one page. */
export function registerConsoleRoutes(app: App, { config, logger }: Dependencies): void {
  const root = config.CONSOLE_DIRECTORY;
  if (!existsSync(root)) {
    logger.info({ directory: root }, 'CONSOLE_DIRECTORY does not exist; serving the API only');
    return;
  }
  app.on('GET', ['/', BASE_PATH], context => context.redirect(`${BASE_PATH}/`));
  app.get(
    `${BASE_PATH}/*`,
    consoleHeaders,
    setCacheControl,
    compress(),
    serveStatic({ root, rewriteRequestPath: path => path.slice(BASE_PATH.length) }),
  );
  app.get(`${ASSETS_PATH}*`, context => context.notFound());
  app.get(`${BASE_PATH}/*`, serveStatic({ root, path: 'index.html' }));
}
