import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  iconSize?: number;
}

export function TextButton({
  label,
  color = 'gold',
  icon,
  iconColor = color,
  iconSize = 18,
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={iconSize} color={iconColor} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
