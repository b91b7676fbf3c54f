import { DIET_TAG_LABELS, DIET_TAGS, type DietTag } from '@platazo/contract';
import xor from 'lodash/xor';
import { useLanguage } from '../i18n/useLanguage';
import { Chip } from './Chip';

interface DietChipsProps {
  value: DietTag[];
  onChange: (tags: DietTag[]) => void;
  /** The tags to offer; all of them by default. */
  tags?: readonly DietTag[];
}

export function DietChips({ value, onChange, tags = DIET_TAGS }: DietChipsProps) {
  const language = useLanguage();
  return tags.map((tag) => (
    <Chip
      key={tag}
      kind="toggle"
      label={DIET_TAG_LABELS[tag][language]}
      isSelected={value.includes(tag)}
      onPress={() => onChange(xor(value, [tag]))}
    />
  ));
}
