import { joinDetails, VERDICT_POINTS } from '@platazo/contract';
import range from 'lodash/range';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { FigureTile } from '../../components/FigureTile';
import { useHaptics } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { colors, radius, space } from '../../components/tokens';
import { VerdictBadge } from '../../components/Verdict';
import type { PublishResult } from '../../data/store/drafts';
import { formatDecimal } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenDish } from '../dish-cards/useOpenDish';

const PHOTO_WIDTH = 150;
const SHORT_SCREEN_HEIGHT = 720;
const SPARK_COUNT = 14;
const SPARK_RADIUS = { x: 132, y: 116 };

function Sparks() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, { dampingRatio: 0.5 })), [progress]);
  const burstStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  return (
    <Animated.View style={[styles.sparks, burstStyle]}>
      {range(SPARK_COUNT).map((index) => {
        const angle = (index / SPARK_COUNT) * 2 * Math.PI;
        const transform = [
          { translateX: Math.cos(angle) * SPARK_RADIUS.x },
          { translateY: Math.sin(angle) * SPARK_RADIUS.y },
        ];
        return (
          <View key={index} style={[styles.spark, { transform }]}>
            {index % 2 === 0 ? (
              <Icon name="sparkles" color="figure" />
            ) : (
              <Icon name="star" size={12} color="flame" />
            )}
          </View>
        );
      })}
    </Animated.View>
  );
}

/** The published dish with its new standing. */
export function Celebration({ result: { review, dish, rankAtPlace } }: { result: PublishResult }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const openDish = useOpenDish(dish.id);
  const playHaptic = useEffectEvent(useHaptics());
  useEffect(() => playHaptic('success'), []);
  return (
    <Column gap="xs">
      <View style={[styles.stage, isShortScreen && styles.smallStage]}>
        <Sparks />
        <Photo source={review} width={PHOTO_WIDTH} borderRadius={radius.panel} style={styles.photo} />
        <View style={styles.verdict}>
          <VerdictBadge verdict={review.verdict} />
        </View>
      </View>
      <Text role="heading" variant="title" color="figure" isCentered>
        {t('post.published')}
      </Text>
      <TextButton color="title" label={joinDetails(dish.name, dish.place.name)} onPress={openDish} />
      {dish.reviewCount === 1 && (
        <Text color="secondary" isCentered>
          {t('post.firstReview')}
        </Text>
      )}
      <Row style={styles.figures}>
        <FigureTile
          figure={formatDecimal(dish.score, 2, language)}
          label={t('post.score', { max: VERDICT_POINTS.perfect })}
        />
        <FigureTile figure={dish.reviewCount} label={t('profile.reviews', { count: dish.reviewCount })} />
        <FigureTile figure={t('post.rank', { rank: rankAtPlace })} label={t('post.rankAtPlace')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { height: 2 * SPARK_RADIUS.y + space.xl, alignItems: 'center', justifyContent: 'center' },
  smallStage: { marginVertical: -space.xxl, transform: [{ scale: 0.75 }] },
  sparks: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  spark: { position: 'absolute' },
  photo: { borderWidth: 2, borderColor: colors.figure },
  verdict: { marginTop: -space.md },
  figures: { marginTop: space.xs, alignItems: 'stretch' },
});
