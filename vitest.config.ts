import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { presets, reactNative } from 'vitest-native';

const NATIVE_TESTS = '{apps,packages,dev}/**/__tests__/*.rn.test.{ts,tsx}';

/** Generous, so that a loaded machine slows the tests without failing them. */
const TIMEOUTS = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 45_000, interval: 25 } },
};

/** Runs on React Native's own JavaScript, with only the native modules replaced. */
function defineNativeProject(platform) {
  return {
    plugins: [
      reactNative({
        engine: 'native',
        platform,
        presets: [
          presets.asyncStorage(),
          presets.netInfo(),
          presets.safeAreaContext(),
          presets.svg(),
        ],
      }),
    ],
    test: {
      ...TIMEOUTS,
      name: platform,
      include: [NATIVE_TESTS],
      setupFiles: ['test/support/native-setup.ts'],
    },
  };
}

export default defineConfig({
  test: {
    // Each worker's server opens up to 15 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    coverage: { include: ['{apps,packages}/*/src/**/*.{ts,tsx}'] },
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'node',
          include: ['{apps,packages,dev,test}/**/__tests__/*.test.ts'],
          exclude: [NATIVE_TESTS, '**/node_modules'],
          // A zone that no test expects exposes any dependence on the server's own.
          env: { TZ: 'America/Los_Angeles' },
        },
      },
      defineNativeProject('ios'),
      defineNativeProject('android'),
    ],
  },
});
