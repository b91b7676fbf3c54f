import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import type { PagedQuery } from '../data/queries/usePagedQuery';
import { useIsOnline } from '../data/useIsOnline';
import { Deferred } from './Deferred';
import { Column } from './Layout';
import { useBottomInset } from './Page';
import { QueryFallback, StaleDataNotice } from './QueryState';
import type { SkeletonShape } from './Skeleton';
import { TextButton } from './TextButton';
import { colors, space } from './tokens';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'onRefresh'> {
  query: PagedQuery<Item>;
  skeleton: SkeletonShape;
  empty: ReactElement;
  header?: ReactNode;
  /** Where the offline notice goes. */
  noticePosition?: 'top' | 'below-header';
  /** Refreshes what the header shows, along with the list. */
  onRefresh?: () => unknown;
  ref?: Ref<FlatList<Item>>;
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) return null;
  if (query.error)
    return <TextButton icon="refresh" label={t('status.loadMore')} onPress={query.fetchNextPage} />;
  return (
    query.isFetchingNextPage && (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.gold} style={styles.spinner} />
    )
  );
}

/** Not a `gap`: FlatList resolves an offset between two cells to index 0, and then mounts every row from there. */
function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized, endlessly paged list with pull to refresh and every query state. */
export function PagedList<Item>({
  query,
  skeleton,
  empty,
  header,
  noticePosition = 'top',
  onRefresh,
  ...listProps
}: PagedListProps<Item>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + space.xl;

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  const notice = query.items && <StaleDataNotice query={query} />;
  const fallback = (
    <Deferred>
      <QueryFallback query={query} skeleton={skeleton} />
    </Deferred>
  );
  return (
    <FlatList
      data={query.items}
      initialNumToRender={6}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onEndReached={query.error ? undefined : query.fetchNextPage}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && isOnline}
          onRefresh={refreshList}
          tintColor={colors.gold}
          colors={[colors.gold]}
          progressBackgroundColor={colors.panelTop}
        />
      }
      ListHeaderComponent={
        <Column gap="md">
          {noticePosition === 'top' && notice}
          {header}
          {noticePosition === 'below-header' && notice}
        </Column>
      }
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={query.items ? empty : fallback}
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  header: { paddingBottom: space.sm },
  separator: { height: space.sm },
  footer: { paddingTop: space.sm },
  spinner: { padding: space.lg },
});
