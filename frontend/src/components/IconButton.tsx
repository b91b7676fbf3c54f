import { StyleSheet } from 'react-native';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { colors, MIN_TOUCH_SIZE, radius, space } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws the icon without its frame. */
  isPlain?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({ icon, label, onPress, isPlain, isDisabled, badgeCount = 0 }: IconButtonProps) {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.frame]}
    >
      <Icon name={icon} size={22} color={isPlain ? 'body' : 'gold'} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  frame: {
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
});
