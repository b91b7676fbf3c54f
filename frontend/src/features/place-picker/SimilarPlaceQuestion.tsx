import type { Place, Position } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PlaceRow } from '../dish-cards/PlaceRow';

interface SimilarPlaceQuestionProps {
  position: Position;
  similarPlaces: Place[];
  onSelect: (place: Place) => void;
  onReject: () => void;
}

export function SimilarPlaceQuestion({
  position,
  similarPlaces,
  onSelect,
  onReject,
}: SimilarPlaceQuestionProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Notice icon="help-circle-outline" message={t('newPlace.similar')} />
      {similarPlaces.map((place) => (
        <PlaceRow key={place.id} place={place} origin={position} onPress={() => onSelect(place)} />
      ))}
      <Button variant="secondary" label={t('newPlace.different')} onPress={onReject} />
    </Column>
  );
}
