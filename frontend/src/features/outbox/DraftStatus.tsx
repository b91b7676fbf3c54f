import type { Place } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../data/store';
import {
  QUEUED_DRAFT,
  resolveDraftPlace,
  updateDraft,
  type Draft,
  type DraftPlace,
} from '../../data/store/drafts';
import { useIsOnline } from '../../data/useIsOnline';
import { SimilarPlaceQuestion } from '../place-picker/SimilarPlaceQuestion';

function UploadProgress() {
  const { t } = useTranslation();
  const progress = useAppSelector((state) => state.drafts.uploadProgress);
  return (
    <Row gap="md">
      <Text variant="small">{t('drafts.uploading', { percent: Math.round(progress * 100) })}</Text>
      <ProgressBar fraction={progress} />
    </Row>
  );
}

function PlaceQuestion({ place, similarPlaces }: { place: DraftPlace; similarPlaces: Place[] }) {
  const dispatch = useAppDispatch();
  return (
    <SimilarPlaceQuestion
      place={place}
      similarPlaces={similarPlaces}
      onAnswer={(answer) => dispatch(resolveDraftPlace({ placeId: place.id, place: answer }))}
    />
  );
}

/** Where a draft stands, with the question or retry that it is waiting for. */
export function DraftStatus({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { id, failure, values } = draft;
  const requeueDraft = (changes?: Partial<Draft>) =>
    dispatch(updateDraft({ id, ...QUEUED_DRAFT, ...changes }));
  const retryAction = { label: t('common.retry'), onPress: () => requeueDraft() };

  if (draft.status === 'uploading') return <UploadProgress />;
  if (draft.isQueued && !isOnline)
    return <Notice icon="cloud-offline-outline" message={t('drafts.waitingForSignal')} />;

  switch (failure?.type) {
    case undefined:
      return draft.isQueued && <Notice icon="time-outline" message={t('drafts.queued')} />;
    case 'transient':
      return (
        <Notice
          icon="warning-outline"
          message={`${failure.message} ${t('drafts.willRetry')}`}
          action={retryAction}
        />
      );
    case 'rejected':
      return <Notice icon="warning-outline" message={failure.message} action={retryAction} />;
    case 'photo_missing':
      return <Notice icon="image-outline" message={t('drafts.photoMissing')} />;
    case 'similar_place':
      return values.place && <PlaceQuestion place={values.place} similarPlaces={failure.places} />;
    case 'already_reviewed':
      return (
        <>
          <Notice icon="swap-horizontal" message={t('post.replaceMessage')} />
          <Button label={t('post.replace')} onPress={() => requeueDraft({ replacesEarlierReview: true })} />
        </>
      );
  }
}
