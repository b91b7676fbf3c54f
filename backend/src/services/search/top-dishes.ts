import type { DishFilters } from '@platazo/contract';
import type { AppContext } from '../../context';
import { countFollowees, keepFollowedDishes } from './followed-filter';
import { buildDishMatcher } from './matcher';
import { rankDishes, type RankedDish, type RankingRequest } from './ranking';
import type { Region } from './regions';

/** With this many followees, checking the best dishes is cheaper than loading every dish that they reviewed. */
const MANY_FOLLOWEES = 300;
const CHECKED_PAGE_COUNT = 50;

/** Returns exactly the first matches in the region. */
export async function findTopDishes(
  context: AppContext,
  viewerId: string | null,
  filters: DishFilters,
  region: Region,
  request: RankingRequest,
): Promise<RankedDish[]> {
  async function rankMatches(followedOnly: boolean, limit: number): Promise<RankedDish[]> {
    const matcher = await buildDishMatcher(context, viewerId, { ...filters, followedOnly }, region);
    return rankDishes(matcher, { ...request, limit });
  }

  if (filters.followedOnly && (await countFollowees(context, viewerId)) > MANY_FOLLOWEES) {
    const candidateLimit = request.limit * CHECKED_PAGE_COUNT;
    const candidates = await rankMatches(false, candidateLimit);
    const followedDishes = await keepFollowedDishes(context, viewerId, candidates, request.limit);
    const isComplete = followedDishes.length === request.limit || candidates.length < candidateLimit;
    if (isComplete) return followedDishes;
  }
  return rankMatches(filters.followedOnly, request.limit);
}
