import type { Position, Review } from '@platazo/contract';

interface Fixtures {
  apiUrl: string;
  position: Position;
  /** Both are at "Casa Lola", which lies at `position`. */
  reviews: Record<'tortilla' | 'ramen', Review>;
}

/** What server-process.ts created. */
export const fixtures: Fixtures = JSON.parse(process.env.TEST_SERVER_FIXTURES ?? '');
