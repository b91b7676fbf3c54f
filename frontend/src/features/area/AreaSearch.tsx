import { computeDistanceKm, endpoints, joinDetails, type Area } from '@platazo/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryState';
import { SearchField } from '../../components/SearchField';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useDebouncedText } from '../../data/useDebouncedText';
import { formatDistance } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { useAreaPosition } from './useArea';

/** The town or postal code box with its results. */
export function AreaSearch({ onSelect }: { onSelect: (area: Area) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const q = useDebouncedText(text);
  const position = useAreaPosition();
  const query = useApiQuery(endpoints.searchPlaces, q ? { query: { q, ...position } } : null, {
    placeholderData: keepPreviousData,
  });
  const areas = query.data?.areas;

  // The distance tells apart towns that share a name and a country.
  const describeArea = (area: Area) =>
    joinDetails(
      area.postalCode,
      area.regionCode,
      area.countryName,
      position && formatDistance(computeDistanceKm(position, area), language),
    );

  return (
    <Column gap="sm">
      <SearchField label={t('area.searchLabel')} value={text} onChangeText={setText} />
      {q !== '' && (
        <Column>
          {!areas && <QueryFallback query={query} skeleton="lines" />}
          {areas?.length === 0 && !query.isPlaceholderData && (
            <Notice icon="help-circle-outline" message={t('area.notFound', { text: q })} />
          )}
          {areas?.map((area) => (
            <MenuRow
              key={`${area.name}:${area.postalCode}:${area.lat}:${area.lng}`}
              icon="business-outline"
              label={area.name}
              description={describeArea(area)}
              onPress={() => onSelect(area)}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}
