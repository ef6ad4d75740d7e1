import path from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { ROOT_DIRECTORY } from './paths';

export interface PreviewServer {
  close(): Promise<void>;
}

const PREVIEW_CONFIG: InlineConfig = {
  configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts'),
  logLevel: 'warn',
};

/** Sends everything outside /app/ to the API, so that both share an origin as in production. */
function getServerOptions(
  port: number,
  apiUrl: string,
): { host: string; port: number; strictPort: true; proxy: Record<string, ProxyOptions> } {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '^/(?!app/|$)': { target: apiUrl } },
  };
}

/** Serves the dev entry point from source, and reloads it on a change. */
export async function startSourcePreview(port: number, apiUrl: string): Promise<PreviewServer> {
  const { createServer } = await import('vite');
  const server = await createServer({ ...PREVIEW_CONFIG, server: getServerOptions(port, apiUrl) });
  return server.listen();
}

/** Bundles the dev entry point into `outputDirectory` and serves it, which loads much faster. */
export async function startBundledPreview(
  port: number,
  apiUrl: string,
  outputDirectory: string,
): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const config: InlineConfig = {
    ...PREVIEW_CONFIG,
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
  await build(config);
  return preview({ ...config, preview: getServerOptions(port, apiUrl) });
}
