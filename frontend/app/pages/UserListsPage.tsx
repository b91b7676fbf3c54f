import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../src/components/EmptyState';
import { Page } from '../../src/components/Page';
import { PagedList } from '../../src/components/PagedList';
import { PageHeader } from '../../src/components/PageHeader';
import { usePagedQuery } from '../../src/data/queries/usePagedQuery';
import { ListRow } from '../../src/features/lists/ListRow';
import type { PageProps } from '../../src/navigation/routes';

export function UserListsPage({ route }: PageProps<'UserLists'>) {
  const { t } = useTranslation();
  const query = usePagedQuery(endpoints.listUserLists, { params: { id: route.params.id }, query: {} });
  return (
    <Page>
      <PageHeader title={t('lists.title')} />
      <PagedList
        query={query}
        skeleton="rows"
        renderItem={({ item }) => <ListRow list={item} />}
        empty={<EmptyState icon="list-outline" title={t('lists.noPublicLists')} />}
      />
    </Page>
  );
}
