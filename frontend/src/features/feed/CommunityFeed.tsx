import { COMMUNITY_RADII_KM, endpoints, type CommunityScope } from '@platazo/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { invalidateEndpoints } from '../../data/queries/cache';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { useServices } from '../../data/services';
import { useAppSelector } from '../../data/store';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AreaControl } from '../area/AreaControl';
import { useAreaPosition, useCoarseAreaQuery } from '../area/useArea';
import { PopularLists } from '../lists/PopularLists';
import { ReviewCard } from '../reviews/ReviewCard';
import { PeopleToFollow, TrendingDishes } from './discovery';
import { FeedList } from './FeedList';

const DISCOVERY_ENDPOINTS = [
  endpoints.getCommunityFeed,
  endpoints.listTrendingDishes,
  endpoints.listSuggestedUsers,
  endpoints.listPopularLists,
];

/** Discovery follows the first cards, where loading late cannot push the visible card down. */
const SECTION_AFTER_CARD: Record<number, ReactElement> = {
  0: <TrendingDishes />,
  1: <PeopleToFollow />,
  3: <PopularLists />,
};

function ScopeHeading({ scope, isFirst }: { scope: CommunityScope; isFirst: boolean }) {
  const { t } = useTranslation();
  const hasArea = useAreaPosition() !== null;
  const radius = scope === 'region' ? COMMUNITY_RADII_KM.nearby : COMMUNITY_RADII_KM.region;
  const explanation = isFirst ? t('feed.nothingNearby', { radius }) : t('feed.endOfScope', { radius });
  return (
    <Column>
      <Row>
        <Column fill>
          <SectionHeading title={t(`communityScope.${scope}`)} />
        </Column>
        {isFirst && <AreaControl />}
      </Row>
      {hasArea && scope !== 'nearby' && <Text variant="caption">{explanation}</Text>}
    </Column>
  );
}

export function CommunityFeed() {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const navigation = useAppNavigation();
  const area = useCoarseAreaQuery();
  const chosenAreaName = useAppSelector((state) => state.preferences.chosenArea?.name);
  const query = usePagedQuery(
    endpoints.getCommunityFeed,
    { query: area },
    { holdsPosition: true, keepsPreviousResults: true },
  );
  const newest = useApiQuery(endpoints.getCommunityFeed, { query: { ...area, limit: 1 } });
  return (
    <FeedList
      // Another town starts from the top.
      key={chosenAreaName}
      query={query}
      newestReview={newest.data?.items[0]}
      onRefresh={() => invalidateEndpoints(queryClient, DISCOVERY_ENDPOINTS, 'single')}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {item.scope !== query.items?.[index - 1]?.scope && (
            <ScopeHeading scope={item.scope} isFirst={index === 0} />
          )}
          <ReviewCard review={item} />
          {SECTION_AFTER_CARD[index]}
        </Column>
      )}
      empty={
        <EmptyState
          icon="restaurant-outline"
          title={t('feed.communityEmptyTitle')}
          message={t('feed.communityEmptyMessage')}
        >
          <Button icon="camera" label={t('post.title')} onPress={() => navigation.openTab('Post')} />
        </EmptyState>
      }
    />
  );
}
