import { endpoints, SEARCH_RADII_KM, type Position } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Section } from '../../components/SectionHeading';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppDispatch } from '../../data/store';
import { updateFilters } from '../../data/store/search';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DishCard } from '../dish-cards/DishCard';
import { useFilters } from '../filters/useFilters';

/** The ways out of an empty search: drop a filter, look further, or post the first one. */
export function NoDishResults({ text, position }: { text: string; position: Position }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { dishFilters, radius } = useFilters();
  const { data } = useApiQuery(endpoints.explainEmptySearch, {
    query: { q: text, ...position, ...dishFilters, radius },
  });
  const { nearestMatch = null, blockingFilters = [] } = data ?? {};
  const widerRadius =
    nearestMatch && SEARCH_RADII_KM.find((candidate) => candidate >= nearestMatch.distanceKm);

  const message = blockingFilters.length > 0 ? t('search.hiddenByFilter') : t('search.beFirst');
  return (
    <Column>
      <EmptyState icon="restaurant-outline" title={t('search.noResults', { radius })} message={message}>
        {blockingFilters.map((name) => (
          <Button
            key={name}
            variant="secondary"
            label={t('search.removeFilter', { name: t(`filters.${name}`) })}
            onPress={() => dispatch(updateFilters({ [name]: name === 'diet' ? [] : undefined }))}
          />
        ))}
        {widerRadius && (
          <Button
            variant="secondary"
            label={t('search.widen', { radius: widerRadius })}
            onPress={() => dispatch(updateFilters({ radius: widerRadius }))}
          />
        )}
        <Button icon="camera" label={t('search.postFirst')} onPress={() => navigation.openTab('Post')} />
      </EmptyState>
      {nearestMatch && (
        <Section title={t('search.nearestMatch')}>
          <DishCard dish={nearestMatch} />
        </Section>
      )}
    </Column>
  );
}
