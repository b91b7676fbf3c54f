import type { Dish } from '@platazo/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { VerdictCounts } from '../../components/Verdict';
import { MedianPrice, PlaceLine } from './parts';
import { useOpenDish } from './useOpenDish';

interface DishRowProps extends Partial<
  Pick<TouchableProps, 'onPress' | 'accessibilityActions' | 'onAccessibilityAction'>
> {
  dish: Dish;
  rank?: number;
  /** The line under the name. */
  detail?: 'place' | 'verdicts';
  /** Controls at the trailing edge, outside the row's own button. */
  accessory?: ReactNode;
  /** Called before the dish opens. */
  onOpen?: () => void;
}

/** A compact, optionally ranked dish. It opens the dish unless `onPress` is given. */
export function DishRow({
  dish,
  rank,
  detail = 'place',
  accessory,
  onOpen,
  ...touchableProps
}: DishRowProps) {
  const { t } = useTranslation();
  const openDish = useOpenDish(dish.id, onOpen);
  return (
    <Panel testID="dish-row" layout="flush" isFeatured={rank === 1} style={styles.panel}>
      <Touchable
        onPress={openDish}
        style={[styles.button, !accessory && styles.withoutAccessory]}
        {...touchableProps}
      >
        {rank !== undefined && (
          <Text variant="heading" color={rank === 1 ? 'figure' : 'muted'} isCentered style={styles.rank}>
            {rank}
          </Text>
        )}
        <Photo source={dish} width={52} />
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {dish.name}
          </Text>
          <Row wrap style={styles.figures}>
            {detail === 'place' ? (
              <Row style={styles.place}>
                <PlaceLine place={dish.place} />
              </Row>
            ) : (
              <VerdictCounts counts={dish.verdictCounts} />
            )}
            <MedianPrice dish={dish} variant="button" />
          </Row>
          {dish.reviewCount === 0 && <Text variant="caption">{t('dish.noReviews')}</Text>}
        </Column>
      </Touchable>
      {accessory}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.sm,
    paddingRight: 0,
  },
  withoutAccessory: { paddingRight: space.md },
  rank: { minWidth: 20, flexShrink: 0 },
  // A long name is shortened before it pushes the price onto another line.
  place: { flexGrow: 1, flexBasis: 115 },
  figures: { rowGap: 0 },
});
