import type { FastifyInstance } from 'fastify';

export function registerOffensiveTextFilter(_app: FastifyInstance): void {}
