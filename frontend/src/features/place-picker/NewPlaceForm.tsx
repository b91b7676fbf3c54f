import { getQueryPosition, newPlaceSchema, type Place } from '@platazo/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FullScreenOverlay } from '../../components/FullScreenOverlay';
import { PageScroll } from '../../components/Page';
import { FieldError, TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardGuard';
import { useWrite } from '../../components/useWrite';
import { useSchemaForm } from '../../data/forms';
import { isTransientError } from '../../data/request-error';
import { useServices } from '../../data/services';
import { useAppSelector } from '../../data/store';
import type { DraftPlace } from '../../data/store/drafts';
import { createDraftPlace, getSimilarPlaces } from './create-place';
import { findNearbyCountry } from './nearby-country';
import { PinPicker, selectPrecisePosition } from './PinPicker';
import { SimilarPlaceSheet } from './SimilarPlaceQuestion';

interface NewPlaceFormProps {
  initialName: string;
  onSelect: (place: DraftPlace) => void;
  onClose: () => void;
}

export function NewPlaceForm({ initialName, onSelect, onClose }: NewPlaceFormProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const [placeId] = useState(randomUUID);
  const [question, setQuestion] = useState<{ place: DraftPlace; similarPlaces: Place[] } | null>(null);
  // With another town chosen, the user is probably not at the place.
  const devicePosition = useAppSelector((state) =>
    state.preferences.chosenArea ? null : selectPrecisePosition(state),
  );

  async function submitPlace(place: DraftPlace): Promise<void> {
    await createDraftPlace(api, place).then(onSelect, (error: unknown) => {
      const similarPlaces = getSimilarPlaces(error);
      if (similarPlaces) return setQuestion({ place, similarPlaces });
      // Without a connection the place stays in the draft, and the outbox creates it.
      if (isTransientError(error)) return onSelect(place);
      throw error;
    });
  }

  const confirmNewPlace = useWrite(submitPlace);
  const form = useSchemaForm({
    schema: newPlaceSchema,
    initialValues: {
      name: initialName,
      address: '',
      postalCode: '',
      lat: devicePosition?.lat,
      lng: devicePosition?.lng,
    },
    onSubmit: ({ name, lat, lng, address, postalCode }) =>
      submitPlace({
        id: placeId,
        name,
        lat,
        lng,
        address: address ?? '',
        postalCode: postalCode ?? '',
        city: '',
        country: findNearbyCountry(queryClient, { lat, lng }),
        dishCount: 0,
        isNew: true,
      }),
  });
  const confirmDiscard = useDiscardConfirmation(
    form.values.name !== initialName || form.values.address !== '',
  );
  const positionError = form.getError('lat') && t('newPlace.positionRequired');

  const footer = (
    <>
      <FieldError message={form.submitError} />
      <Button label={t('newPlace.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <>
      <FullScreenOverlay title={t('newPlace.title')} footer={footer} onClose={() => confirmDiscard(onClose)}>
        <PageScroll>
          <TextField
            {...form.getTextProps('name')}
            label={t('common.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <PinPicker
            position={getQueryPosition(form.values)}
            error={positionError}
            onChange={(position) => form.setValues({ lat: position?.lat, lng: position?.lng })}
          />
          <TextField {...form.getTextProps('address')} label={t('newPlace.address')} autoCapitalize="words" />
          <TextField
            {...form.getTextProps('postalCode')}
            label={t('newPlace.postalCode')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </PageScroll>
      </FullScreenOverlay>
      {question && (
        <SimilarPlaceSheet
          {...question}
          onAnswer={(place) => (place.isNew ? confirmNewPlace.run(place) : onSelect(place))}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
