import { endpoints, type Review } from '@platazo/contract';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { CheckRow, MenuRow } from '../../components/MenuRow';
import { QueryFallback } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../components/useDisclosure';
import { useWrite } from '../../components/useWrite';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { ListFormSheet } from './ListFormSheet';
import { VISIBILITY_ICONS } from './ListRow';
import { useListActions } from './useListActions';

export function AddToListSheet({ dish, onClose }: { dish: Review['dish']; onClose: () => void }) {
  const { t } = useTranslation();
  const { addDish, removeDish, refreshLists } = useListActions();
  const query = useApiQuery(endpoints.listOwnLists, { query: { dishId: dish.id } });
  const newListSheet = useDisclosure();
  const setMembership = useWrite(
    async ({ listId, containsDish }: { listId: string; containsDish: boolean }) => {
      await (containsDish ? addDish(listId, dish.id) : removeDish(listId, dish.id));
      await refreshLists();
    },
  );

  if (newListSheet.isOpen) {
    return (
      <ListFormSheet
        onSaved={(list) => setMembership.run({ listId: list.id, containsDish: true })}
        onClose={newListSheet.close}
      />
    );
  }
  // The server orders by last change, which would move a row as soon as it is tapped.
  const lists = sortBy(query.data?.items, 'createdAt').reverse();
  return (
    <Sheet
      title={t('lists.addDish')}
      subtitle={dish.name}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Column>
        <MenuRow icon="add-circle-outline" label={t('lists.new')} onPress={newListSheet.open} />
        {!query.data && <QueryFallback query={query} skeleton="lines" />}
        {lists.map((list) => (
          <CheckRow
            key={list.id}
            role="checkbox"
            icon={VISIBILITY_ICONS[list.visibility]}
            label={list.title}
            description={t('common.dishCount', { count: list.itemCount })}
            isChecked={list.containsDish}
            onPress={() => setMembership.run({ listId: list.id, containsDish: !list.containsDish })}
          />
        ))}
      </Column>
    </Sheet>
  );
}
