import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Page } from '../../src/components/Page';
import { QueryFallbackPage } from '../../src/components/QueryState';
import { useDish } from '../../src/data/queries/entities';
import { DishDetails } from '../../src/features/dishes/DishDetails';
import { useMemberAction } from '../../src/features/sign-in/useMemberAction';
import type { PageProps } from '../../src/navigation/routes';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function DishPage({ route }: PageProps<'Dish'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAsMember = useMemberAction();
  const query = useDish(route.params.id);
  const dish = query.data;
  if (!dish) return <QueryFallbackPage query={query} skeleton="card" />;

  const reviewLabel = dish.ownReviewId ? t('dish.reviewAgain') : t('dish.review');
  return (
    <Page
      isFullBleed
      footer={
        <Button
          icon="camera"
          label={reviewLabel}
          onPress={() => runAsMember(() => navigation.openPage('ReviewDish', { id: dish.id }))}
        />
      }
    >
      <DishDetails dish={dish} onRefresh={query.refetch} />
    </Page>
  );
}
