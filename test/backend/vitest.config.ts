import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'backend',
    globalSetup: '../support/template-database.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
