import { endpoints, type Place } from '@platazo/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryState';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useWrite } from '../../components/useWrite';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useServices } from '../../data/services';
import { useDebouncedText } from '../../data/useDebouncedText';
import { DishRow } from '../dish-cards/DishRow';
import { PlaceRow } from '../dish-cards/PlaceRow';
import type { CatalogEntry } from './RenameSheet';

interface MergeSheetProps {
  entry: CatalogEntry;
  /** The place itself, or the place of the dish. */
  place: Place;
  onClose: () => void;
}

export function MergeSheet({ entry, place, onClose }: MergeSheetProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const [text, setText] = useState('');
  const q = useDebouncedText(text);
  const isDish = entry.type === 'dish';
  const options = { placeholderData: keepPreviousData };
  const dishes = useApiQuery(
    endpoints.listPlaceDishes,
    isDish ? { params: { id: place.id }, query: { q } } : null,
    options,
  );
  const places = useApiQuery(
    endpoints.searchPlaces,
    isDish ? null : { query: { q, lat: place.lat, lng: place.lng } },
    options,
  );
  const query = isDish ? dishes : places;
  const isOtherEntry = (candidate: { id: string }) => candidate.id !== entry.id;

  const merge = useWrite(async (survivor: { id: string; name: string }) => {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.mergeTitle'),
      message: t('moderation.mergeMessage', { duplicate: entry.name, survivor: survivor.name }),
      confirmLabel: t('moderation.mergeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.call(isDish ? endpoints.mergeDish : endpoints.mergePlace, {
      params: { id: entry.id },
      body: { intoId: survivor.id },
    });
    showToast({ message: t('moderation.merged', { name: survivor.name }) });
    void queryClient.invalidateQueries();
    onClose();
  });

  return (
    <Sheet
      isTall
      title={t('moderation.merge')}
      subtitle={t('moderation.mergeHint', { name: entry.name })}
      onClose={onClose}
    >
      <SearchField label={t('moderation.searchByName')} value={text} onChangeText={setText} />
      {!query.data && <QueryFallback query={query} skeleton="lines" />}
      {query.data?.items.some(isOtherEntry) === false && (
        <Notice icon="search" message={t('moderation.noCandidates')} />
      )}
      {dishes.data?.items.filter(isOtherEntry).map((dish) => (
        <DishRow key={dish.id} dish={dish} detail="verdicts" onPress={() => merge.run(dish)} />
      ))}
      {places.data?.items.filter(isOtherEntry).map((candidate) => (
        <PlaceRow key={candidate.id} place={candidate} origin={place} onPress={() => merge.run(candidate)} />
      ))}
    </Sheet>
  );
}
