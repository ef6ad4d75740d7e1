import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import type { Plugin, UserConfig } from 'vite';
import { classicScriptPlugin } from './classicScriptPlugin.mts';

const sourceExtensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...sourceExtensions.map(suffix => `.web${suffix}`),
  ...sourceExtensions,
  '.json',
];

// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, animations and gesture callbacks never run in a production build. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

/** The Vite settings that run the React Native code in a browser. */
export function createReactNativeWebConfig(mode: string): UserConfig {
  return {
    base: '/app/',
    publicDir: fileURLToPath(new URL('public', import.meta.url)),
    plugins: [workletsPlugin, classicScriptPlugin],
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: {
      chunkSizeWarningLimit: 3000,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
  };
}
