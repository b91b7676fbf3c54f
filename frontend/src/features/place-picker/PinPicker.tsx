import { computeDistanceKm, type Position } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { useFeedback } from '../../components/Feedback';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { FieldError, fieldStyles } from '../../components/TextField';
import { useServices } from '../../data/services';
import { useAppSelector, type AppState } from '../../data/store';
import { useIsOnline } from '../../data/useIsOnline';
import type { MapCamera, MapRegion } from '../../device';
import { AreaControl } from '../area/AreaControl';
import { useLocateMe } from '../area/useLocateMe';
import { wrapLongitude } from '../map/geometry';
import { MAP_ZOOM, MapCanvas, useMapAvailability } from '../map/MapCanvas';
import { PlaceMarker } from '../map/markers';
import { useAreaCamera } from '../map/useAreaCamera';

const MAX_FIX_ERROR_METERS = 100;
const MIN_PAN_KM = 0.001;

/** The device's position, if it is exact enough to place a new place. */
export function selectPrecisePosition({ location: { fix, isApproximate } }: AppState): Position | null {
  return fix && !isApproximate && fix.accuracyMeters <= MAX_FIX_ERROR_METERS ? fix : null;
}

interface PinPickerProps {
  position: Position | null;
  error: string | undefined;
  onChange: (position: Position | null) => void;
}

export function PinPicker({ position, error, onChange }: PinPickerProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const { showToast } = useFeedback();
  const map = useMapAvailability();
  // Offline the map is probably blank, and a slip on it would move the pin off the device's position.
  const [skipsMap] = useState(!useIsOnline() && position !== null);
  const showsMap = map.isAvailable && !skipsMap;
  const [fixCamera, setFixCamera] = useState<MapCamera | null>(
    position && { center: position, zoom: MAP_ZOOM.street },
  );
  const { camera, moveCamera } = useAreaCamera(fixCamera);
  const lastKnownPosition = useAppSelector(({ location, preferences }) =>
    location.status === 'timed_out' && !location.isApproximate ? preferences.lastPosition : null,
  );

  function movePin(center: Position) {
    const newCamera = { center, zoom: MAP_ZOOM.street };
    setFixCamera(newCamera);
    moveCamera(newCamera);
    onChange(center);
  }

  const locateMe = useLocateMe(() => {
    const center = selectPrecisePosition(store.getState());
    if (center) movePin(center);
    else showToast({ isError: true, message: t('newPlace.imprecise') });
  });

  // The center of a town only opens the map: it becomes the pin once the user has moved it.
  function handleRegionChange({ center }: MapRegion) {
    const isPinned =
      camera !== null && (camera === fixCamera || computeDistanceKm(center, camera.center) > MIN_PAN_KM);
    onChange(isPinned ? { lat: center.lat, lng: wrapLongitude(center.lng) } : null);
  }

  const hintWithoutMap = position ? t('newPlace.atMyPosition') : t('newPlace.needsPosition');
  return (
    <Section title={t('newPlace.position')}>
      {showsMap && camera && (
        <Panel
          testID="pin-map"
          layout="flush"
          style={[styles.map, error !== undefined && fieldStyles.invalid]}
        >
          <MapCanvas
            camera={camera}
            markers={[]}
            onRegionChange={handleRegionChange}
            onFailure={map.markFailed}
          />
          <PlaceMarker />
        </Panel>
      )}
      <Text variant="caption">{showsMap ? t('newPlace.moveMap') : hintWithoutMap}</Text>
      <ChipGroup>
        <Chip icon="locate" label={t('area.useMyPosition')} onPress={locateMe.run} />
        {lastKnownPosition && (
          <Chip
            icon="time-outline"
            label={t('newPlace.useLastPosition')}
            onPress={() => movePin(lastKnownPosition)}
          />
        )}
        {showsMap && <AreaControl />}
      </ChipGroup>
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 220, alignItems: 'center', justifyContent: 'center' } });
