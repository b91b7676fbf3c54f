import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './Feedback';

/** Returns a function that runs `discard` at once, or after a confirmation while there are unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const confirmation = {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  };
  return async function confirmDiscard(discard: () => void): Promise<void> {
    if (!hasUnsavedChanges || (await requestConfirmation(confirmation))) discard();
  };
}

/** Asks before leaving a page that has unsaved changes, and leaves it once they are saved. */
export function useDiscardGuard({ hasChanges, isSaved }: { hasChanges: boolean; isSaved: boolean }): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(hasChanges);
  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
