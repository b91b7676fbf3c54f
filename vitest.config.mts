import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// More workers could exceed PostgreSQL's default of 100 connections.
const maxWorkers = Math.min(availableParallelism(), 3);

export default defineConfig({ test: { projects: ['test/*/vitest.config.ts'], maxWorkers } });
