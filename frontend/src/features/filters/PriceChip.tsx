import { parsePrice } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useDisclosure } from '../../components/useDisclosure';
import { formatAmount } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';

const COMMON_PRICE_LIMITS = [5, 10, 15, 25, 50];

interface PriceChipProps {
  maxPrice: number | undefined;
  onChange: (maxPrice: number | undefined) => void;
}

function PriceForm({ maxPrice, onChange }: PriceChipProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function applyTypedPrice() {
    const parsed = parsePrice(text);
    if (parsed.status === 'valid') onChange(parsed.price);
    else setError(t(`priceError.${parsed.status}`));
  }

  return (
    <>
      <ChipGroup>
        <Chip
          label={t('filters.any')}
          isSelected={maxPrice === undefined}
          onPress={() => onChange(undefined)}
        />
        {COMMON_PRICE_LIMITS.map((limit) => (
          <Chip
            key={limit}
            label={String(limit)}
            isSelected={maxPrice === limit}
            onPress={() => onChange(limit)}
          />
        ))}
      </ChipGroup>
      <TextField
        isFigure
        label={t('filters.otherAmount')}
        inputMode="decimal"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={applyTypedPrice}
      />
      <Button label={t('filters.apply')} onPress={applyTypedPrice} />
    </>
  );
}

export function PriceChip({ maxPrice, onChange }: PriceChipProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useDisclosure();

  function applyPrice(price: number | undefined) {
    sheet.close();
    onChange(price);
  }

  const label =
    maxPrice === undefined
      ? t('filters.maxPrice')
      : t('filters.upTo', { amount: formatAmount(maxPrice, language) });
  return (
    <>
      <Chip kind="menu" label={label} isSelected={maxPrice !== undefined} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={t('filters.topPrice')} subtitle={t('filters.topPriceHint')} onClose={sheet.close}>
          <PriceForm maxPrice={maxPrice} onChange={applyPrice} />
        </Sheet>
      )}
    </>
  );
}
