import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,console,dev,bench,scripts}/**/*.test.ts'],
    globalSetup: ['server/test/requireDatabase.ts'],
    setupFiles: ['core/test/seedProperties.ts'],
    // Tests mostly wait on pollers. More workers would exceed PostgreSQL's 100 connections.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000, interval: 50}},
  },
});
