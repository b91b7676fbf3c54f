import { View } from 'react-native';
import { Chip, ChipGroup } from './Chip';
import { CheckRow } from './MenuRow';
import type { Option } from './Segments';
import { Sheet } from './Sheet';

// More options than this are shown as chips, so that all of them fit on screen.
const MAX_LIST_LENGTH = 8;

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
  options,
  value,
}: OptionListProps<Value> & { title: string; onClose: () => void }) {
  function handleChange(value: Value) {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_LIST_LENGTH ? (
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={option.label}
              kind="toggle"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => handleChange(option.value)}
            />
          ))}
        </ChipGroup>
      ) : (
        <OptionList options={options} value={value} onChange={handleChange} />
      )}
    </Sheet>
  );
}
