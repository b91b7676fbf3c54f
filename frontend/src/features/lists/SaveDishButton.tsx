import { LIMITS, type Review } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { TextButton } from '../../components/TextButton';
import { useDisclosure } from '../../components/useDisclosure';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { useMemberAction } from '../sign-in/useMemberAction';
import { AddToListSheet } from './AddToListSheet';
import { useListActions } from './useListActions';

/** Saves the dish to the list last used in one tap. Once the dish is saved, it opens the choice of lists. */
export function SaveDishButton({ dish, isSaved }: { dish: Review['dish']; isSaved: boolean }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const { showToast } = useFeedback();
  const { fetchOwnLists, createList, addDish, refreshLists } = useListActions();
  const runAsMember = useMemberAction();
  const sheet = useDisclosure();

  async function saveToLastList() {
    const lists = await fetchOwnLists(dish.id);
    const lastList = lists.find((list) => list.id === store.getState().history.lastListId) ?? lists[0];
    if (lastList && !lastList.containsDish && lastList.itemCount >= LIMITS.maxListItems) {
      showToast({ isError: true, message: t('lists.full', { title: lastList.title }) });
      return sheet.open();
    }
    const list = lastList ?? (await createList({ title: t('lists.defaultTitle') }));
    await addDish(list.id, dish.id);
    showToast({
      message: t('lists.savedTo', { title: list.title }),
      action: { label: t('lists.changeList'), onPress: sheet.open },
    });
    void refreshLists();
  }
  // Queued, so that two quick first saves create one default list.
  const save = useWrite(saveToLastList, { queueName: 'save-dish' });

  return (
    <>
      <TextButton
        hasHaptic
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        iconSize={22}
        color={isSaved ? 'gold' : 'body'}
        label={isSaved ? t('lists.dishSaved') : t('common.save')}
        disabled={save.isPending}
        onPress={() => runAsMember(isSaved ? sheet.open : save.run)}
      />
      {sheet.isOpen && <AddToListSheet dish={dish} onClose={sheet.close} />}
    </>
  );
}
