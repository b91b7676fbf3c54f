import { endpoints, type Place, type Review } from '@platazo/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { PageHeader } from '../../components/PageHeader';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useWrite } from '../../components/useWrite';
import { setEndpointData } from '../../data/queries/cache';
import { hasErrorCode } from '../../data/request-error';
import { useServices } from '../../data/services';
import type { DraftPlace, ReviewValues } from '../../data/store/drafts';
import { useLanguage } from '../../i18n/useLanguage';
import { prepareReviewFields, uploadStoredPhoto } from '../outbox/upload';
import { getSimilarPlaces } from '../place-picker/create-place';
import { SimilarPlaceSheet } from '../place-picker/SimilarPlaceQuestion';
import { convertReviewToValues } from '../review-form/review-values';
import { ReviewForm } from '../review-form/ReviewForm';

export function ReviewEditor({ review }: { review: Review }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api, device, queryClient } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const [editedValues, setEditedValues] = useState<ReviewValues | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const [similarPlaces, setSimilarPlaces] = useState<Place[] | null>(null);
  useDiscardGuard({ hasChanges: editedValues !== null, isSaved });
  const params = { id: review.id };
  const formValues = editedValues ?? convertReviewToValues(review, language);
  const changeValues = (changes: Partial<ReviewValues>) =>
    setEditedValues((values) => ({ ...(values ?? formValues), ...changes }));

  // No draft owns a replacement photo, so its file is deleted with the form.
  const newMediaId = editedValues?.mediaId;
  useEffect(() => {
    if (!newMediaId) return;
    return () => void device.photoFiles.delete(newMediaId);
  }, [device, newMediaId]);

  async function sendChanges(values: ReviewValues): Promise<Review | null> {
    const { fields } = await prepareReviewFields(api, values);
    const body = {
      ...fields,
      mediaId: values.mediaId ? await uploadStoredPhoto(api, device.photoFiles, values.mediaId) : undefined,
    };
    return api.call(endpoints.updateReview, { params, body }).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'already_reviewed')) throw error;
      const isConfirmed = await requestConfirmation({
        title: values.dishName,
        message: t('post.replaceMessage'),
        confirmLabel: t('post.replace'),
      });
      return isConfirmed
        ? api.call(endpoints.updateReview, { params, body: { ...body, replace: true } })
        : null;
    });
  }

  function askAboutSimilarPlaces(error: unknown): null {
    const places = getSimilarPlaces(error);
    if (!places) throw error;
    setSimilarPlaces(places);
    return null;
  }

  const save = useWrite(async (values: ReviewValues) => {
    const updatedReview = await sendChanges(values).catch(askAboutSimilarPlaces);
    if (!updatedReview) return;
    void queryClient.invalidateQueries();
    setEndpointData(queryClient, endpoints.getReview, { params }, updatedReview);
    showToast({ message: t('common.saved') });
    setIsSaved(true);
  });

  function saveAtPlace(place: DraftPlace) {
    setSimilarPlaces(null);
    changeValues({ place });
    save.run({ ...formValues, place });
  }

  return (
    <>
      <ReviewForm
        header={<PageHeader title={t('review.edit')} />}
        values={formValues}
        publishedPhoto={review}
        submitLabel={t('common.saveChanges')}
        isSubmitting={save.isPending}
        onChange={changeValues}
        onSubmit={save.run}
      />
      {similarPlaces && formValues.place && (
        <SimilarPlaceSheet
          place={formValues.place}
          similarPlaces={similarPlaces}
          onAnswer={saveAtPlace}
          onClose={() => setSimilarPlaces(null)}
        />
      )}
    </>
  );
}
