import { runServerStatement } from '@platazo/dev/server/database';
import { afterEach, expect, test, vi } from 'vitest';
import { useTestServer } from '../support/server';

const server = useTestServer({ log: { level: 'silent' } });

const getDatabaseName = () => new URL(server.databaseUrl).pathname.slice(1);
const getStatus = async (path: string) => (await server.guest.send('GET', path)).status;

async function startOutage(): Promise<void> {
  await runServerStatement(`alter database ${getDatabaseName()} allow_connections false`);
  await runServerStatement(
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
    [getDatabaseName()],
  );
}

async function endOutage(): Promise<void> {
  await runServerStatement(`alter database ${getDatabaseName()} allow_connections true`);
}

afterEach(endOutage);

test('the server stays live but is not ready', async () => {
  await startOutage();
  expect([await getStatus('/health/live'), await getStatus('/health/ready')]).toEqual([200, 503]);
});

test('a call answers 503 and succeeds again after the outage', async () => {
  const member = await server.createMember();
  await startOutage();
  expect(await member.send('GET', '/me')).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });
  await endOutage();
  expect((await member.send('GET', '/me')).status).toBe(200);
});

test('jobs run again after an outage that began during a job', async () => {
  const deleteFile = vi.spyOn(server.context.photoStore, 'delete').mockImplementationOnce(startOutage);
  const scheduleRemoval = () => server.query(`select schedule_photo_removal(gen_random_uuid(), '0')`);
  await scheduleRemoval();
  await expect.poll(() => deleteFile.mock.settledResults[0]?.type).toBe('fulfilled');
  expect(await getStatus('/health/ready')).toBe(503);

  await endOutage();
  deleteFile.mockClear();
  await scheduleRemoval();
  await expect.poll(() => deleteFile).toHaveBeenCalled();
});
