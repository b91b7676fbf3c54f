import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './tokens';
import { Touchable } from './Touchable';

const PRESSED_SCALE = 0.97;

const APPEARANCES = {
  primary: { fill: [colors.primary, colors.primaryShade], edge: colors.primaryEdge },
  secondary: { fill: [colors.secondaryFill, colors.secondaryFill], edge: colors.edgeFocused },
  danger: { fill: [colors.dangerFill, colors.dangerFill], edge: colors.dangerEdge },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy, style }: ButtonProps) {
  const { fill, edge } = APPEARANCES[variant];
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Touchable
      hasHaptic
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={style}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
    >
      <Animated.View style={pressStyle}>
        <LinearGradient colors={fill} style={[styles.face, { borderColor: edge }]}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.title} />
          ) : (
            icon && <Icon name={icon} color="title" />
          )}
          <Text variant="button" isCentered>
            {label}
          </Text>
        </LinearGradient>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
