import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/src/**/*.test.ts', 'dev/server/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens a connection pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
