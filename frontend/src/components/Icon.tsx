import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type ColorName } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'gold' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
