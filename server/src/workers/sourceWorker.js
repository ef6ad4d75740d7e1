// The worker's entry point under tsx and vitest; the build bundles worker.ts instead. Bundling
// here as well starts a worker in a third of the time that a TypeScript loader hook needs.
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { fileURLToPath, URL } from 'node:url';
import { build } from 'esbuild';

const resolveUrl = path => new URL(path, import.meta.url);
const { dependencies } = JSON.parse(await readFile(resolveUrl('../../package.json'), 'utf8'));
const bundleUrl = resolveUrl(`../../node_modules/.cache/worker-${randomUUID()}.mjs`);

await build({
  entryPoints: [fileURLToPath(resolveUrl('./worker.ts'))],
  outfile: fileURLToPath(bundleUrl),
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(dependencies).filter(name => name !== '@triplicate/form-engine'),
});
await import(bundleUrl.href).finally(() => rm(bundleUrl));
