import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { selectOwnDrafts, useAppSelector } from '../../src/data/store';
import { DraftCard } from '../../src/features/outbox/DraftCard';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function DraftsPage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = useAppSelector(selectOwnDrafts);
  return (
    <Page>
      <PageHeader title={t('drafts.title')} />
      <PageScroll>
        {drafts.map((draft) => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
        {drafts.length === 0 && (
          <EmptyState icon="checkmark-done" title={t('drafts.emptyTitle')} message={t('drafts.emptyMessage')}>
            <Button icon="camera" label={t('post.title')} onPress={() => navigation.openTab('Post')} />
          </EmptyState>
        )}
      </PageScroll>
    </Page>
  );
}
