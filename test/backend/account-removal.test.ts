import { expect, test } from 'vitest';
import { useTestServer } from '../support/server';

const server = useTestServer();

test('deleting an account frees its handle', async () => {
  const member = await server.createMember();

  await member.delete('/me');

  expect((await server.createMember({ handle: member.handle })).handle).toBe(member.handle);
});
