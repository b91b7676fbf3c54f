import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { ListRow } from './ListRow';
import { PopularLists } from './PopularLists';
import { useSetListSaved } from './SaveListButton';

export function SavedLists() {
  const { t } = useTranslation();
  const query = usePagedQuery(endpoints.listSavedLists, { query: {} });
  const setListSaved = useSetListSaved();
  return (
    <PagedList
      query={query}
      skeleton="rows"
      keyExtractor={(item) => item.listId}
      renderItem={({ item: { list, listId } }) =>
        list ? (
          <ListRow list={list} />
        ) : (
          <Notice
            icon="eye-off-outline"
            message={t('status.unavailable')}
            action={{ label: t('common.remove'), onPress: () => setListSaved(listId, false) }}
          />
        )
      }
      empty={
        <Column>
          <EmptyState
            icon="bookmarks-outline"
            title={t('lists.noSavedTitle')}
            message={t('lists.noSavedMessage')}
          />
          <PopularLists />
        </Column>
      }
    />
  );
}
