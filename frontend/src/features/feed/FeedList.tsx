import type { Review } from '@platazo/contract';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { FlatList, ListRenderItem } from 'react-native';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import type { PagedQuery } from '../../data/queries/usePagedQuery';
import { selectOwnDrafts, useAppSelector } from '../../data/store';
import { DraftCard } from '../outbox/DraftCard';
import { NewDishesPill } from './NewDishesPill';

interface FeedListProps<Item> {
  query: PagedQuery<Item>;
  /** The feed's newest review, fetched apart from the list so that the list never moves by itself. */
  newestReview: Review | undefined;
  empty: ReactElement;
  renderItem: ListRenderItem<Item>;
  onRefresh: () => unknown;
}

function PendingPosts() {
  const drafts = useAppSelector(selectOwnDrafts);
  return drafts
    .filter((draft) => draft.isQueued || draft.status === 'failed')
    .map((draft) => <DraftCard key={draft.id} draft={draft} />);
}

export function FeedList<Item extends Review>({
  query,
  newestReview,
  onRefresh,
  ...listProps
}: FeedListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  const hasNewReviews =
    newestReview !== undefined && query.items?.every((review) => review.id !== newestReview.id);

  function showNewReviews() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void query.refetch();
    onRefresh();
  }

  return (
    <Column fill>
      <PagedList
        ref={listRef}
        testID="feed"
        query={query}
        skeleton="card"
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={5}
        header={<PendingPosts />}
        onRefresh={onRefresh}
        {...listProps}
      />
      {hasNewReviews && !query.isRefetching && <NewDishesPill onPress={showNewReviews} />}
    </Column>
  );
}
