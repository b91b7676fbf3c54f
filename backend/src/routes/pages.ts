import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';

export function registerPageRoutes(_app: FastifyInstance, _context: AppContext): void {}
