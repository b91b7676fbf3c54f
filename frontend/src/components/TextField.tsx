import { countCharacters } from '@platazo/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { SectionHeading } from './SectionHeading';
import { MAX_FONT_SCALE, Text } from './Text';
import { colors, radius, space, typography } from './tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The label is then read by screen readers only. */
  isLabelHidden?: boolean;
  isFigure?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  accessory?: ReactNode;
  /** Shows a counter. Longer text is reported by validation and never cut off. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isFigure,
  error,
  hint,
  icon,
  accessory,
  characterLimit,
  style,
  value,
  onChangeText,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // In an overlay `value` arrives one commit after the keystroke, and a native input would revert in between.
  const [shown, setShown] = useState({ text: value, forValue: value });
  if (shown.forValue !== value) setShown({ text: value, forValue: value });

  function handleChangeText(text: string) {
    setShown({ text, forValue: value });
    onChangeText(text);
  }

  return (
    <Column gap="xs">
      {!isLabelHidden && <SectionHeading title={label} />}
      <View style={[fieldStyles.box, isFocused && styles.focused, Boolean(error) && fieldStyles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          value={shown.text}
          onChangeText={handleChangeText}
          placeholderTextColor={colors.muted}
          selectionColor={colors.edgeFocused}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFigure && typography.inputFigure,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {accessory}
        {characterLimit !== undefined && <CharacterCounter text={value} limit={characterLimit} />}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const count = countCharacters(text);
  return (
    <Text
      variant="caption"
      color={count > limit ? 'danger' : 'muted'}
      style={styles.counter}
    >{`${count} / ${limit}`}</Text>
  );
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  invalid: { borderColor: colors.dangerEdge },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.edgeFocused },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, paddingTop: space.md, marginBottom: 28, textAlignVertical: 'top' },
  counter: { position: 'absolute', right: space.md, bottom: 6 },
});
