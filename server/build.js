import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    worker: 'src/workers/worker.ts',
    createOrganisation: 'src/commands/createOrganisation.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Packages load fonts and binaries from node_modules. The engine is TypeScript, so it is bundled.
  external: Object.keys(dependencies).filter(name => name !== '@triplicate/form-engine'),
  logLevel: 'warning',
});
