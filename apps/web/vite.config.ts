import { constants as zlibConstants } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA, type VitePWAOptions } from 'vite-plugin-pwa';
import { resolveEntryPoint } from '../entry-points.ts';

/** The web app manifest, and the service worker that opens the app without a network. */
const offlineOptions: Partial<VitePWAOptions> = {
  // The app's own code registers the worker, so the page needs no inline script.
  injectRegister: false,
  // globPatterns already matches them.
  includeManifestIcons: false,
  manifest: {
    name: 'Halaqa · حلقة',
    short_name: 'Halaqa',
    description: 'Class chat and assignments',
    display: 'standalone',
    theme_color: '#006B7A',
    background_color: '#FAFAFA',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    // Everything in the build, lazily loaded chunks and fonts included.
    globPatterns: ['**/*'],
    // The plugin adds the manifest itself, and the server picks among the compressed copies.
    globIgnores: ['manifest.webmanifest', '**/*.{br,gz}'],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
};

/** The highest quality, 11, would triple the time of a build. */
const brotli = defineAlgorithm('brotliCompress', {
  params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 9 },
});

/** React Native libraries ship their browser implementations as `.web.*` files. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Adds the script of the entry point that `PUSH_SERVICE` chooses to `index.html`. */
function injectEntryPoint(): Plugin {
  let src: string;
  return {
    name: 'halaqa:entry-point',
    configResolved({ command }) {
      const path = resolveEntryPoint('browser', command === 'serve' ? 'development' : 'release');
      src = normalizePath(`/@fs/${path}`);
    },
    transformIndexHtml: {
      order: 'pre',
      handler: () => [{ tag: 'script', attrs: { type: 'module', src }, injectTo: 'head' }],
    },
  };
}

/** A direct `eval`, even one that never runs, stops the minifier from renaming in its chunk. */
const MODULES_WITH_EVAL = /expo-modules-core.src.uuid.index|fetchThenEvalJs/;

/** These only declare components, but their packages do not say so, and unused ones would stay. */
const MODULES_WITHOUT_SIDE_EFFECTS =
  /react-native-gesture-handler.lib.module.(components|handlers.\w+Handler\.js)|react-native-svg|react-native-screens|react-native-element-dropdown/;

export default defineConfig(({ mode }) => ({
  base: '/app/',
  plugins: [
    injectEntryPoint(),
    react(),
    VitePWA(offlineOptions),
    compression({ include: /\.js$/, algorithms: ['gzip', brotli] }),
  ],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.EXPO_OS': JSON.stringify('web'),
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  // shimMissingExports is for libraries that import types as if they were values.
  optimizeDeps: {
    // index.html names no script to scan, and a dependency found late reloads the page.
    entries: ['src/main.ts'],
    rolldownOptions: { resolve: { extensions }, shimMissingExports: true },
  },
  build: {
    chunkSizeWarningLimit: 2000,
    modulePreload: { polyfill: false },
    // The icons of its header, which the app never shows, would be part of the first script.
    assetsInlineLimit: filePath => (filePath.includes('@react-navigation') ? false : undefined),
    rolldownOptions: {
      shimMissingExports: true,
      // gesture-handler requires it only optionally, and the screens' gestures run without it.
      external: ['react-native-reanimated'],
      treeshake: {
        moduleSideEffects: [{ test: MODULES_WITHOUT_SIDE_EFFECTS, sideEffects: false }],
      },
      output: {
        codeSplitting: {
          groups: [
            { name: 'expo-eval', test: MODULES_WITH_EVAL },
            // One file compresses better than the many that the lazy screens would share.
            { name: 'app', tags: ['$initial'] },
          ],
        },
      },
    },
  },
}));
