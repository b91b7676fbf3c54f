import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, space, type ColorName, type TextVariant } from './tokens';

const MAX_BADGE_COUNT = 99;

export const BADGE_TONES = {
  neutral: { fill: 'neutralBadge', content: 'title', variant: 'overline' },
  gold: { fill: 'figure', content: 'onGold', variant: 'overline' },
  flame: { fill: 'primary', content: 'title', variant: 'overline' },
  danger: { fill: 'dangerFill', content: 'title', variant: 'overline' },
  diet: { fill: 'dietFill', content: 'diet', variant: 'small' },
} satisfies Record<string, { fill: ColorName; content: ColorName; variant: TextVariant }>;
export type BadgeTone = keyof typeof BADGE_TONES;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}) {
  const { fill, content, variant } = BADGE_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant={variant} color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="small" color="title" isCentered>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: { letterSpacing: 0.3 },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
