import type { Plugin } from 'vite';

const MODULE_SCRIPT_START = '<script type="module" crossorigin';

/**
 * Builds the app as one classic script. Chromium compiles such a script once, while the service
 * worker caches it, but compiles a module again at every start.
 */
export const classicScriptPlugin: Plugin = {
  name: 'classic-script',
  apply: 'build',
  config: ({ build }) => ({
    build: {
      cssCodeSplit: false,
      modulePreload: false,
      rolldownOptions: {
        // Only Vite's helper for preloading chunks reads `import.meta`, and there are no chunks.
        transform: { define: { 'import.meta': '{}' } },
        output: {
          format: 'iife',
          // Evaluates a module when it is first imported, so lazy screens cost nothing at start.
          strictExecutionOrder: true,
          // The browser decodes and hashes ASCII source in under half the time.
          minify: build?.minify !== false && {
            compress: true,
            mangle: true,
            codegen: { asciiOnly: true },
          },
        },
      },
    },
  }),
  transformIndexHtml: {
    order: 'post',
    handler: html => html.replace(MODULE_SCRIPT_START, '<script defer'),
  },
};
