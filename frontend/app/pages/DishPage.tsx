import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../src/components/Button';
import { Page } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage } from '../../src/components/QueryState';
import { colors } from '../../src/components/tokens';
import { useDish } from '../../src/data/queries/entities';
import { DishDetails } from '../../src/features/dishes/DishDetails';
import { CatalogMenu } from '../../src/features/moderation/CatalogMenu';
import { ShareButton } from '../../src/features/sharing/ShareButton';
import { useShare } from '../../src/features/sharing/useShare';
import { useMemberAction } from '../../src/features/sign-in/useMemberAction';
import type { PageProps } from '../../src/navigation/routes';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function DishPage({ route }: PageProps<'Dish'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAsMember = useMemberAction();
  const insets = useSafeAreaInsets();
  const { shareDish } = useShare();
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
      <View style={styles.header}>
        <LinearGradient colors={[colors.scrim, colors.clear]} style={{ height: insets.top }} />
        <PageHeader>
          <ShareButton onPress={() => shareDish(dish)} />
          <CatalogMenu entry={{ type: 'dish', ...dish }} place={dish.place} />
        </PageHeader>
      </View>
      <DishDetails dish={dish} onRefresh={query.refetch} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
});
