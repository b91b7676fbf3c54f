import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { Notice } from '../../components/Notice';
import { PageSection } from '../../components/Page';
import { useServices } from '../../data/services';
import { useAppSelector } from '../../data/store';
import { QUEUED_DRAFT, saveDraft, updateDraft, type ReviewValues } from '../../data/store/drafts';
import { addRecentPlace } from '../../data/store/history';
import { HiddenAccountNotice } from '../moderation/HiddenAccountNotice';
import { ReviewForm } from '../review-form/ReviewForm';

interface DraftFormProps {
  draftId: string;
  ownerId: string;
  /** The values to start from while no draft is stored. */
  presetValues: ReviewValues;
  header: ReactNode;
  onSaved: () => void;
}

/** The review form, autosaved to a draft on every change. */
export function DraftForm({ draftId: id, ownerId, presetValues, header, onSaved }: DraftFormProps) {
  const { t } = useTranslation();
  const { dispatch, getState } = useServices().store;
  const { showToast } = useFeedback();
  const storedValues = useAppSelector((state) => state.drafts.byId[id]?.values);
  const hasStorageFailed = useAppSelector((state) => state.drafts.hasStorageFailed);

  // Reads the store, because a slow photo or place can arrive after other fields have changed.
  function storeValues(changes: Partial<ReviewValues>) {
    const values = { ...(getState().drafts.byId[id]?.values ?? presetValues), ...changes };
    dispatch(saveDraft({ id, ownerId, values, updatedAt: Date.now() }));
  }

  function publishDraft(values: ReviewValues) {
    storeValues(values);
    if (values.place) dispatch(addRecentPlace(values.place));
    dispatch(updateDraft({ id, ...QUEUED_DRAFT }));
  }

  function closeDraft() {
    dispatch(updateDraft({ id, isOpen: false }));
    showToast({ message: t('drafts.saved') });
    onSaved();
  }

  const storageWarning = (
    <PageSection>
      <Notice icon="warning-outline" message={t('drafts.storageFailed')} />
    </PageSection>
  );
  return (
    <ReviewForm
      header={
        <>
          {header}
          <HiddenAccountNotice />
          {hasStorageFailed && storageWarning}
        </>
      }
      values={storedValues ?? presetValues}
      submitLabel={t('post.publish')}
      secondaryAction={storedValues && { label: t('post.saveDraft'), onPress: closeDraft }}
      onChange={storeValues}
      onSubmit={publishDraft}
    />
  );
}
