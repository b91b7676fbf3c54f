import { endpoints } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../src/components/EmptyState';
import { Page, PageSection } from '../../src/components/Page';
import { PagedList } from '../../src/components/PagedList';
import { PageHeader } from '../../src/components/PageHeader';
import { Segments } from '../../src/components/Segments';
import { usePagedQuery } from '../../src/data/queries/usePagedQuery';
import { ReportCard } from '../../src/features/moderation/ReportCard';

const QUEUE_TABS = ['open', 'resolved'] as const;

export function ReportsPage() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof QUEUE_TABS)[number]>('open');
  const query = usePagedQuery(endpoints.listReports, { query: { status } });
  return (
    <Page>
      <PageHeader title={t('moderation.title')} />
      <PageSection>
        <Segments
          value={status}
          onChange={setStatus}
          options={QUEUE_TABS.map((value) => ({ value, label: t(`moderation.${value}`) }))}
        />
      </PageSection>
      <PagedList
        query={query}
        skeleton="rows"
        renderItem={({ item }) => <ReportCard group={item} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('moderation.emptyTitle')}
            message={t(`moderation.${status}Empty`)}
          />
        }
      />
    </Page>
  );
}
