import { endpoints, type ListDetail } from '@platazo/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { useWrite } from '../../components/useWrite';
import { buildQueryKey } from '../../data/queries/cache';
import { useServices } from '../../data/services';
import { useListActions } from './useListActions';

export type ListItem = ListDetail['items'][number];

/** Reorders and removes items. Each change shows at once and is rolled back if the server refuses it. */
export function useListItemEditing(list: ListDetail) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { showToast } = useFeedback();
  const { cacheList, refreshLists, addDish, removeDish } = useListActions();
  const pendingChangeCount = useRef(0);
  const confirmedItems = useRef(list.items);
  const queue = useWrite((sendChange: () => Promise<void>) => sendChange(), { queueName: `list:${list.id}` });

  // Undo and rollback run after `list` may have changed.
  const getCurrentList = () =>
    queryClient.getQueryData<ListDetail>(buildQueryKey(endpoints.getList, { params: { id: list.id } })) ??
    list;

  function showItems(items: ListItem[]): void {
    cacheList({
      ...getCurrentList(),
      itemCount: items.length,
      items: items.map((item, index) => ({ ...item, rank: index + 1 })),
    });
  }

  function applyChange(items: ListItem[], sendChange: () => Promise<void>): void {
    if (pendingChangeCount.current === 0) confirmedItems.current = getCurrentList().items;
    pendingChangeCount.current += 1;
    showItems(items);
    queue.run(() =>
      sendChange()
        .then(() => {
          confirmedItems.current = items;
        })
        .finally(() => {
          pendingChangeCount.current -= 1;
          // An earlier rollback or refetch would briefly undo the changes that are still queued.
          if (pendingChangeCount.current > 0) return;
          showItems(confirmedItems.current);
          void refreshLists();
        }),
    );
  }

  const sendOrder = (items: ListItem[]) =>
    api.call(endpoints.reorderList, {
      params: { id: list.id },
      body: { dishIds: items.map((item) => item.dish.id) },
    });

  function reorderItems(items: ListItem[]): void {
    applyChange(items, () => sendOrder(items));
  }

  function buildOrder(item: ListItem, rank: number): ListItem[] {
    const items = getCurrentList().items.filter((other) => other.dish.id !== item.dish.id);
    items.splice(rank - 1, 0, item);
    return items;
  }

  function moveItem(item: ListItem, toRank: number): void {
    reorderItems(buildOrder(item, toRank));
  }

  function restoreItem(item: ListItem): void {
    const items = buildOrder(item, item.rank);
    applyChange(items, async () => {
      await addDish(list.id, item.dish.id);
      await sendOrder(items);
    });
  }

  function removeItem(item: ListItem): void {
    const remainingItems = getCurrentList().items.filter((other) => other.dish.id !== item.dish.id);
    applyChange(remainingItems, async () => {
      await removeDish(list.id, item.dish.id);
      showToast({
        message: t('lists.removed', { name: item.dish.name }),
        action: { label: t('common.undo'), onPress: () => restoreItem(item) },
      });
    });
  }

  return { reorderItems, moveItem, removeItem };
}
