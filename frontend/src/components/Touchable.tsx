import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useHaptics } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  hasHaptic?: boolean;
}

/** The base of every control: a button role and visible press feedback. */
export function Touchable({ onPress, hasHaptic, style, disabled, ...props }: TouchableProps) {
  const playHaptic = useHaptics();

  function handlePress() {
    if (hasHaptic) playHaptic('tap');
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
