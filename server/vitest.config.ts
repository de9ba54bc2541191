import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // A zone far from UTC exposes code that depends on the process's time zone.
    env: { TZ: 'Pacific/Auckland' },
    // Each worker opens up to 20 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
