import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../src/components/Avatar';
import { Chip } from '../../src/components/Chip';
import { EmptyState } from '../../src/components/EmptyState';
import { Column } from '../../src/components/Layout';
import { Page } from '../../src/components/Page';
import { PagedList } from '../../src/components/PagedList';
import { PageHeader } from '../../src/components/PageHeader';
import { Panel } from '../../src/components/Panel';
import { Text } from '../../src/components/Text';
import { useWrite } from '../../src/components/useWrite';
import { usePagedQuery } from '../../src/data/queries/usePagedQuery';
import { useServices } from '../../src/data/services';

export function BlockedUsersPage() {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const query = usePagedQuery(endpoints.listBlockedUsers, { query: {} });
  const unblock = useWrite(async (id: string) => {
    await api.call(endpoints.unblockUser, { params: { id } });
    await queryClient.invalidateQueries();
  });
  return (
    <Page>
      <PageHeader title={t('block.listTitle')} />
      <PagedList
        query={query}
        skeleton="lines"
        renderItem={({ item }) => (
          <Panel layout="row">
            <Avatar user={item} />
            <Column fill>
              <Text variant="label" color="title">{`@${item.handle}`}</Text>
            </Column>
            <Chip label={t('block.undo')} onPress={() => unblock.run(item.id)} />
          </Panel>
        )}
        empty={
          <EmptyState icon="happy-outline" title={t('block.emptyTitle')} message={t('block.emptyMessage')} />
        }
      />
    </Page>
  );
}
