import type { Place } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { DraftPlace } from '../../data/store/drafts';
import { PlaceRow } from '../dish-cards/PlaceRow';

interface SimilarPlaceQuestionProps {
  /** The new place. */
  place: DraftPlace;
  similarPlaces: Place[];
  /** Receives one of `similarPlaces`, or `place` confirmed as a different one. */
  onAnswer: (place: DraftPlace) => void;
}

export function SimilarPlaceQuestion({ place, similarPlaces, onAnswer }: SimilarPlaceQuestionProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Notice icon="help-circle-outline" message={t('newPlace.similar')} />
      {similarPlaces.map((candidate) => (
        <PlaceRow key={candidate.id} place={candidate} origin={place} onPress={() => onAnswer(candidate)} />
      ))}
      <Button
        variant="secondary"
        label={t('newPlace.different')}
        onPress={() => onAnswer({ ...place, isConfirmedNew: true })}
      />
    </Column>
  );
}

export function SimilarPlaceSheet({
  onClose,
  ...questionProps
}: SimilarPlaceQuestionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('newPlace.similarTitle')} onClose={onClose}>
      <SimilarPlaceQuestion {...questionProps} />
    </Sheet>
  );
}
