import { PHOTO_ASPECT_RATIO } from '@platazo/contract';
import range from 'lodash/range';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Column, Row } from './Layout';
import { Panel } from './Panel';
import { colors, radius, space } from './tokens';

const PULSE_DURATION_MS = 800;

function Block(dimensions: ViewStyle) {
  return <View style={[styles.block, dimensions]} />;
}

function TextLines() {
  return (
    <Column fill gap="sm">
      <Block width="70%" height={16} />
      <Block width="45%" height={12} />
    </Column>
  );
}

function PersonLine({ avatarSize = 40 }: { avatarSize?: number }) {
  return (
    <Row gap="md">
      <Block width={avatarSize} height={avatarSize} borderRadius={radius.round} />
      <TextLines />
    </Row>
  );
}

function TileRow({ count, aspectRatio }: { count: number; aspectRatio: number }) {
  return (
    <Row>
      {range(count).map((index) => (
        <Block key={index} flex={1} aspectRatio={aspectRatio} />
      ))}
    </Row>
  );
}

const SHAPES = {
  rows: range(4).map((index) => (
    <Panel key={index} layout="row">
      <Block width={80} aspectRatio={PHOTO_ASPECT_RATIO} />
      <TextLines />
    </Panel>
  )),
  lines: range(5).map((index) => <PersonLine key={index} />),
  tiles: <TileRow count={2} aspectRatio={0.6} />,
  card: (
    <Panel>
      <PersonLine />
      <Block aspectRatio={PHOTO_ASPECT_RATIO} />
      <Block width="80%" height={14} />
    </Panel>
  ),
  profile: (
    <>
      <Panel>
        <PersonLine avatarSize={72} />
        <TileRow count={3} aspectRatio={1.8} />
      </Panel>
      <TileRow count={3} aspectRatio={0.55} />
      <TileRow count={3} aspectRatio={PHOTO_ASPECT_RATIO} />
    </>
  ),
};
export type SkeletonShape = keyof typeof SHAPES;

export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {SHAPES[shape]}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
  block: { borderRadius: radius.photo, backgroundColor: colors.tile },
});
