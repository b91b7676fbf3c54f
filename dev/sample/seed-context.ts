import { hash } from 'node:crypto';
import { createSession } from '@platazo/backend/services/accounts/sessions';
import {
  buildEndpointUrl,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@platazo/contract';
import memoize from 'lodash/memoize.js';
import type { DevServer } from '../server/dev-server';
import { createPhotoSource } from './photos';
import { REVIEWS } from './reviews';

export type SeedTarget = Pick<DevServer, 'app' | 'context'>;

/** Derives a UUID from a row's key, so that repeating a call after an interruption creates nothing twice. */
export function getSampleId(kind: 'user' | 'place' | 'review' | 'media' | 'list', key: string): string {
  return hash('md5', `${kind}:${key}`).replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}

export async function createSeedContext({ app, context }: SeedTarget, packDirectory?: string) {
  const getToken = memoize((login: string) => createSession(context.db, getSampleId('user', login)));

  /** Calls a route of the real server as a sample member. */
  async function callApi<E extends Endpoint>(
    login: string,
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    const url = buildEndpointUrl(endpoint, input);
    const response = await app.inject({
      method: endpoint.method,
      url,
      headers: { authorization: `Bearer ${await getToken(login)}` },
      body: (input as { body?: object }).body,
    });
    if (response.statusCode >= 300)
      throw new Error(
        `${endpoint.method} ${url} as ${login} answered ${response.statusCode}: ${response.body}`,
      );
    return response.body ? response.json() : (undefined as EndpointResponse<E>);
  }

  /** The server chooses dish ids, so they are read from a published review. */
  async function findDishId(dishKey: string): Promise<string> {
    const review = REVIEWS.find(({ dish }) => dish.key === dishKey);
    if (!review) throw new Error(`The sample data has no dish with the key "${dishKey}".`);
    const row = await context.db
      .selectFrom('reviews')
      .select('dish_id')
      .where('id', '=', getSampleId('review', review.key))
      .executeTakeFirstOrThrow();
    return row.dish_id;
  }

  return { context, callApi, findDishId, photos: await createPhotoSource(packDirectory) };
}

export type SeedContext = Awaited<ReturnType<typeof createSeedContext>>;
