import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ReviewCard } from '../reviews/ReviewCard';
import { PeopleToFollow } from './discovery';
import { FeedList } from './FeedList';

export function FollowingFeed() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery(endpoints.getFollowingFeed, { query: {} }, { holdsPosition: true });
  const newest = useApiQuery(endpoints.getFollowingFeed, { query: { limit: 1 } });
  return (
    <FeedList
      query={query}
      newestReview={newest.data?.items[0]}
      onRefresh={newest.refetch}
      renderItem={({ item }) => <ReviewCard review={item} />}
      empty={
        <Column>
          <EmptyState icon="people-outline" title={t('feed.followingEmpty')}>
            <Button
              variant="secondary"
              icon="search"
              label={t('tabs.Search')}
              onPress={() => navigation.openTab('Search')}
            />
            <Button icon="camera" label={t('post.title')} onPress={() => navigation.openTab('Post')} />
          </EmptyState>
          <PeopleToFollow />
        </Column>
      }
    />
  );
}
