import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback, StaleDataNotice } from '../../components/QueryState';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { ListRow } from './ListRow';

export function OwnLists() {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.listOwnLists, { query: {} });
  if (!query.data) return <QueryFallback query={query} skeleton="rows" />;
  return (
    <>
      <StaleDataNotice query={query} />
      {query.data.items.map((list) => (
        <ListRow key={list.id} list={list} />
      ))}
      {query.data.items.length === 0 && (
        <EmptyState icon="list-outline" title={t('lists.noListsTitle')} message={t('lists.noListsMessage')} />
      )}
    </>
  );
}
