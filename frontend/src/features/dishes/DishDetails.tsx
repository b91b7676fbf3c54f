import { endpoints, type Dish } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred, useIsPastFirstRender } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { Column, useContentWidth } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { SectionHeading } from '../../components/SectionHeading';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { ReviewRow } from '../reviews/ReviewRow';
import { DishHeader } from './DishHeader';
import { DishHero } from './DishHero';
import { DishSummary } from './DishSummary';
import { SimilarDishes } from './SimilarDishes';

// The shelf sits among the reviews, because the end of an endless list is never reached.
const REVIEWS_BEFORE_SHELF = 4;

export function DishDetails({ dish, onRefresh }: { dish: Dish; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const reviews = usePagedQuery(endpoints.listDishReviews, { params: { id: dish.id }, query: {} });
  const isPastFirstRender = useIsPastFirstRender();
  const photoHeight = useContentWidth();
  const [isPastPhoto, setIsPastPhoto] = useState(false);
  const shelfIndex = Math.min(REVIEWS_BEFORE_SHELF, reviews.items?.length ?? 0) - 1;
  return (
    <>
      <DishHeader dish={dish} isSolid={isPastPhoto} />
      <PagedList
        onScroll={({ nativeEvent }) => setIsPastPhoto(nativeEvent.contentOffset.y > photoHeight / 2)}
        // Cached reviews wait for the deferred part of the header, which would push them down.
        query={isPastFirstRender ? reviews : { ...reviews, items: undefined }}
        skeleton="rows"
        initialNumToRender={2}
        onRefresh={onRefresh}
        noticePosition="below-header"
        header={
          <>
            <DishHero dish={dish} reviews={reviews.items} />
            <DishSummary dish={dish} />
            <Deferred>
              <SectionHeading
                title={t('dish.reviewCount', { count: dish.reviewCount })}
                note={dish.followedVerdictCount > 0 ? t('dish.followedFirst') : undefined}
              />
            </Deferred>
          </>
        }
        empty={
          <EmptyState
            icon="camera-outline"
            title={t('dish.noReviews')}
            message={t('dish.noReviewsMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <Column gap="md">
            <ReviewRow review={item} />
            {index === shelfIndex && <SimilarDishes dishId={dish.id} />}
          </Column>
        )}
      />
    </>
  );
}
