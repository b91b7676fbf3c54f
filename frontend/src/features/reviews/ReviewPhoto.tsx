import type { Review } from '@platazo/contract';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Entrance } from '../../components/Entrance';
import { useHaptics } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { Column, Row, useContentWidth } from '../../components/Layout';
import { Photo, PhotoScrim } from '../../components/Photo';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { VerdictBadge } from '../../components/Verdict';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlaceLine, Price } from '../dish-cards/parts';
import { useSetLiked } from './useSetLiked';

const DOUBLE_TAP_DELAY_MS = 260;
const HEART_DURATION_MS = 700;

interface ReviewPhotoProps {
  review: Review;
  label: string;
  onPress: () => void;
}

/** The photo of a review card with its verdict, dish, place and price. A double tap likes the review. */
export function ReviewPhoto({ review, label, onPress }: ReviewPhotoProps) {
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const setLiked = useSetLiked(review.id);
  const width = useContentWidth() - 2 * space.gutter - 2;
  const singleTapTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isHeartShown, setIsHeartShown] = useState(false);
  useEffect(() => () => clearTimeout(singleTapTimer.current), []);

  function handleTap() {
    if (singleTapTimer.current === undefined) {
      singleTapTimer.current = setTimeout(() => {
        singleTapTimer.current = undefined;
        onPress();
      }, DOUBLE_TAP_DELAY_MS);
      return;
    }
    clearTimeout(singleTapTimer.current);
    singleTapTimer.current = undefined;
    playHaptic('tap');
    setIsHeartShown(true);
    setTimeout(() => setIsHeartShown(false), HEART_DURATION_MS);
    if (!review.isLiked) setLiked(true);
  }

  return (
    <View>
      <Touchable aria-label={label} onPress={handleTap}>
        <Photo source={review} width={width} borderRadius={0} />
      </Touchable>
      {isHeartShown && (
        <Entrance style={styles.heart}>
          <Icon name="heart" size={112} color="title" />
        </Entrance>
      )}
      <View style={styles.verdict}>
        <VerdictBadge verdict={review.verdict} />
      </View>
      <PhotoScrim>
        <Row style={styles.caption}>
          <Column fill>
            <Touchable
              onPress={() => navigation.openPage('Dish', { id: review.dishId })}
              style={styles.dishLink}
            >
              <Text variant="heading" numberOfLines={3}>
                {review.dish.name}
              </Text>
            </Touchable>
            <Touchable
              onPress={() => navigation.openPage('Place', { id: review.place.id })}
              style={styles.placeLink}
            >
              <Row gap="xs">
                <Icon name="location" size={14} />
                <PlaceLine place={review.place} color="title" />
              </Row>
            </Touchable>
          </Column>
          <View style={styles.price}>
            <Price {...review} variant="title" layout="end" />
          </View>
        </Row>
      </PhotoScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { position: 'absolute', top: space.md, left: space.md, pointerEvents: 'none' },
  heart: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The place link's touch target extends below the photo.
  caption: { alignItems: 'flex-end', marginBottom: -space.md },
  dishLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  placeLink: { minHeight: MIN_TOUCH_SIZE },
  price: { marginBottom: 20 },
});
