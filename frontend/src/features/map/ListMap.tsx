import type { ListDetail } from '@platazo/contract';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContentWidth } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/Page';
import { space } from '../../components/tokens';
import { DishRow } from '../dish-cards/DishRow';
import { fitCamera } from './geometry';
import { MapCanvas, useMapAvailability } from './MapCanvas';
import { PhotoPin } from './markers';

/** The places of a list, with the list's dishes at the selected one. */
export function ListMap({ items }: Pick<ListDetail, 'items'>) {
  const { t } = useTranslation();
  const { isAvailable, markFailed } = useMapAvailability();
  const width = useContentWidth();
  const topDishes = uniqBy(
    items.map((item) => item.dish),
    'placeId',
  );
  const [camera] = useState(() =>
    fitCamera(
      topDishes.map((dish) => dish.place),
      width,
    ),
  );
  const [selectedPlaceId, setSelectedPlaceId] = useState(topDishes[0]?.placeId);
  const renderRows = (shownItems: typeof items) =>
    shownItems.map(({ dish, rank }) => <DishRow key={dish.id} dish={dish} rank={rank} />);

  if (!isAvailable || items.length === 0) {
    return (
      <PageScroll>
        <Notice icon="map-outline" message={t('map.unavailable')} />
        {renderRows(items)}
      </PageScroll>
    );
  }
  const markers = topDishes.map((dish) => {
    const isSelected = dish.placeId === selectedPlaceId;
    return {
      ...dish.place,
      isOnTop: isSelected,
      element: (
        <PhotoPin
          label={dish.place.name}
          photo={dish}
          isSelected={isSelected}
          onPress={() => setSelectedPlaceId(dish.placeId)}
        />
      ),
    };
  });
  return (
    <>
      <View style={styles.map}>
        <MapCanvas camera={camera} markers={markers} onFailure={markFailed} />
      </View>
      <View style={styles.selection}>
        <PageScroll>{renderRows(items.filter((item) => item.dish.placeId === selectedPlaceId))}</PageScroll>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  selection: { maxHeight: '35%', paddingTop: space.md },
});
