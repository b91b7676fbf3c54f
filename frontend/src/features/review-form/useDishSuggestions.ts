import { endpoints, LIMITS, normalizeDishName } from '@platazo/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from '../../data/queries/useApiQuery';
import type { ReviewValues } from '../../data/store/drafts';
import { useDebouncedText } from '../../data/useDebouncedText';

/** What the server knows about the name being typed: the place's dishes that match it, and a likely cuisine. */
export function useDishSuggestions({ place, dishName }: ReviewValues) {
  const q = useDebouncedText(dishName.slice(0, LIMITS.searchTextLength.max));
  const options = { placeholderData: keepPreviousData };
  const placeDishes = useApiQuery(
    endpoints.listPlaceDishes,
    place && !place.isNew ? { params: { id: place.id }, query: { q } } : null,
    options,
  );
  const cuisineGuess = useApiQuery(endpoints.suggestCuisine, q ? { query: { q } } : null, options);

  // Placeholder data can belong to the place that was chosen before.
  const dishes = placeDishes.data?.items.filter((dish) => dish.placeId === place?.id) ?? [];
  const existingDish = dishes.find((dish) => dish.nameNorm === normalizeDishName(dishName));
  const knownCuisine = existingDish?.cuisine === 'other' ? undefined : existingDish?.cuisine;
  return {
    dishes,
    existingDish,
    suggestedCuisine: q ? (knownCuisine ?? cuisineGuess.data?.cuisine ?? null) : null,
  };
}
