import { useTranslation } from 'react-i18next';
import { describeError, isUnavailableError } from '../data/request-error';
import { useIsOnline } from '../data/useIsOnline';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Page, PageScroll } from './Page';
import { PageHeader } from './PageHeader';
import { Skeleton, type SkeletonShape } from './Skeleton';

export interface QueryStatus {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: SkeletonShape;
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('status.offlineTitle')}
      message={t('status.offlineMessage')}
    />
  );
}

/** What a query shows while it has no data: unavailable, offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const navigation = useAppNavigation();

  if (isUnavailableError(query.error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('status.unavailable')}
        message={t('status.unavailableMessage')}
      >
        <Button
          variant="secondary"
          label={t('common.findDishes')}
          onPress={() => navigation.openTab('Search')}
        />
      </EmptyState>
    );
  }
  if (!isOnline) return <OfflineState />;
  if (!query.error) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState icon="warning-outline" title={t('status.loadFailed')} message={describeError(query.error)}>
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

/** A whole page for a query without data. */
export function QueryFallbackPage(props: QueryFallbackProps) {
  return (
    <Page>
      <PageHeader />
      <PageScroll>
        <QueryFallback {...props} />
      </PageScroll>
    </Page>
  );
}

/** Says that the data on screen is a saved copy. Renders nothing while it is current. */
export function StaleDataNotice({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon="cloud-offline-outline" message={t('status.offlineCopy')} />;
  if (!query.error) return null;
  return (
    <Notice
      icon="warning-outline"
      message={t('status.staleCopy')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
