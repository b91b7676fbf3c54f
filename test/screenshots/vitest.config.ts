import { defineProject } from 'vitest/config';
import { browserTestOptions } from '../e2e/vitest.config.ts';

export default defineProject({ test: { ...browserTestOptions, name: 'screenshots' } });
