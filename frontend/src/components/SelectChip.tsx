import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';
import type { Option } from './Segments';
import { useDisclosure } from './useDisclosure';

export interface SelectChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  /** While `value` equals this, the chip shows its title and is not highlighted. */
  defaultValue?: Value;
  onChange: (value: Value) => void;
}

export function SelectChip<Value>({ defaultValue, ...sheetProps }: SelectChipProps<Value>) {
  const { title, options, value } = sheetProps;
  const sheet = useDisclosure();
  const selectedLabel =
    value === defaultValue ? undefined : options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        kind="menu"
        label={selectedLabel ?? title}
        aria-label={selectedLabel ? `${title}: ${selectedLabel}` : title}
        isSelected={selectedLabel !== undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
