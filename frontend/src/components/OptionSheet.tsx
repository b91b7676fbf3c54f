import { View } from 'react-native';
import { CheckRow } from './MenuRow';
import type { Option } from './Segments';
import { Sheet } from './Sheet';

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map((option) => (
        <CheckRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  onClose,
  onChange,
  ...listProps
}: OptionListProps<Value> & { title: string; onClose: () => void }) {
  function handleChange(value: Value) {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...listProps} onChange={handleChange} />
    </Sheet>
  );
}
