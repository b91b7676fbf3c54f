import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { FieldError, fieldStyles } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../components/useDisclosure';
import type { DraftPlace } from '../../data/store/drafts';
import { PlacePicker } from '../place-picker/PlacePicker';
import { getDefaultCurrency, type FieldProps } from './review-values';

export function PlaceField({ values, errors, onChange }: FieldProps) {
  const { t } = useTranslation();
  const picker = useDisclosure();

  function selectPlace(place: DraftPlace) {
    picker.close();
    const hasDefaultCurrency = values.currency === getDefaultCurrency(values.place);
    onChange({ place, currency: hasDefaultCurrency ? getDefaultCurrency(place) : values.currency });
  }

  return (
    <Column gap="xs">
      <SectionHeading title={t('post.place')} />
      <Touchable
        onPress={picker.open}
        style={[fieldStyles.box, errors.place !== undefined && fieldStyles.invalid]}
      >
        <Icon name="location" />
        <Text variant="input" color={values.place ? 'title' : 'muted'} numberOfLines={2}>
          {values.place?.name ?? t('post.choosePlace')}
        </Text>
      </Touchable>
      <FieldError message={errors.place} />
      {picker.isOpen && <PlacePicker onSelect={selectPlace} onClose={picker.close} />}
    </Column>
  );
}
