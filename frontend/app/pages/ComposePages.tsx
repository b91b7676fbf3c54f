import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage } from '../../src/components/QueryState';
import { useDish, usePlace, useReview } from '../../src/data/queries/entities';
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

export function ReviewDishPage({ route }: PageProps<'ReviewDish'>) {
  const query = useDish(route.params.id);
  if (!query.data) return <QueryFallbackPage query={query} skeleton="rows" />;
  return (
    <StackedComposer
      initialValues={{ ...createReviewValues(query.data.place), ...getDishValues(query.data) }}
    />
  );
}

export function PostAtPlacePage({ route }: PageProps<'PostAtPlace'>) {
  const query = usePlace(route.params.id);
  if (!query.data) return <QueryFallbackPage query={query} skeleton="rows" />;
  return <StackedComposer initialValues={createReviewValues(query.data)} />;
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
