import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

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

/** A direct `eval`, even one that never runs, stops the minifier from renaming in its chunk. */
const MODULES_WITH_EVAL = /expo-modules-core.src.uuid.index|fetchThenEvalJs/;

export default defineConfig(({ mode }) => ({
  base: '/app/',
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.EXPO_OS': JSON.stringify('web'),
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  // shimMissingExports is for libraries that import types as if they were values.
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, shimMissingExports: true } },
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      shimMissingExports: true,
      // gesture-handler requires it only optionally, and the screens' gestures run without it.
      external: ['react-native-reanimated'],
      output: { codeSplitting: { groups: [{ name: 'expo-eval', test: MODULES_WITH_EVAL }] } },
    },
  },
}));
