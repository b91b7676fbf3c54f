import { endpoints, type ListSummary } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { invalidateEndpoints, patchCachedEntities } from '../../data/queries/cache';
import { useServices } from '../../data/services';
import { useMemberToggle } from '../sign-in/useMemberToggle';

export function useSetListSaved() {
  const { api, queryClient } = useServices();
  const runToggle = useMemberToggle();
  return (listId: string, isOn: boolean) =>
    runToggle({
      key: `save:${listId}`,
      isOn,
      sendState: (isSaved) =>
        api.call(isSaved ? endpoints.saveList : endpoints.unsaveList, { params: { id: listId } }),
      applyState: (isSaved) =>
        patchCachedEntities<ListSummary>(
          queryClient,
          (list) => list.id === listId && list.isSaved === !isSaved,
          (list) => ({ isSaved, saveCount: list.saveCount + (isSaved ? 1 : -1) }),
        ),
      onConfirmed: () => invalidateEndpoints(queryClient, [endpoints.listSavedLists]),
    });
}

export function SaveListButton({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const setListSaved = useSetListSaved();
  return (
    <Button
      variant={list.isSaved ? 'secondary' : 'primary'}
      icon={list.isSaved ? 'bookmark' : 'bookmark-outline'}
      label={list.isSaved ? t('lists.listSaved') : t('lists.saveList')}
      onPress={() => setListSaved(list.id, !list.isSaved)}
    />
  );
}
