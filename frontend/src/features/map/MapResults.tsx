import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import type { MapCamera, MapRegion } from '../../device';
import { useSearchQueryText } from '../filters/SharedSearchField';
import { useFilters } from '../filters/useFilters';
import { DishMap } from './DishMap';
import { estimateViewport, normalizeViewport } from './geometry';
import { MAP_ZOOM, type useMapAvailability } from './MapCanvas';
import { MapDishList } from './MapDishList';

interface MapResultsProps {
  camera: MapCamera;
  showsList: boolean;
  availability: ReturnType<typeof useMapAvailability>;
  onMoveCamera: (camera: MapCamera) => void;
}

/** The results of one viewport, as a map or as a list. */
export function MapResults({ camera, showsList, availability, onMoveCamera }: MapResultsProps) {
  const { t } = useTranslation();
  const size = { width: useContentWidth(), height: useWindowDimensions().height };
  const filters = { q: useSearchQueryText(), ...useFilters().dishFilters };
  const [lastView, setLastView] = useState<{ camera: MapCamera; region: MapRegion } | null>(null);
  // A region reported under an earlier camera no longer says where the map is.
  const region = lastView?.camera === camera ? lastView.region : null;
  // Without a map there is no zooming out, so the list covers the whole town.
  const zoom = availability.isAvailable ? camera.zoom : Math.min(camera.zoom, MAP_ZOOM.town - 1);
  const viewport = region ? normalizeViewport(region.bounds) : estimateViewport({ ...camera, zoom }, size);

  const retryAction = availability.hasFailed
    ? { label: t('common.retry'), onPress: availability.retryLoading }
    : undefined;
  const notice = !availability.isAvailable && (
    <Notice icon="map-outline" message={t('map.unavailable')} action={retryAction} />
  );
  return (
    <>
      {availability.isAvailable && (
        <DishMap
          isHidden={showsList}
          camera={camera}
          zoom={region?.zoom ?? zoom}
          viewport={viewport}
          filters={filters}
          onMoveCamera={onMoveCamera}
          onRegionChange={(newRegion) => setLastView({ camera, region: newRegion })}
          onFailure={availability.markFailed}
        />
      )}
      {showsList && <MapDishList viewport={viewport} filters={filters} notice={notice} />}
    </>
  );
}
