import {
  errorBodySchema,
  type Endpoint,
  type EndpointResponse,
  type ValidatedInput,
} from '@platazo/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Viewer } from '../context';

type HandlerInput<E extends Endpoint> = ValidatedInput<E> & {
  request: FastifyRequest;
} & (E['access'] extends 'public' ? { viewerId: string | null } : { viewer: Viewer });

/** Registers a route from its contract definition, which gives its schemas, types and access level. */
export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handle: (input: HandlerInput<E>) => Promise<EndpointResponse<E>>,
): void {
  const { method, path, summary, access, params, query, body, response } = endpoint;
  const status = response ? 200 : 204;
  app.route({
    method,
    url: path,
    config: { access },
    schema: {
      summary,
      description: `Access: ${access}`,
      security: access === 'public' ? [{}, { bearerToken: [] }] : [{ bearerToken: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { [status]: response ?? z.undefined(), default: errorBodySchema },
    },
    handler: async (request, reply) => {
      const { viewer } = request;
      const input = {
        request,
        viewer,
        viewerId: viewer?.id ?? null,
        params: request.params,
        query: request.query,
        body: request.body,
      };
      // Fastify has validated the input against the schemas above, but cannot infer its type from a generic.
      const result = await handle(input as unknown as HandlerInput<E>);
      return reply.code(status).header('cache-control', 'no-store').send(result);
    },
  });
}
