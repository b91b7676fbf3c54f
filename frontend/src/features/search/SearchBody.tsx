import { PageScroll } from '../../components/Page';
import { OfflineState } from '../../components/QueryState';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../data/useIsOnline';
import { AreaPrompt } from '../area/AreaControl';
import { useAreaPosition, useIsAreaPending } from '../area/useArea';
import { useFilters } from '../filters/useFilters';
import { PeopleResults } from '../follows/PeopleResults';
import { DishResults } from './DishResults';
import { PlaceResults } from './PlaceResults';
import { SearchHome } from './SearchHome';

export const SEARCH_SCOPES = ['dishes', 'places', 'people'] as const;
export type SearchScope = (typeof SEARCH_SCOPES)[number];

export function SearchBody({ text, scope }: { text: string; scope: SearchScope }) {
  const isOnline = useIsOnline();
  const position = useAreaPosition();
  const isAreaPending = useIsAreaPending();
  const { hasCustomFilters } = useFilters();

  if (!isOnline)
    return (
      <PageScroll>
        <OfflineState />
      </PageScroll>
    );
  if (scope === 'places')
    return (
      <PageScroll>
        <PlaceResults text={text} />
      </PageScroll>
    );
  if (scope === 'people')
    return (
      <PageScroll>
        <PeopleResults text={text} />
      </PageScroll>
    );
  if (!position) return <PageScroll>{isAreaPending ? <Skeleton shape="rows" /> : <AreaPrompt />}</PageScroll>;
  if (text === '' && !hasCustomFilters) return <SearchHome position={position} />;
  return <DishResults text={text} position={position} />;
}
