// Runs the real server on loopback with its own database until the parent process disconnects.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDevServer } from '@platazo/dev/server/dev-server';
import { createClient, MADRID } from '../../support/client';
import { reservePort } from '../../support/ports';
import { createTestDatabase } from '../../support/template-database';

const disconnection = once(process, 'disconnect');
const database = await createTestDatabase();
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'platazo-photos-'));
const port = await reservePort();
const apiUrl = `http://127.0.0.1:${port}`;
const { app, inbox } = await buildDevServer({
  databaseUrl: database.url,
  photoDirectory,
  publicSettings: { publicUrl: apiUrl },
  adapters: { translator: { translate: async ({ text }) => text } },
});

async function publishReviews() {
  const email = 'author@example.test';
  const guest = createClient(apiUrl);
  await guest.post('/auth/code', { email });
  const { token } = await guest.post('/auth/session', { email, code: inbox.listMessages(email)[0].code });
  const author = createClient(apiUrl, token);
  await author.patch('/me', { handle: 'author', acceptTerms: true });
  const { id: placeId } = await author.createPlace({ name: 'Casa Lola' });
  return {
    tortilla: (await author.publishReview({ placeId, dishName: 'Tortilla de patatas' })).review,
    ramen: (await author.publishReview({ placeId, dishName: 'Ramen de miso', price: 12 })).review,
  };
}

try {
  await app.listen({ host: '127.0.0.1', port });
  process.send?.({ apiUrl, position: MADRID, reviews: await publishReviews() });
  await disconnection;
} finally {
  await app.close();
  await database.drop();
  await rm(photoDirectory, { recursive: true, force: true });
}
