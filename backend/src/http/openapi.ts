import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';
import { PUBLIC_ROUTE_OPTIONS } from './access';

// The upload is streamed, so the contract has no Zod schema for its body.
const UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
};

const describeRoute: SwaggerTransform = (route) => {
  const { url, schema } = jsonSchemaTransform(route);
  const query = route.schema?.querystring;
  if (schema?.querystring && query instanceof z.ZodType) {
    // Zod omits the default of a preprocessed parameter from the input form of its JSON Schema.
    const { properties } = z.toJSONSchema(query, { io: 'output', unrepresentable: 'any' });
    schema.querystring = { ...schema.querystring, properties };
  }
  return { url, schema: url === endpoints.uploadMedia.path ? { ...schema, ...UPLOAD_SCHEMA } : schema };
};

/** Collects the schemas of the routes registered after it, and serves them at /openapi.json. */
export async function registerOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Platazo API', version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', PUBLIC_ROUTE_OPTIONS, async () => app.swagger());
}
