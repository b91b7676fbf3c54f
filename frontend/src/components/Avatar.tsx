import type { UserSummary } from '@platazo/contract';
import { StyleSheet, View } from 'react-native';
import { Photo } from './Photo';
import { Text } from './Text';
import { avatarColors, colors, radius, type TextVariant } from './tokens';

const SIZES = {
  small: { diameter: 24, variant: 'small', initialCount: 1 },
  medium: { diameter: 40, variant: 'button', initialCount: 2 },
  large: { diameter: 72, variant: 'title', initialCount: 2 },
} satisfies Record<string, { diameter: number; variant: TextVariant; initialCount: number }>;

function getInitials(name: string, count: number): string {
  const initials = name.split(/[\s_]+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return initials.slice(0, count).join('').toUpperCase();
}

interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl'>;
  size?: keyof typeof SIZES;
}

export function Avatar({ user, size = 'medium' }: AvatarProps) {
  const { diameter, variant, initialCount } = SIZES[size];
  if (user.avatarUrl) {
    return (
      <Photo
        source={{ photoUrl: user.avatarUrl }}
        width={diameter}
        height={diameter}
        borderRadius={radius.round}
        style={styles.ring}
      />
    );
  }
  const backgroundColor = avatarColors[parseInt(user.id.slice(0, 4), 16) % avatarColors.length];
  return (
    <View
      aria-hidden
      style={[styles.ring, styles.initials, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Text variant={variant} color="title" allowFontScaling={false}>
        {getInitials(user.displayName, initialCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderColor: colors.edgeFocused },
  initials: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
