import {
  CUISINE_LABELS,
  CUISINES,
  SEARCH_RADII_KM,
  SEARCH_SORTS,
  type Cuisine,
  type SearchSort,
  type Verdict,
} from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import type { SelectChipProps } from '../../components/SelectChip';
import { VERDICT_APPEARANCES, VERDICTS_BEST_FIRST } from '../../components/Verdict';
import { useAppDispatch } from '../../data/store';
import { updateFilters } from '../../data/store/search';
import { useLanguage } from '../../i18n/useLanguage';
import { useFilters } from './useFilters';

interface FilterControls {
  radius: SelectChipProps<number>;
  cuisine: SelectChipProps<Cuisine | undefined>;
  verdict: SelectChipProps<Verdict | undefined>;
  sort: SelectChipProps<SearchSort>;
}

/** The title, options and value of each single-choice filter. */
export function useFilterControls(): FilterControls {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const filters = useFilters();
  const anyOption = { value: undefined, label: t('filters.any') };
  return {
    radius: {
      title: t('filters.radius'),
      options: SEARCH_RADII_KM.map((value) => ({ value, label: `${value} km` })),
      value: filters.radius,
      onChange: (radius) => dispatch(updateFilters({ radius })),
    },
    cuisine: {
      title: t('filters.cuisine'),
      options: [anyOption, ...CUISINES.map((value) => ({ value, label: CUISINE_LABELS[value][language] }))],
      value: filters.dishFilters.cuisine,
      onChange: (cuisine) => dispatch(updateFilters({ cuisine })),
    },
    verdict: {
      title: t('filters.verdict'),
      options: [
        anyOption,
        ...VERDICTS_BEST_FIRST.map((value) => ({
          value,
          label: t(`minimumVerdict.${value}`),
          icon: VERDICT_APPEARANCES[value].icon,
        })),
      ],
      value: filters.dishFilters.verdict,
      onChange: (verdict) => dispatch(updateFilters({ verdict })),
    },
    sort: {
      title: t('filters.sort'),
      options: SEARCH_SORTS.map((value) => ({ value, label: t(`sort.${value}`) })),
      value: filters.sort,
      onChange: (sort) => dispatch(updateFilters({ sort })),
    },
  };
}
