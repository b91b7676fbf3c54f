import { defineProject } from 'vitest/config';

export const browserTestOptions = {
  globalSetup: ['../support/template-database.ts', '../e2e/support/preview-build.ts'],
  testTimeout: 180_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineProject({ test: { ...browserTestOptions, name: 'e2e' } });
