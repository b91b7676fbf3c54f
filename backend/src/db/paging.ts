import type { Page } from '@platazo/contract';
import { z } from 'zod';
import { ApiError } from '../errors';

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor');
  }
}

/** The sort key of newest-first pages. A page holds the rows where `(created_at, id)` is less than it. */
export interface TimeKey {
  created_at: Date;
  id: string;
}

export const MAX_TIME_KEY: TimeKey = {
  created_at: new Date('9999-01-01'),
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

export const timeKeySchema = z.object({
  created_at: z.coerce.date().min(new Date(0)).max(MAX_TIME_KEY.created_at),
  id: z.guid(),
});

export function decodeTimeCursor(cursor: string | undefined): TimeKey {
  return cursor ? decodeCursor(cursor, timeKeySchema) : MAX_TIME_KEY;
}

/**
 * Builds a page from `keys`, which the caller selects with `limit + 1`; the extra key shows that another
 * page follows. The last key of the page becomes the cursor, so keys hold sort columns only.
 */
export async function buildPage<Key extends { id: string }, Item>(
  keys: Key[],
  limit: number,
  loadItems: (ids: string[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const pageKeys = keys.slice(0, limit);
  return {
    items: await loadItems(pageKeys.map((key) => key.id)),
    nextCursor: keys.length > limit ? encodeCursor(pageKeys.at(-1)) : null,
  };
}
