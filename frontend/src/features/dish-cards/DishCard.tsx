import type { Dish } from '@platazo/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VerdictCounts } from '../../components/Verdict';
import { DietBadges, FollowedVerdict, MedianPrice, PlaceLine } from './parts';
import { useOpenDish } from './useOpenDish';

interface DishCardProps {
  dish: Dish;
  isFeatured?: boolean;
  onOpen?: () => void;
}

/** A search result. */
export const DishCard = memo(function DishCard({ dish, isFeatured, onOpen }: DishCardProps) {
  const openDish = useOpenDish(dish.id, onOpen);
  return (
    <Touchable testID="dish-card" onPress={openDish}>
      <Panel layout="row" isFeatured={isFeatured}>
        <Photo source={dish} width={88} />
        <Column fill gap="xs" style={styles.details}>
          <Column>
            <Text variant="strong" numberOfLines={2}>
              {dish.name}
            </Text>
            <PlaceLine place={dish.place} />
          </Column>
          <FollowedVerdict dish={dish} />
          <DietBadges tags={dish.dietTags} />
          <Row wrap style={styles.figures}>
            <VerdictCounts counts={dish.verdictCounts} />
            <MedianPrice dish={dish} />
          </Row>
        </Column>
      </Panel>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', paddingTop: 2 },
  figures: { marginTop: 'auto', rowGap: 0 },
});
