import { StyleSheet } from 'react-native';
import { selectableStyles } from './Chip';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, space } from './tokens';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tabs` and `underlined` switch the content below; `choice` is a form value. */
  kind?: 'tabs' | 'underlined' | 'choice';
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  kind = 'tabs',
}: SegmentsProps<Value>) {
  const isUnderlined = kind === 'underlined';
  return (
    <Row
      role={kind === 'choice' ? 'radiogroup' : 'tablist'}
      gap={isUnderlined ? 'lg' : 'sm'}
      style={isUnderlined && styles.baseline}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const icon = kind === 'choice' && isSelected ? 'checkmark' : option.icon;
        const color = isSelected ? 'title' : 'secondary';
        return (
          <Touchable
            key={option.value}
            {...(kind === 'choice'
              ? { role: 'radio', 'aria-checked': isSelected }
              : { role: 'tab', 'aria-selected': isSelected })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isUnderlined
                ? [styles.underline, isSelected && styles.selectedUnderline]
                : [styles.boxed, selectableStyles.idle, isSelected && selectableStyles.selected],
            ]}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="label" color={isUnderlined && isSelected ? 'gold' : color} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  boxed: { flex: 1 },
  baseline: { borderBottomWidth: 1, borderColor: colors.tile },
  underline: { borderBottomWidth: 2, borderColor: colors.clear },
  selectedUnderline: { borderColor: colors.gold },
});
