import { DIET_TAGS, type DietTag } from '@platazo/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { DietChips } from '../../components/DietChips';
import { ScrollingRow } from '../../components/Layout';
import { SelectChip } from '../../components/SelectChip';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../components/useDisclosure';
import { useAppDispatch, useMember } from '../../data/store';
import { resetFilters, updateFilters } from '../../data/store/search';
import { PriceChip } from './PriceChip';
import { useFilterControls } from './useFilterControls';
import { useFilters } from './useFilters';

function DietFilter() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const {
    dishFilters: { diet },
    dietPrefs,
  } = useFilters();
  const sheet = useDisclosure();
  const setDiet = (tags: DietTag[]) => dispatch(updateFilters({ diet: tags }));
  return (
    <>
      <DietChips
        tags={DIET_TAGS.filter((tag) => diet.includes(tag) || dietPrefs.includes(tag))}
        value={diet}
        onChange={setDiet}
      />
      <Chip kind="menu" label={t('filters.diet')} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet
          title={t('filters.diet')}
          footer={<Button label={t('common.done')} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <ChipGroup>
            <DietChips value={diet} onChange={setDiet} />
          </ChipGroup>
          <Text variant="caption">{t('diet.advice')}</Text>
        </Sheet>
      )}
    </>
  );
}

/** The chip row of Search and Map. `children` come first: the radius in Search, the area on the map. */
export function FilterChips({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const controls = useFilterControls();
  const { dishFilters, hasCustomFilters } = useFilters();
  const { maxPrice, followedOnly } = dishFilters;
  const isMember = useMember() !== null;
  return (
    <ScrollingRow>
      {hasCustomFilters && (
        <Chip icon="close" aria-label={t('filters.reset')} onPress={() => dispatch(resetFilters())} />
      )}
      {children}
      <SelectChip {...controls.cuisine} />
      <DietFilter />
      <SelectChip {...controls.verdict} />
      <PriceChip maxPrice={maxPrice} onChange={(price) => dispatch(updateFilters({ maxPrice: price }))} />
      {isMember && (
        <Chip
          kind="toggle"
          icon="people-outline"
          label={t('filters.followedOnly')}
          isSelected={followedOnly}
          onPress={() => dispatch(updateFilters({ followedOnly: followedOnly ? undefined : true }))}
        />
      )}
    </ScrollingRow>
  );
}
