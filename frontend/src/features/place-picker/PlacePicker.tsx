import { computeDistanceKm, endpoints, foldText, type Place, type Position } from '@platazo/contract';
import { keepPreviousData } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { useDisclosure } from '../../components/useDisclosure';
import { listCachedEntities } from '../../data/queries/cache';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useServices } from '../../data/services';
import { useAppSelector } from '../../data/store';
import type { DraftPlace } from '../../data/store/drafts';
import { useDebouncedText } from '../../data/useDebouncedText';
import { useIsOnline } from '../../data/useIsOnline';
import { locateDevice } from '../area/locate';
import { useAreaPosition } from '../area/useArea';
import { PlaceRow } from '../dish-cards/PlaceRow';
import { NewPlaceForm } from './NewPlaceForm';

const SHOWN_RECENT_COUNT = 3;
const SHOWN_CACHED_COUNT = 20;
const NEARBY_RADIUS_KM = 25;

interface PlacePickerProps {
  onSelect: (place: DraftPlace) => void;
  onClose: () => void;
}

/** Recent places and search results. When the server cannot answer, the results are places seen in any saved reply. */
function usePlaceChoices(q: string, position: Position | null) {
  const { queryClient } = useServices();
  const isOnline = useIsOnline();
  const history = useAppSelector((state) => state.history.recentPlaces);
  const [cachedPlaces] = useState(() =>
    uniqBy(
      listCachedEntities<Place>(queryClient, (candidate) => 'dishCount' in candidate),
      'id',
    ),
  );
  const query = useApiQuery(
    endpoints.searchPlaces,
    { query: { q, ...position } },
    { placeholderData: keepPreviousData },
  );

  const matchesText = (place: Place) => foldText(place.name).includes(foldText(q));
  const recentPlaces = history.filter(matchesText).slice(0, SHOWN_RECENT_COUNT);
  const isUnreachable = !isOnline || query.error !== null;
  const foundPlaces = isUnreachable
    ? sortBy(
        cachedPlaces.filter(matchesText),
        (place) => position && computeDistanceKm(position, place),
      ).slice(0, SHOWN_CACHED_COUNT)
    : query.data?.items;
  const isInRange = (place: Place) =>
    q !== '' || !position || computeDistanceKm(position, place) <= NEARBY_RADIUS_KM;
  return {
    recentPlaces,
    isUnreachable,
    otherPlaces: foundPlaces?.filter(
      (place) => isInRange(place) && !recentPlaces.some((recent) => recent.id === place.id),
    ),
  };
}

export function PlacePicker({ onSelect, onClose }: PlacePickerProps) {
  const { t } = useTranslation();
  const services = useServices();
  const areaPosition = useAreaPosition();
  // People post where they are, whatever town they were last browsing.
  const position = useAppSelector((state) => state.preferences.lastPosition) ?? areaPosition;
  const [text, setText] = useState('');
  const { recentPlaces, otherPlaces, isUnreachable } = usePlaceChoices(useDebouncedText(text), position);
  const newPlaceForm = useDisclosure();

  useEffect(() => {
    void locateDevice(services, { canPrompt: false });
  }, [services]);

  const renderGroup = (title: string, places: DraftPlace[]) =>
    places.length > 0 && (
      <Column>
        <SectionHeading title={title} />
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} origin={position} onPress={() => onSelect(place)} />
        ))}
      </Column>
    );

  const addButton = (
    <Button variant="secondary" icon="add" label={t('placePicker.add')} onPress={newPlaceForm.open} />
  );
  return (
    <>
      <Sheet isTall title={t('placePicker.title')} footer={addButton} onClose={onClose}>
        <SearchField
          label={t('placePicker.search')}
          value={text}
          onChangeText={setText}
          autoCapitalize="words"
        />
        {isUnreachable && <Notice icon="cloud-offline-outline" message={t('placePicker.offline')} />}
        {renderGroup(t('search.recent'), recentPlaces)}
        {otherPlaces ? (
          renderGroup(text === '' ? t('placePicker.nearby') : t('searchScope.places'), otherPlaces)
        ) : (
          <Skeleton shape="lines" />
        )}
        {otherPlaces?.length === 0 && recentPlaces.length === 0 && !isUnreachable && (
          <Notice icon="location-outline" message={t('placePicker.empty')} />
        )}
      </Sheet>
      {newPlaceForm.isOpen && (
        <NewPlaceForm initialName={text.trim()} onSelect={onSelect} onClose={newPlaceForm.close} />
      )}
    </>
  );
}
