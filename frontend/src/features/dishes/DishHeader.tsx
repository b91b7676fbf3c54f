import type { Dish } from '@platazo/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageHeader } from '../../components/PageHeader';
import { Text } from '../../components/Text';
import { colors } from '../../components/tokens';
import { CatalogMenu } from '../moderation/CatalogMenu';
import { ShareButton } from '../sharing/ShareButton';
import { useShare } from '../sharing/useShare';

/** Floats over the photo, and becomes a solid bar with the dish's name once the photo has scrolled away. */
export function DishHeader({ dish, isSolid }: { dish: Dish; isSolid: boolean }) {
  const insets = useSafeAreaInsets();
  const { shareDish } = useShare();
  return (
    <View style={[styles.header, isSolid ? styles.solid : styles.floating]}>
      <LinearGradient colors={[colors.scrim, colors.clear]} style={{ height: insets.top }} />
      <PageHeader
        title={
          isSolid && (
            <Text variant="button" numberOfLines={1}>
              {dish.name}
            </Text>
          )
        }
      >
        <ShareButton onPress={() => shareDish(dish)} />
        <CatalogMenu entry={{ type: 'dish', ...dish }} place={dish.place} />
      </PageHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  floating: { pointerEvents: 'box-none' },
  solid: { borderBottomWidth: 1, borderColor: colors.edge, backgroundColor: colors.page },
});
