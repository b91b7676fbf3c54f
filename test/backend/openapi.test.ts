import { endpoints, type Endpoint } from '@platazo/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import { beforeAll, expect, test } from 'vitest';
import type { ZodObject } from 'zod';
import { useTestServer } from '../support/server';

const server = useTestServer();
const ENDPOINTS: Endpoint[] = Object.values(endpoints);

let document: any;
beforeAll(async () => {
  document = await server.guest.get('/openapi.json');
});

function findOperation({ method, path }: Endpoint) {
  return document.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
}

test('the document is valid OpenAPI', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('every call of the contract is documented', () => {
  expect(ENDPOINTS.filter((endpoint) => !findOperation(endpoint)).map(({ path }) => path)).toEqual([]);
});

test('the upload is multipart with a required binary file', () => {
  expect(findOperation(endpoints.uploadMedia).requestBody.content).toEqual({
    'multipart/form-data': {
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    },
  });
});

test('a 204 reply has no content', () => {
  expect(findOperation(endpoints.requestSignInCode).responses[204]).not.toHaveProperty('content');
});

test('a numeric parameter has its bounds and default', () => {
  const { parameters } = findOperation(endpoints.listSavedLists);
  expect(parameters.find(({ name }: any) => name === 'limit').schema).toEqual({
    type: 'integer',
    minimum: 1,
    maximum: 50,
    default: 20,
  });
});

test.each(ENDPOINTS.filter(({ query }) => query))(
  '$method $path marks a query parameter required only if the server requires it',
  (endpoint) => {
    const query = endpoint.query as ZodObject;
    const requiredNames = query.safeParse({}).error?.issues.map((issue) => issue.path[0]) ?? [];
    const parameters = findOperation(endpoint).parameters.filter(
      (parameter: any) => parameter.in === 'query',
    );
    expect(parameters).toMatchObject(
      Object.keys(query.shape).map((name) => ({ name, required: requiredNames.includes(name) })),
    );
  },
);
