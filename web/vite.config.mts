import { defineConfig, mergeConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { createReactNativeWebConfig } from './reactNativeWebConfig.mts';

const BRAND_COLOR = '#1a237e';

const serviceWorkerPlugin = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Triplicate',
    short_name: 'Triplicate',
    description: 'Business forms that work offline.',
    theme_color: BRAND_COLOR,
    background_color: BRAND_COLOR,
    icons: [
      { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' },
      { src: 'icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,ttf,svg,png}'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  },
});

export default defineConfig(({ mode }) =>
  mergeConfig(createReactNativeWebConfig(mode), {
    root: import.meta.dirname,
    plugins: [serviceWorkerPlugin],
  }),
);
