import {
  CUISINE_LABELS,
  CUISINES,
  LIMITS,
  PORTION_LABELS,
  PORTIONS,
  type Cuisine,
  type DietTag,
  type Dish,
  type Portion,
} from '@platazo/contract';
import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { DietChips } from '../../components/DietChips';
import { Column } from '../../components/Layout';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectChip } from '../../components/SelectChip';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useLanguage } from '../../i18n/useLanguage';
import type { FieldProps } from './review-values';

export function OptionalFields({
  values,
  errors,
  onChange,
  existingDish,
}: FieldProps & { existingDish: Dish | undefined }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const deniableTags = union(existingDish?.dietTags, values.deniedDietTags);
  const claimTags = (dietTags: DietTag[]) =>
    onChange({ dietTags, deniedDietTags: difference(values.deniedDietTags, dietTags) });
  const toggleDenial = (tag: DietTag) =>
    onChange({
      deniedDietTags: xor(values.deniedDietTags, [tag]),
      dietTags: difference(values.dietTags, [tag]),
    });

  return (
    <Column gap="xs">
      <SectionHeading title={t('common.optional')} />
      <TextField
        isLabelHidden
        multiline
        label={t('post.note')}
        placeholder={t('post.notePrompt')}
        characterLimit={LIMITS.noteLength.max}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => onChange({ note })}
      />
      <ChipGroup>
        <SelectChip<Cuisine | null>
          title={t('filters.cuisine')}
          options={CUISINES.map((value) => ({ value, label: CUISINE_LABELS[value][language] }))}
          value={values.cuisine}
          onChange={(cuisine) => onChange({ cuisine })}
        />
        <SelectChip<Portion>
          title={t('post.portion')}
          options={PORTIONS.map((value) => ({ value, label: PORTION_LABELS[value][language] }))}
          value={values.portion}
          defaultValue="full"
          onChange={(portion) => onChange({ portion })}
        />
        <DietChips value={values.dietTags} onChange={claimTags} />
      </ChipGroup>
      {deniableTags.length > 0 && (
        <>
          <Text variant="caption">{t('post.denyHint')}</Text>
          <ChipGroup>
            {deniableTags.map((tag) => (
              <Chip
                key={tag}
                kind="toggle"
                label={t(`deniedDiet.${tag}`)}
                isSelected={values.deniedDietTags.includes(tag)}
                onPress={() => toggleDenial(tag)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </Column>
  );
}
