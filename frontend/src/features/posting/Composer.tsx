import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useAppSelector, useMember } from '../../data/store';
import type { DraftPlace, ReviewValues } from '../../data/store/drafts';
import { createReviewValues } from '../review-form/review-values';
import { DraftForm } from './DraftForm';
import { PublishOutcome } from './PublishOutcome';

interface ComposerProps {
  header: ReactNode;
  /** A stored draft to continue. */
  initialDraftId?: string;
  initialValues?: ReviewValues;
  /** Replaces starting a blank form when the user has finished. */
  onDone?: () => void;
  /** The user is on another tab, so a submitted post gives way to a blank form. */
  isInBackground?: boolean;
}

/** One post from the blank form to its publication, and then the next. */
export function Composer({ header, initialDraftId, initialValues, onDone, isInBackground }: ComposerProps) {
  const member = useMember();
  const [{ draftId, presetValues }, setPost] = useState(() => ({
    draftId: initialDraftId ?? randomUUID(),
    presetValues: initialValues ?? createReviewValues(),
  }));
  const draft = useAppSelector((state) => state.drafts.byId[draftId]);
  const result = useAppSelector((state) => state.drafts.published[draftId]);
  if (!member) return null;

  const startPost = (place: DraftPlace | null) =>
    setPost({ draftId: randomUUID(), presetValues: createReviewValues(place) });
  const finishPost = onDone ?? (() => startPost(null));
  const isSubmitted = result !== undefined || draft?.isQueued || draft?.status === 'failed';
  if (isSubmitted && isInBackground) startPost(null);
  if (isSubmitted)
    return (
      <PublishOutcome
        header={header}
        draft={draft}
        result={result}
        onAddAnother={startPost}
        onDone={finishPost}
      />
    );
  return (
    <DraftForm
      key={draftId}
      draftId={draftId}
      ownerId={member.id}
      presetValues={presetValues}
      header={header}
      onSaved={finishPost}
    />
  );
}
