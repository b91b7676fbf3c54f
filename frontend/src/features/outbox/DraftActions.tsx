import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useFeedback } from '../../components/Feedback';
import { Row } from '../../components/Layout';
import { useServices } from '../../data/services';
import { useAppDispatch } from '../../data/store';
import { deleteDraft, reopenDraft, updateDraft, type Draft } from '../../data/store/drafts';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export interface DraftProps {
  draft: Draft;
  /** The draft's own composer is on screen, so editing opens no page. */
  isInComposer?: boolean;
}

function useDiscardDraft() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api, queryClient } = useServices();
  const { requestConfirmation } = useFeedback();
  return async function discardDraft({ id, isQueued, unconfirmedValues }: Draft): Promise<void> {
    // The outbox must not send the draft while the question is on screen.
    dispatch(updateDraft({ id, isQueued: false }));
    const isConfirmed = await requestConfirmation({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    dispatch(isConfirmed ? deleteDraft(id) : updateDraft({ id, isQueued }));
    // A request whose reply was lost may have published the review. If this fails, it shows on the profile.
    if (isConfirmed && unconfirmedValues) {
      api.call(endpoints.deleteReview, { params: { id } }).then(
        () => queryClient.invalidateQueries(),
        () => undefined,
      );
    }
  };
}

export function DraftActions({ draft, isInComposer }: DraftProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const discardDraft = useDiscardDraft();

  function editDraft() {
    dispatch(reopenDraft(draft.id));
    if (!isInComposer) navigation.openPage('EditDraft', { id: draft.id });
  }

  return (
    <Row wrap>
      <Chip icon="create-outline" label={t('common.edit')} onPress={editDraft} style={styles.action} />
      <Chip
        icon="trash-outline"
        label={t('common.discard')}
        onPress={() => discardDraft(draft)}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
