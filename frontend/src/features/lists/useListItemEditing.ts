import { endpoints, type ListDetail } from '@platazo/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { useListActions } from './useListActions';

export type ListItem = ListDetail['items'][number];

/** Reorders and removes items. Each change shows at once and is rolled back if the server refuses it. */
export function useListItemEditing(list: ListDetail) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useFeedback();
  const { cacheList, refreshLists, addDish, removeDish } = useListActions();
  const pendingChangeCount = useRef(0);
  const queue = useWrite((sendChange: () => Promise<void>) => sendChange(), { queueName: `list:${list.id}` });

  function applyChange(items: ListItem[], previousItems: ListItem[], sendChange: () => Promise<void>): void {
    const showItems = (shownItems: ListItem[]) =>
      cacheList({
        ...list,
        itemCount: shownItems.length,
        items: shownItems.map((item, index) => ({ ...item, rank: index + 1 })),
      });
    showItems(items);
    pendingChangeCount.current += 1;
    queue.run(() =>
      sendChange()
        .catch((error: unknown) => {
          showItems(previousItems);
          throw error;
        })
        .finally(() => {
          pendingChangeCount.current -= 1;
          // An earlier refetch would briefly undo the changes that are still queued.
          if (pendingChangeCount.current === 0) void refreshLists();
        }),
    );
  }

  const sendOrder = (items: ListItem[]) =>
    api.call(endpoints.reorderList, {
      params: { id: list.id },
      body: { dishIds: items.map((item) => item.dish.id) },
    });

  function reorderItems(items: ListItem[]): void {
    applyChange(items, list.items, () => sendOrder(items));
  }

  function moveItem(item: ListItem, toRank: number): void {
    const items = list.items.filter((other) => other.dish.id !== item.dish.id);
    items.splice(toRank - 1, 0, item);
    reorderItems(items);
  }

  function removeItem({ dish }: ListItem): void {
    const remainingItems = list.items.filter((item) => item.dish.id !== dish.id);
    const restoreItem = () =>
      applyChange(list.items, remainingItems, async () => {
        await addDish(list.id, dish.id);
        await sendOrder(list.items);
      });
    applyChange(remainingItems, list.items, async () => {
      await removeDish(list.id, dish.id);
      showToast({
        message: t('lists.removed', { name: dish.name }),
        action: { label: t('common.undo'), onPress: restoreItem },
      });
    });
  }

  return { reorderItems, moveItem, removeItem };
}
