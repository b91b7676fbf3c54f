import { isUtf8 } from 'node:buffer';
import type { FastifyInstance } from 'fastify';
import { z, type ZodType } from 'zod';
import { ApiError } from '../errors';

function omitEmptyParameters(query: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Parses, validates and serializes JSON with the contract's Zod schemas. */
export function registerJsonHandling(app: FastifyInstance): void {
  // Many clients send a JSON content type on calls that have no body, which Fastify's parser rejects.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) done(null, undefined);
    // Decoding another encoding as UTF-8 would silently replace every accented letter.
    else if (!isUtf8(body)) done(new ApiError('invalid_json'));
    else void parseJson(request, body.toString(), done);
  });

  // Axios in Node, and curl, send a form content type with an empty body.
  app.addContentTypeParser('*', ({ headers }, _payload, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    done(hasBody ? new ApiError('unsupported_content_type') : null);
  });

  // The ZodError is passed on whole, because the error handler localizes its issues.
  app.setValidatorCompiler<ZodType>(({ schema, httpPart }) => (input) => {
    const result = schema.safeParse(httpPart === 'querystring' ? omitEmptyParameters(input) : input);
    return result.success ? { value: result.data } : { error: result.error };
  });

  // Parsing strips unknown keys, so a column cannot leak through a reply that does not declare it.
  app.setSerializerCompiler<ZodType>(({ schema, method, url }) => {
    const compiledSchema = z.compile(schema);
    return (output) => {
      const result = compiledSchema.safeParse(output);
      if (!result.success)
        throw new Error(`The reply of ${method} ${url} violates its schema: ${result.error.message}`);
      return JSON.stringify(result.data);
    };
  });
}
