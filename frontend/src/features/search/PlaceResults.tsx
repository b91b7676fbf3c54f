import { endpoints } from '@platazo/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { QueryFallback } from '../../components/QueryState';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAreaPosition } from '../area/useArea';
import { PlaceRow } from '../dish-cards/PlaceRow';

export function PlaceResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const position = useAreaPosition();
  const query = useApiQuery(
    endpoints.searchPlaces,
    { query: { q: text, ...position } },
    { placeholderData: keepPreviousData },
  );
  if (!query.data) return <QueryFallback query={query} skeleton="lines" />;
  if (query.data.items.length === 0) {
    return (
      <EmptyState icon="location-outline" title={t('search.noPlaces')} message={t('search.noPlacesMessage')}>
        <Button icon="camera" label={t('post.title')} onPress={() => navigation.openTab('Post')} />
      </EmptyState>
    );
  }
  return (
    <Panel layout="menu">
      {query.data.items.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          origin={position}
          onPress={() => navigation.openPage('Place', { id: place.id })}
        />
      ))}
    </Panel>
  );
}
