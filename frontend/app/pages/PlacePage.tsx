import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { Page } from '../../src/components/Page';
import { PagedList } from '../../src/components/PagedList';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage } from '../../src/components/QueryState';
import { usePlace } from '../../src/data/queries/entities';
import { usePagedQuery } from '../../src/data/queries/usePagedQuery';
import { DishRow } from '../../src/features/dish-cards/DishRow';
import { CatalogMenu } from '../../src/features/moderation/CatalogMenu';
import { PlaceSummary } from '../../src/features/places/PlaceSummary';
import { useMemberAction } from '../../src/features/sign-in/useMemberAction';
import type { PageProps } from '../../src/navigation/routes';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function PlacePage({ route }: PageProps<'Place'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAsMember = useMemberAction();
  const query = usePlace(id);
  const dishes = usePagedQuery(endpoints.listPlaceDishes, { params: { id }, query: {} });
  const place = query.data;
  if (!place) return <QueryFallbackPage query={query} skeleton="rows" />;
  return (
    <Page
      footer={
        <Button
          icon="camera"
          label={t('place.postHere')}
          onPress={() => runAsMember(() => navigation.openPage('PostAtPlace', { id }))}
        />
      }
    >
      <PageHeader>
        <CatalogMenu entry={{ type: 'place', ...place }} place={place} />
      </PageHeader>
      <PagedList
        query={dishes}
        skeleton="rows"
        onRefresh={query.refetch}
        header={<PlaceSummary place={place} />}
        renderItem={({ item, index }) => <DishRow dish={item} rank={index + 1} detail="verdicts" />}
        empty={
          <EmptyState
            icon="restaurant-outline"
            title={t('dish.noReviews')}
            message={t('place.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
