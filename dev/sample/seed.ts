import type { Database } from '@platazo/backend/db/connection';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import {
  createList,
  createMember,
  createPlace,
  createReport,
  createReview,
  fillProfile,
  resolveReport,
} from './actions';
import { backdateSampleData } from './backdating';
import { LISTS, MEMBERS, PLACES, REPORTS } from './content';
import { REVIEWS } from './reviews';
import { createSeedContext, getSampleId, type SeedContext, type SeedTarget } from './seed-context';

export interface SeedProgress {
  stepName: string;
  completedCount: number;
  totalCount: number;
}

export interface SeedOptions {
  /** A directory whose `photos/` replace the built-in illustrations. */
  packDirectory?: string;
  onProgress?: (progress: SeedProgress) => void;
}

type SeedTask = (seed: SeedContext) => Promise<void>;

function createTasks<Row>(rows: Row[], action: (seed: SeedContext, row: Row) => Promise<void>): SeedTask[] {
  return rows.map((row) => (seed) => action(seed, row));
}

const STEPS: { name: string; tasks: SeedTask[]; concurrency?: number }[] = [
  { name: 'members', tasks: createTasks(MEMBERS, createMember) },
  { name: 'places', tasks: createTasks(PLACES, createPlace) },
  { name: 'reviews', tasks: createTasks(REVIEWS, createReview), concurrency: 8 },
  { name: 'lists', tasks: createTasks(LISTS, createList) },
  { name: 'profiles', tasks: createTasks(MEMBERS, fillProfile) },
  { name: 'reports', tasks: createTasks(REPORTS, createReport) },
  {
    name: 'moderation',
    tasks: createTasks(
      REPORTS.filter(({ resolution }) => resolution),
      resolveReport,
    ),
  },
  { name: 'dates', tasks: [backdateSampleData] },
];

/** True for a database that has accounts and that no seeding has started on. */
async function hasOnlyOwnAccounts(db: Database): Promise<boolean> {
  const sampleIds = MEMBERS.map(({ key }) => getSampleId('user', key));
  const { isOwn } = await db
    .selectFrom('users')
    .select(sql<boolean | null>`bool_and(id <> all(${sampleIds}::uuid[]))`.as('isOwn'))
    .executeTakeFirstOrThrow();
  return isOwn ?? false;
}

async function loadCompletedSteps(db: Database): Promise<string[]> {
  await sql`create table if not exists dev_seed_steps (name text primary key)`.execute(db);
  const { rows } = await sql<{ name: string }>`select name from dev_seed_steps`.execute(db);
  return rows.map(({ name }) => name);
}

/** Adds the sample data once. It deletes nothing, and resumes at the step where an earlier run was interrupted. */
export async function seedSampleData(server: SeedTarget, { packDirectory, onProgress }: SeedOptions = {}) {
  const { db } = server.context;
  if (await hasOnlyOwnAccounts(db)) return 'has_own_accounts';
  const completedSteps = await loadCompletedSteps(db);
  const pendingSteps = STEPS.filter(({ name }) => !completedSteps.includes(name));
  if (pendingSteps.length === 0) return 'already_seeded';

  const seed = await createSeedContext(server, packDirectory);
  for (const { name, tasks, concurrency = 1 } of pendingSteps) {
    let completedCount = 0;
    await pLimit(concurrency).map(tasks, async (runTask) => {
      await runTask(seed);
      completedCount += 1;
      onProgress?.({ stepName: name, completedCount, totalCount: tasks.length });
    });
    await sql`insert into dev_seed_steps values (${name}) on conflict do nothing`.execute(db);
  }
  return 'seeded';
}
