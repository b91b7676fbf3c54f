import { randomUUID } from 'node:crypto';
import { SHARE_TARGETS } from '@platazo/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { useTestServer } from '../support/server';
import { createList, hideAsModerator, mergeDish } from '../support/lists';

const MARKUP = '"><script>alert(1)</script>';

const server = useTestServer();
let shared: Awaited<ReturnType<typeof createSharedContent>>;

/** Creates one of each share target, all by one author and linked to each other. */
async function createSharedContent(text = 'Tarta de queso') {
  const author = await server.createMember({ displayName: text, bio: text, dietPrefs: ['halal'] });
  const place = await author.createPlace({ name: text, address: text });
  const { dish, review } = await author.publishReview({
    placeId: place.id,
    dishName: text,
    note: text,
    price: 5.5,
    verdict: 'perfect',
  });
  const list = await createList(author, [dish.id], { title: text, description: text });
  await author.put('/me/podium', { dishIds: [dish.id] });
  return { author, ids: { dish: dish.id, review: review.id, list: list.id, profile: author.id } };
}

function getMetaContent(page: string, name: string): string {
  return new RegExp(`<meta\\s+\\w+="${name}"\\s+content="([^"]*)"`).exec(page)?.[1] ?? '';
}

beforeAll(async () => {
  shared = await createSharedContent();
});

test('a link preview keeps the title intact and has an absolute JPEG under 300 KB', async () => {
  const list = await createList(shared.author, [shared.ids.dish], { title: 'Tapas & "cañas" <3' });

  const page = await server.guest.get(`/s/list/${list.id}`);
  const image = await server.guest.send('GET', getMetaContent(page, 'og:image'));

  expect(getMetaContent(page, 'og:title')).toBe('Tapas &amp; &quot;cañas&quot; &lt;3');
  expect(getMetaContent(page, 'og:image')).toBe(`${server.url}/s/list/${list.id}/preview.jpg?lang=en`);
  expect(image.headers.get('content-type')).toBe('image/jpeg');
  expect(image.bytes.length).toBeLessThan(300_000);
});

describe.each(SHARE_TARGETS)('the page of a %s', (target) => {
  const getPage = () => server.guest.get(`/s/${target}/${shared.ids[target]}`);

  test('has the tags that link previews need', async () => {
    const page = await getPage();

    expect(getMetaContent(page, 'og:title')).toContain('Tarta de queso');
    expect(getMetaContent(page, 'og:description')).not.toBe('');
    expect(getMetaContent(page, 'og:url')).toBe(`${server.url}/s/${target}/${shared.ids[target]}`);
    expect(getMetaContent(page, 'twitter:card')).toBe('summary_large_image');
  });

  test('opens the same content in the app', async () => {
    expect(await getPage()).toContain(`href="platazo://s/${target}/${shared.ids[target]}"`);
  });

  test('has no broken link or image', async () => {
    const matches = (await getPage()).replaceAll(server.url, '').matchAll(/(?:href|src)="(\/[^"]*)"/g);

    const responses = await Promise.all([...matches].map(([, path]) => server.guest.send('GET', path)));

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
  });

  test("holds none of the author's private data", async () => {
    const page = await getPage();

    expect(page).not.toContain(shared.author.email);
    expect(page).not.toMatch(/halal/i);
  });

  test('shows markup in user text as text', async () => {
    const { ids } = await createSharedContent(MARKUP);

    const page = await server.guest.get(`/s/${target}/${ids[target]}`);

    expect(page).toContain('&quot;&gt;&lt;script&gt;');
    expect(page).not.toContain('<script');
  });
});

test('the stylesheet loads its fonts from this server', async () => {
  const matches = (await server.guest.get('/assets/pages.css')).matchAll(/url\('(\/.+?)'\)/g);

  const responses = await Promise.all([...matches].map(([, path]) => server.guest.send('GET', path)));

  expect(responses.map((response) => response.headers.get('content-type'))).toEqual(
    Array(3).fill('font/ttf'),
  );
});

test('the link of a merged dish shows the surviving dish', async () => {
  const { dish: survivor } = await shared.author.publishReview({ dishName: 'Croquetas' });
  const { dish: duplicate } = await shared.author.publishReview({
    placeId: survivor.placeId,
    dishName: 'Cocretas',
  });

  await mergeDish(server, duplicate.id, survivor.id);

  expect(getMetaContent(await server.guest.get(`/s/dish/${duplicate.id}`), 'og:title')).toBe('Croquetas');
});

describe('language', () => {
  const getPageInSpain = async (query = '') =>
    (
      await server.guest.send('GET', `/s/dish/${shared.ids.dish}${query}`, undefined, {
        'accept-language': 'es-ES',
      })
    ).body;

  test('follows Accept-Language', async () => {
    expect(getMetaContent(await getPageInSpain(), 'og:description')).toMatch(/^Perfecto · 5,50 €/);
  });

  test('follows the lang parameter first', async () => {
    expect(getMetaContent(await getPageInSpain('?lang=en'), 'og:description')).toMatch(/^Perfect · €5.50/);
  });

  test('chosen by parameter carries over to links', async () => {
    expect(await getPageInSpain('?lang=en')).toContain(`href="/s/review/${shared.ids.review}?lang=en"`);
  });

  test('ignores an unknown lang parameter', async () => {
    expect(await getPageInSpain('?lang=xx&utm_source=chat')).toBe(await getPageInSpain());
  });
});

describe('unavailable content', () => {
  type Removal = (content: typeof shared) => Promise<unknown>;

  test.each<[keyof typeof shared.ids, string, Removal]>([
    [
      'list',
      'made private',
      ({ author, ids }) => author.patch(`/lists/${ids.list}`, { visibility: 'private' }),
    ],
    ['list', 'hidden', ({ ids }) => hideAsModerator(server, 'list', ids.list)],
    ['review', 'deleted', ({ author, ids }) => author.delete(`/reviews/${ids.review}`)],
    ['review', 'hidden', ({ ids }) => hideAsModerator(server, 'review', ids.review)],
    ['dish', 'hidden', ({ ids }) => hideAsModerator(server, 'dish', ids.dish)],
    ['profile', 'hidden', ({ ids }) => hideAsModerator(server, 'user', ids.profile)],
    ['profile', 'deleted', ({ author }) => author.delete('/me')],
  ])(
    'a %s that is %s looks unknown at once, as does its cached preview',
    async (target, _change, removeContent) => {
      const content = await createSharedContent();
      const path = `/s/${target}/${content.ids[target]}`;
      const { body } = await server.guest.send('GET', `/s/${target}/${randomUUID()}`);
      await server.guest.get(`${path}/preview.jpg`);

      await removeContent(content);

      expect(await server.guest.send('GET', path)).toMatchObject({ status: 404, body });
      expect(await server.guest.send('GET', `${path}/preview.jpg`)).toMatchObject({ status: 404, body });
    },
  );

  test.each(['/s/dish/123', '/s/menu/123'])('the malformed link %s gets the HTML 404 page', async (path) => {
    expect(await server.guest.send('GET', path)).toMatchObject({
      status: 404,
      body: expect.stringContaining('<h1>Off the menu</h1>'),
    });
  });
});
