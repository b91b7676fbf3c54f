import { endpoints, type DishFilters, type Viewport } from '@platazo/contract';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Section } from '../../components/SectionHeading';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DishCard } from '../dish-cards/DishCard';

interface MapDishListProps {
  viewport: Viewport;
  filters: Partial<DishFilters>;
  notice: ReactNode;
}

export function MapDishList({ viewport, filters, notice }: MapDishListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery(
    endpoints.listMapDishes,
    { query: { ...filters, ...viewport } },
    { isEnabled: useIsFocused(), keepsPreviousResults: true },
  );
  return (
    <PagedList
      query={query}
      skeleton="rows"
      header={<Section title={t('map.inThisArea')}>{notice}</Section>}
      renderItem={({ item, index }) => <DishCard dish={item} isFeatured={index === 0} />}
      empty={
        <EmptyState
          icon="restaurant-outline"
          title={t('map.emptyListTitle')}
          message={t('map.emptyListMessage')}
        >
          <Button icon="camera" label={t('search.postFirst')} onPress={() => navigation.openTab('Post')} />
        </EmptyState>
      }
    />
  );
}
