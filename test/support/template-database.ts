import { randomBytes } from 'node:crypto';
import { createConnection } from '@platazo/backend/db/connection';
import { prepareDatabase } from '@platazo/backend/services/startup';
import { getDatabaseUrl, runServerStatement } from '@platazo/dev/server/database';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export async function createTestDatabase(templateName = 'template0') {
  const name = `platazo_test_${randomBytes(6).toString('hex')}`;
  await runServerStatement(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runServerStatement(`drop database if exists ${name} with (force)`),
  };
}

/** Vitest global setup: migrates one database, which every test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase();
  const connection = createConnection(template.url);
  await prepareDatabase(connection);
  await connection.pool.end();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
