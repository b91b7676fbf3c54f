import type { Dish } from '@platazo/contract';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Photo, PhotoScrim } from '../../components/Photo';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { VerdictCounts } from '../../components/Verdict';
import { MedianPrice, PlaceLine } from './parts';
import { useOpenDish } from './useOpenDish';

const PHOTO_WIDTH = 152;
const PADDING = 10;

/** A dish in a horizontal shelf. */
export function DishTile({ dish, badge }: { dish: Dish; badge?: string }) {
  const openDish = useOpenDish(dish.id);
  return (
    <Touchable onPress={openDish}>
      <Panel layout="flush" style={styles.tile}>
        <View>
          <Photo source={dish} width={PHOTO_WIDTH} borderRadius={0} />
          <PhotoScrim style={styles.scrim}>
            <MedianPrice dish={dish} layout="start" />
          </PhotoScrim>
          <View style={styles.badge}>
            {badge !== undefined && <Badge tone="flame" icon="trending-up" label={badge} />}
          </View>
        </View>
        <Column gap="xs" style={styles.details}>
          <Text variant="label" color="title" numberOfLines={1}>
            {dish.name}
          </Text>
          <PlaceLine place={dish.place} />
          <VerdictCounts counts={dish.verdictCounts} />
        </Column>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: PHOTO_WIDTH + 2 },
  scrim: { paddingHorizontal: PADDING, paddingBottom: space.xs },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
  details: { padding: PADDING },
});
