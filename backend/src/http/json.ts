import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';

/** Parses, validates and serializes JSON with the contract's Zod schemas. */
export function registerJsonHandling(app: FastifyInstance): void {
  // Many clients send a JSON content type on calls that have no body, which Fastify's parser rejects.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });

  // The ZodError is passed on whole, because the error handler localizes its issues.
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: result.error };
  });

  // Parsing strips unknown keys, so a column cannot leak through a reply that does not declare it.
  app.setSerializerCompiler<ZodType>(({ schema, method, url }) => (output) => {
    const result = schema.safeParse(output);
    if (!result.success)
      throw new Error(`The reply of ${method} ${url} violates its schema: ${result.error.message}`);
    return JSON.stringify(result.data);
  });
}
