import { CURRENCIES, formatPrice, parsePrice, type Dish } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { OptionList } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { space } from '../../components/tokens';
import { useDisclosure } from '../../components/useDisclosure';
import { formatAmount, formatDecimal } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import type { FieldProps } from './review-values';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'MXN', 'ARS', 'COP', 'CLP', 'PEN'];

function CurrencyChooser({ value, onChange }: { value: string; onChange: (currency: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const prefix = text.trim().toUpperCase();
  const currencies = prefix
    ? CURRENCIES.filter((currency) => currency.startsWith(prefix))
    : [...new Set([value, ...COMMON_CURRENCIES])];
  return (
    <>
      <SearchField label={t('post.currencySearch')} value={text} onChangeText={setText} />
      <OptionList
        options={currencies.map((currency) => ({ value: currency, label: currency }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function PriceField({
  values,
  errors,
  onChange,
  existingDish,
}: FieldProps & { existingDish: Dish | undefined }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const currencySheet = useDisclosure();
  const parsedPrice = parsePrice(values.priceText);

  function buildUsualPriceAction({ medianPrice, currency, portion }: Dish) {
    if (medianPrice === null) return undefined;
    return {
      label: t('post.usualPrice', { price: formatPrice(medianPrice, currency, language) }),
      onPress: () => onChange({ priceText: formatAmount(medianPrice, language), currency, portion }),
    };
  }

  function selectCurrency(currency: string) {
    currencySheet.close();
    onChange({ currency });
  }

  const currencyButton = (
    <Chip
      kind="menu"
      label={values.currency}
      aria-label={`${t('post.currency')}: ${values.currency}`}
      onPress={currencySheet.open}
      style={styles.currency}
    />
  );
  return (
    <Column gap="xs">
      <SectionHeading title={t('post.price')} action={existingDish && buildUsualPriceAction(existingDish)} />
      <TextField
        isLabelHidden
        isFigure
        label={t('post.price')}
        inputMode="decimal"
        placeholder={formatDecimal(0, 2, language)}
        value={values.priceText}
        error={errors.priceText}
        accessory={currencyButton}
        onChangeText={(priceText) => onChange({ priceText })}
      />
      {parsedPrice.status === 'ambiguous' && (
        <ChipGroup>
          <Text variant="caption">{t('post.didYouMean')}</Text>
          {parsedPrice.candidates.map((price) => (
            <Chip
              key={price}
              label={formatPrice(price, values.currency, language)}
              onPress={() => onChange({ priceText: formatAmount(price, language) })}
            />
          ))}
        </ChipGroup>
      )}
      {currencySheet.isOpen && (
        <Sheet isTall title={t('post.currency')} onClose={currencySheet.close}>
          <CurrencyChooser value={values.currency} onChange={selectCurrency} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ currency: { marginRight: -space.sm } });
