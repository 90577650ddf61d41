import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/system/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 90_000, interval: 50 } },
    // These tests mostly wait for other processes.
    maxWorkers: 4,
  },
});
