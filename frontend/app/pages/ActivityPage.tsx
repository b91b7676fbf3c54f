import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { Page } from '../../src/components/Page';
import { PagedList } from '../../src/components/PagedList';
import { PageHeader } from '../../src/components/PageHeader';
import { usePagedQuery } from '../../src/data/queries/usePagedQuery';
import { ActivityRow } from '../../src/features/activity/ActivityRow';
import { useMarkActivityRead } from '../../src/features/activity/useMarkActivityRead';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function ActivityPage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery(endpoints.listActivity, { query: {} });
  useMarkActivityRead(query.items?.[0]);
  return (
    <Page>
      <PageHeader title={t('activity.title')} />
      <PagedList
        query={query}
        skeleton="lines"
        renderItem={({ item }) => <ActivityRow group={item} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          >
            <Button icon="camera" label={t('post.title')} onPress={() => navigation.openTab('Post')} />
          </EmptyState>
        }
      />
    </Page>
  );
}
