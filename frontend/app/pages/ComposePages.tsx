import { normalizeDishName } from '@platazo/contract';
import findLast from 'lodash/findLast';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage } from '../../src/components/QueryState';
import { useDish, usePlace, useReview } from '../../src/data/queries/entities';
import { selectOwnDrafts, useAppSelector } from '../../src/data/store';
import type { Draft } from '../../src/data/store/drafts';
import { Composer } from '../../src/features/posting/Composer';
import { ReviewEditor } from '../../src/features/posting/ReviewEditor';
import { createReviewValues, getDishValues } from '../../src/features/review-form/review-values';
import type { PageProps } from '../../src/navigation/routes';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

function StackedComposer(props: Pick<ComponentProps<typeof Composer>, 'initialDraftId' | 'initialValues'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Composer header={<PageHeader title={t('post.title')} />} onDone={navigation.goBack} {...props} />;
}

/** The newest matching draft, which a page continues instead of starting a second one. */
function useMatchingDraftId(isMatch: (draft: Draft) => boolean): string | undefined {
  return useAppSelector((state) => findLast(selectOwnDrafts(state), isMatch)?.id);
}

export function ReviewDishPage({ route }: PageProps<'ReviewDish'>) {
  const query = useDish(route.params.id);
  const dish = query.data;
  const draftId = useMatchingDraftId(
    ({ values }) =>
      values.place?.id === dish?.placeId && normalizeDishName(values.dishName) === dish?.nameNorm,
  );
  if (!dish) return <QueryFallbackPage query={query} skeleton="rows" />;
  return (
    <StackedComposer
      initialDraftId={draftId}
      initialValues={{ ...createReviewValues(dish.place), ...getDishValues(dish) }}
    />
  );
}

export function PostAtPlacePage({ route }: PageProps<'PostAtPlace'>) {
  const query = usePlace(route.params.id);
  const place = query.data;
  const draftId = useMatchingDraftId(({ isOpen, values }) => isOpen && values.place?.id === place?.id);
  if (!place) return <QueryFallbackPage query={query} skeleton="rows" />;
  return <StackedComposer initialDraftId={draftId} initialValues={createReviewValues(place)} />;
}

export function EditDraftPage({ route }: PageProps<'EditDraft'>) {
  return <StackedComposer initialDraftId={route.params.id} />;
}

export function EditReviewPage({ route }: PageProps<'EditReview'>) {
  const query = useReview(route.params.id);
  return query.data ? (
    <ReviewEditor review={query.data} />
  ) : (
    <QueryFallbackPage query={query} skeleton="rows" />
  );
}
