import { randomUUID } from 'node:crypto';
import type { ZodObject } from 'zod';
import { buildPhotoForm, MADRID, type TestClient } from './client';
import { createPhoto } from './photos';
import { findEndpoint } from './routes';
import type { TestServer } from './server';

export interface RouteRequest {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: any;
}

/** Creates one client per role, and one of each kind of content, all of it the owner's. */
export async function createScenario(server: TestServer, ownerRole = 'member') {
  const [owner, otherMember, hiddenMember, moderator] = await Promise.all(
    [ownerRole, 'member', 'member', 'moderator'].map((role) => server.createMember({ role })),
  );
  await server.query('update users set is_hidden = true where id = $1', [hiddenMember.id]);
  const { review, dish } = await owner.publishReview({ note: 'Muy jugosa y con cebolla.' });
  const [otherPost, otherPlace, media, list, report] = await Promise.all([
    otherMember.publishReview({ placeId: dish.placeId, dishName: 'Tortilla' }),
    owner.createPlace(),
    owner.uploadPhoto(),
    owner.post('/lists', { title: 'Tapas', visibility: 'public' }),
    otherMember.post('/reports', { targetType: 'review', targetId: review.id, reason: 'spam' }),
    owner.put(`/users/${otherMember.id}/follow`),
  ]);
  await owner.put(`/lists/${list.id}/items/${dish.id}`);
  const ids: Record<string, string> = {
    user: owner.id,
    otherUser: otherMember.id,
    hiddenUser: hiddenMember.id,
    review: review.id,
    otherReview: otherPost.review.id,
    dish: dish.id,
    otherDish: otherPost.dish.id,
    place: dish.placeId,
    otherPlace: otherPlace.id,
    media: media.id,
    list: list.id,
    report: report.id,
  };
  return { server, ids, clients: { guest: server.guest, otherMember, owner, hiddenMember, moderator } };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function buildValidBody(route: string, { server, ids, clients }: Scenario): Promise<unknown> {
  const email = `${randomUUID()}@example.test`;
  if (route === 'POST /auth/session') {
    await server.guest.post('/auth/code', { email });
    return { email, code: server.inbox.listMessages(email)[0].code };
  }
  if (route === 'POST /media') return buildPhotoForm(await createPhoto());
  return {
    'POST /auth/code': { email },
    'PATCH /me': { bio: 'Tortilla fan' },
    'POST /places': { name: 'Casa Nueva', ...MADRID, confirmNew: true },
    'POST /reviews': await clients.owner.buildReviewBody({ mediaId: ids.media, placeId: ids.otherPlace }),
    'PATCH /reviews/:id': { verdict: 'perfect' },
    'POST /reviews/:id/translate': { targetLang: 'en' },
    'PUT /me/activity/read': { until: new Date().toISOString() },
    'POST /lists': { title: 'Postres' },
    'PATCH /lists/:id': { title: 'Postres' },
    'PUT /lists/:id/order': { dishIds: [ids.dish] },
    'PUT /me/podium': { dishIds: [ids.dish] },
    'POST /reports': { targetType: 'place', targetId: ids.place, reason: 'spam' },
    'PATCH /dishes/:id': { name: 'Tortilla española' },
    'POST /dishes/:id/merge': { intoId: ids.otherDish },
    'PATCH /places/:id': { name: 'Casa Vieja' },
    'POST /places/:id/merge': { intoId: ids.otherPlace },
    'POST /delete-account': { recipient: email },
    'POST /delete-account/resend': { recipient: email },
    'POST /delete-account/code': { recipient: clients.owner.email, code: '123456' },
    'POST /delete-account/confirm': { recipient: clients.owner.email, code: '123456' },
  }[route];
}

const QUERY_VALUES = { q: 'tortilla', ...MADRID, south: 40.3, north: 40.5, west: -3.8, east: -3.6 };

export async function buildValidRequest(route: string, scenario: Scenario): Promise<RouteRequest> {
  const [resource = 'user'] = /place|dish|review|media|list|report/.exec(route.split(':id')[0]) ?? [];
  const queryShape = (findEndpoint(route)?.query as ZodObject | undefined)?.shape ?? {};
  return {
    params: { id: scenario.ids[resource], dishId: scenario.ids.dish, name: 'terms' },
    query: Object.fromEntries(Object.entries(QUERY_VALUES).filter(([name]) => name in queryShape)),
    body: await buildValidBody(route, scenario),
  };
}

function encodeUrlValue(value: unknown): string {
  return encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
}

/** An array in `query` becomes a repeated parameter. */
export function sendRouteRequest(
  client: TestClient,
  route: string,
  { params, query, body }: RouteRequest,
  language = 'en',
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const queryString = Object.entries(query)
    .flatMap(([name, value = []]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`))
    .join('&');
  return client.send(method, `${path}?${queryString}`, body, { 'accept-language': language });
}
