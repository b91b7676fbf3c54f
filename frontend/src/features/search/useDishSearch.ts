import { endpoints, type Position } from '@platazo/contract';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { useFilters } from '../filters/useFilters';

export function useDishSearch(text: string, position: Position) {
  const { dishFilters, radius, sort } = useFilters();
  return usePagedQuery(
    endpoints.searchDishes,
    { query: { q: text, ...position, ...dishFilters, radius, sort } },
    { keepsPreviousResults: true },
  );
}
