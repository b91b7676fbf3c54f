import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { colors, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowContent {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  accessory?: ReactNode;
}

function RowContent({ label, description, icon, isDestructive, accessory }: MenuRowContent) {
  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'gold'} />}
      <Column fill>
        <Text variant="strong" color={isDestructive ? 'danger' : 'title'} numberOfLines={3}>
          {label}
        </Text>
        {Boolean(description) && <Text variant="caption">{description}</Text>}
      </Column>
      {accessory}
    </Row>
  );
}

export type MenuRowProps = MenuRowContent & Pick<TouchableProps, 'onPress'>;

export function MenuRow({ onPress, ...content }: MenuRowProps) {
  return (
    <Touchable onPress={onPress}>
      <RowContent accessory={<Icon name="chevron-forward" size={18} color="muted" />} {...content} />
    </Touchable>
  );
}

const CHECK_ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export function CheckRow({
  role,
  isChecked,
  onPress,
  ...content
}: MenuRowProps & { role: 'radio' | 'checkbox'; isChecked: boolean }) {
  const icon = CHECK_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable hasHaptic role={role} aria-checked={isChecked} onPress={onPress}>
      <RowContent
        accessory={<Icon name={icon} size={24} color={isChecked ? 'gold' : 'muted'} />}
        {...content}
      />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: MenuRowContent & { value: boolean; onChange: (value: boolean) => void }) {
  const trackColor = { false: colors.neutralBadge, true: colors.primary };
  return (
    <RowContent
      accessory={
        <Switch
          aria-label={content.label}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.title}
        />
      }
      {...content}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 54, paddingVertical: space.sm } });
