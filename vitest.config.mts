import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

function defineProject(name: string, options: object = {}) {
  return {
    oxc: { jsx: { runtime: 'automatic' as const } },
    test: {
      name,
      include: [`test/${name}/**/*.test.ts`],
      testTimeout: 60_000,
      hookTimeout: 120_000,
      ...options,
    },
  };
}

const globalSetup = ['test/server/support/globalSetup.ts'];

export default defineConfig({
  test: {
    // More test servers at once could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    projects: [
      defineProject('core', { isolate: false }),
      // Test files share loaded modules, but each has its own server and database.
      defineProject('server', { globalSetup, isolate: false }),
      defineProject('checks', { testTimeout: 600_000, hookTimeout: 900_000 }),
      defineProject('samples', { globalSetup }),
      defineProject('faults', { globalSetup, testTimeout: 600_000 }),
    ],
  },
});
