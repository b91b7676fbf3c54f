import { endpoints, type DishFilters, type MapPin } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryState';
import { SheetPanel } from '../../components/Sheet';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAreaPosition } from '../area/useArea';
import { DishRow } from '../dish-cards/DishRow';
import { usePlaceSummary } from '../dish-cards/PlaceRow';

interface PinSheetProps {
  pin: MapPin;
  filters: Partial<DishFilters>;
  onClose: () => void;
}

export function PinSheet({ pin, filters, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiQuery(endpoints.listPinDishes, { params: { id: pin.placeId }, query: filters });
  const summary = usePlaceSummary(query.data?.items[0]?.place, useAreaPosition());
  const openPlaceButton = (
    <IconButton
      icon="chevron-forward"
      label={t('map.openPlace', { name: pin.placeName })}
      onPress={() => navigation.openPage('Place', { id: pin.placeId })}
    />
  );
  return (
    <SheetPanel title={pin.placeName} subtitle={summary} headerAction={openPlaceButton} onClose={onClose}>
      {query.data ? (
        query.data.items.map((dish, index) => (
          <DishRow key={dish.id} dish={dish} rank={index + 1} detail="verdicts" />
        ))
      ) : (
        <QueryFallback query={query} skeleton="rows" />
      )}
    </SheetPanel>
  );
}
