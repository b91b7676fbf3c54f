import { computeDistanceKm, joinDetails, type Place, type Position } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { formatDistance } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';

export function usePlaceSummary(place: Place | undefined, origin: Position | null): string {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!place) return '';
  return joinDetails(
    place.address || place.city,
    origin && formatDistance(computeDistanceKm(origin, place), language),
    place.dishCount > 0 && t('common.dishCount', { count: place.dishCount }),
  );
}

export function PlaceRow({
  place,
  origin,
  onPress,
}: {
  place: Place;
  origin: Position | null;
  onPress: () => void;
}) {
  return (
    <MenuRow
      icon="location"
      label={place.name}
      description={usePlaceSummary(place, origin)}
      onPress={onPress}
    />
  );
}
