import { defineConfig, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from '../../web/reactNativeWebConfig.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createReactNativeWebConfig(mode), { root: import.meta.dirname }),
);
