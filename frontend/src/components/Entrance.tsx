import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ENTRANCE_DURATION_MS, space } from './tokens';

/** Fades and rises into position on mount. Reanimated skips the animation under reduced motion. */
export function Entrance({ style, ...props }: ViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * space.md }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
