import { endpoints, type EndpointResponse, type Review } from '@platazo/contract';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { CheckRow, MenuRow } from '../../components/MenuRow';
import { QueryFallback } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../components/useDisclosure';
import { buildQueryKey } from '../../data/queries/cache';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useServices } from '../../data/services';
import { useMemberToggle } from '../sign-in/useMemberToggle';
import { ListFormSheet } from './ListFormSheet';
import { VISIBILITY_ICONS } from './ListRow';
import { useListActions } from './useListActions';

export function AddToListSheet({ dish, onClose }: { dish: Review['dish']; onClose: () => void }) {
  const { t } = useTranslation();
  const { addDish, removeDish, refreshLists } = useListActions();
  const { queryClient } = useServices();
  const runToggle = useMemberToggle();
  const input = { query: { dishId: dish.id } };
  const query = useApiQuery(endpoints.listOwnLists, input);
  const newListSheet = useDisclosure();

  const setMembership = (listId: string, isOn: boolean) =>
    runToggle({
      key: `list-item:${listId}:${dish.id}`,
      isOn,
      sendState: (containsDish) => (containsDish ? addDish(listId, dish.id) : removeDish(listId, dish.id)),
      applyState: (containsDish) =>
        queryClient.setQueryData<EndpointResponse<typeof endpoints.listOwnLists>>(
          buildQueryKey(endpoints.listOwnLists, input),
          (data) =>
            data && {
              items: data.items.map((list) => (list.id === listId ? { ...list, containsDish } : list)),
            },
        ),
      onConfirmed: refreshLists,
    });

  if (newListSheet.isOpen) {
    return <ListFormSheet onSaved={(list) => setMembership(list.id, true)} onClose={newListSheet.close} />;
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
            onPress={() => setMembership(list.id, !list.containsDish)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
