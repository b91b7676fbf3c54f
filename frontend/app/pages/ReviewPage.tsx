import { useTranslation } from 'react-i18next';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage, StaleDataNotice } from '../../src/components/QueryState';
import { Section } from '../../src/components/SectionHeading';
import { useDish, useReview } from '../../src/data/queries/entities';
import { DishCard } from '../../src/features/dish-cards/DishCard';
import { ReviewCard } from '../../src/features/reviews/ReviewCard';
import { ReviewFacts } from '../../src/features/reviews/ReviewFacts';
import type { PageProps } from '../../src/navigation/routes';

function ReviewedDish({ dishId }: { dishId: string }) {
  const { t } = useTranslation();
  const dish = useDish(dishId).data;
  if (!dish) return null;
  return (
    <Section title={t('review.everyone')}>
      <DishCard dish={dish} />
    </Section>
  );
}

export function ReviewPage({ route }: PageProps<'Review'>) {
  const { t } = useTranslation();
  const query = useReview(route.params.id);
  const review = query.data;
  if (!review) return <QueryFallbackPage query={query} skeleton="card" />;
  return (
    <Page>
      <PageHeader title={t('review.title')} />
      <PageScroll>
        <StaleDataNotice query={query} />
        <ReviewCard review={review} isDetail />
        <ReviewFacts review={review} />
        <ReviewedDish key={review.dishId} dishId={review.dishId} />
      </PageScroll>
    </Page>
  );
}
