import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label' | 'style'> {
  label?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** `toggle` is a checkbox; `menu` opens a sheet of options. */
  kind?: 'action' | 'toggle' | 'menu';
}

export function Chip({ label, icon, isSelected = false, kind = 'action', style, ...props }: ChipProps) {
  const isToggle = kind === 'toggle';
  const leadingIcon = isToggle && isSelected ? 'checkmark' : icon;
  const contentColor = isSelected ? 'title' : 'secondary';
  return (
    <Touchable
      hasHaptic={isToggle}
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, selectableStyles.idle, isSelected && selectableStyles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={isSelected ? 'title' : 'gold'} />}
        {label !== undefined && (
          <Text variant="label" color={contentColor} numberOfLines={1}>
            {label}
          </Text>
        )}
        {kind === 'menu' && <Icon name="chevron-down" size={14} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** Wrapping chips. Their touch targets already space the rows. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

export const selectableStyles = StyleSheet.create({
  idle: {
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.edgeFeatured, backgroundColor: colors.selected },
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
  },
});
