import type { Position } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ScrollingRow } from '../../components/Layout';
import { PageScroll } from '../../components/Page';
import { QueryFallback } from '../../components/QueryState';
import { Section } from '../../components/SectionHeading';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { clearRecentSearches } from '../../data/store/history';
import { setSearchText, updateFilters } from '../../data/store/search';
import { DishTile } from '../dish-cards/DishTile';
import { CuisineTiles } from './CuisineTiles';
import { NoDishResults } from './NoDishResults';
import { useDishSearch } from './useDishSearch';

const SHELF_DISH_COUNT = 8;

function RecentSearches() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const searches = useAppSelector((state) => state.history.recentSearches);
  if (searches.length === 0) return null;
  return (
    <Section
      title={t('search.recent')}
      action={{ label: t('search.clearRecent'), onPress: () => dispatch(clearRecentSearches()) }}
    >
      <ScrollingRow>
        {searches.map((text) => (
          <Chip key={text} icon="time-outline" label={text} onPress={() => dispatch(setSearchText(text))} />
        ))}
      </ScrollingRow>
    </Section>
  );
}

/** Search before typing. */
export function SearchHome({ position }: { position: Position }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useDishSearch('', position);
  const areaName = useAppSelector((state) => state.preferences.chosenArea?.name);
  const title = areaName ? t('search.bestIn', { name: areaName }) : t('search.bestNearby');
  return (
    <PageScroll>
      <RecentSearches />
      {query.items?.length === 0 ? (
        <NoDishResults text="" position={position} />
      ) : (
        <Section
          title={title}
          action={{ label: t('common.seeAll'), onPress: () => dispatch(updateFilters({ sort: 'best' })) }}
        >
          {query.items ? (
            <ScrollingRow>
              {query.items.slice(0, SHELF_DISH_COUNT).map((dish) => (
                <DishTile key={dish.id} dish={dish} />
              ))}
            </ScrollingRow>
          ) : (
            <QueryFallback query={query} skeleton="tiles" />
          )}
        </Section>
      )}
      <CuisineTiles position={position} />
    </PageScroll>
  );
}
