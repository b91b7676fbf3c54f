import { endpoints, type DishFilters, type MapPin, type Viewport } from '@platazo/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { space } from '../../components/tokens';
import { useBackHandler } from '../../components/useBackHandler';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { describeError } from '../../data/request-error';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { updatePreferences } from '../../data/store/preferences';
import { useIsOnline } from '../../data/useIsOnline';
import type { MapCamera, MapMarker, MapRegion } from '../../device';
import { useLocateMe } from '../area/useLocateMe';
import { MAP_ZOOM, MapCanvas } from './MapCanvas';
import { ClusterPin, PhotoPin, UserDot } from './markers';
import { PinSheet } from './PinSheet';

const CLUSTER_ZOOM_STEP = 2;

interface DishMapProps {
  /** A hidden map stays mounted, so that it keeps its position. */
  isHidden: boolean;
  camera: MapCamera;
  zoom: number;
  viewport: Viewport;
  filters: Partial<DishFilters>;
  onMoveCamera: (camera: MapCamera) => void;
  onRegionChange: (region: MapRegion) => void;
  onFailure: () => void;
}

export function DishMap({
  isHidden,
  camera,
  zoom,
  viewport,
  filters,
  onMoveCamera,
  onRegionChange,
  onFailure,
}: DishMapProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isVisible = useIsFocused() && !isHidden;
  const isOnline = useIsOnline();
  const fix = useAppSelector((state) => state.location.fix);
  const [selectedPin, setSelectedPin] = useState<MapPin | null>(null);
  const clearSelection = () => setSelectedPin(null);
  useBackHandler(clearSelection, isVisible && selectedPin !== null);

  const query = useApiQuery(
    endpoints.getMapMarkers,
    { query: { ...filters, ...viewport } },
    { enabled: isVisible, placeholderData: keepPreviousData },
  );
  const { pins = [], clusters = [] } = query.data ?? {};
  const locateMe = useLocateMe((center) => {
    dispatch(updatePreferences({ chosenArea: null }));
    onMoveCamera({ center, zoom: MAP_ZOOM.neighborhood });
  });

  // Centering keeps the pin clear of its sheet.
  function selectPin(pin: MapPin) {
    setSelectedPin(pin);
    onMoveCamera({ center: pin, zoom });
  }

  const markers: MapMarker[] = [
    ...(fix ? [{ ...fix, id: 'user', element: <UserDot /> }] : []),
    ...clusters.map((cluster) => ({
      ...cluster,
      element: (
        <ClusterPin
          placeCount={cluster.placeCount}
          onPress={() => onMoveCamera({ center: cluster, zoom: zoom + CLUSTER_ZOOM_STEP })}
        />
      ),
    })),
    ...pins.map((pin) => {
      const isSelected = pin.placeId === selectedPin?.placeId;
      return {
        ...pin,
        id: pin.placeId,
        isOnTop: isSelected,
        element: (
          <PhotoPin
            label={pin.placeName}
            photo={pin}
            isSelected={isSelected}
            onPress={() => selectPin(pin)}
          />
        ),
      };
    }),
  ];

  function renderStatus() {
    if (!isOnline) return <Notice icon="cloud-offline-outline" message={t('status.offlineTitle')} />;
    if (query.error)
      return (
        <Notice
          icon="warning-outline"
          message={describeError(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      );
    if (query.data && pins.length + clusters.length === 0)
      return <Notice icon="search" message={t('map.empty')} />;
    return null;
  }

  return (
    <View aria-hidden={isHidden} style={[styles.container, isHidden && styles.hidden]}>
      <MapCanvas
        camera={camera}
        markers={isHidden ? [] : markers}
        onRegionChange={onRegionChange}
        onFailure={onFailure}
      />
      {!isHidden && (
        <View style={styles.controls}>
          <View style={styles.status}>{renderStatus()}</View>
          <IconButton
            icon="locate"
            label={t('map.locateMe')}
            isDisabled={locateMe.isPending}
            onPress={locateMe.run}
          />
        </View>
      )}
      {selectedPin && !isHidden && (
        <View style={styles.sheet}>
          <PinSheet pin={selectedPin} filters={filters} onClose={clearSelection} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  // The bottom padding keeps the map provider's logo and attribution visible.
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: 44,
    pointerEvents: 'box-none',
  },
  status: { flex: 1, pointerEvents: 'box-none' },
  sheet: { maxHeight: '42%' },
});
