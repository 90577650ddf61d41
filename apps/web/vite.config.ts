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
    // gesture-handler requires reanimated only optionally, and the screens' gestures run without it.
    rolldownOptions: { shimMissingExports: true, external: ['react-native-reanimated'] },
  },
}));
