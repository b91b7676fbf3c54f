import { endpoints, type Language, type Review } from '@platazo/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services';
import { buildQueryKey } from './cache';

/** A translation that is requested on demand and then kept on the device. */
export function useNoteTranslation(review: Review, targetLang: Language) {
  const { api } = useServices();
  const input = { params: { id: review.id }, body: { targetLang } };
  const { data, isFetching, isError, refetch } = useQuery({
    // An edit changes the key, so the translation of an older note is never shown.
    queryKey: [...buildQueryKey(endpoints.translateReview, input), review.editedAt],
    queryFn: () => api.call(endpoints.translateReview, input),
    enabled: false,
    networkMode: 'always',
    retry: false,
  });
  return {
    text: data?.text,
    isLoading: isFetching,
    hasFailed: isError && !isFetching,
    load() {
      if (!data) void refetch();
    },
  };
}
