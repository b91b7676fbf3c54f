import { endpoints } from '@platazo/contract';
import { useState } from 'react';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppSelector } from '../../data/store';
import { useIsOnline } from '../../data/useIsOnline';
import type { MapCamera } from '../../device';
import { useAreaPosition, useIsAreaPending } from '../area/useArea';
import { MAP_ZOOM } from './MapCanvas';

const WORLD_CAMERA: MapCamera = { center: { lat: 30, lng: -30 }, zoom: MAP_ZOOM.world };

/** Returns where a map should open, with a key that changes when the user picks another area. */
function useAreaTarget(): { key: string; camera: MapCamera } | null {
  const position = useAreaPosition();
  const isChosen = useAppSelector((state) => state.preferences.chosenArea !== null);
  const isAreaPending = useIsAreaPending();
  const isOnline = useIsOnline();
  const busiest = useApiQuery(endpoints.getBusiestArea, position || isAreaPending ? null : {});

  if (position && isChosen)
    return { key: `${position.lat},${position.lng}`, camera: { center: position, zoom: MAP_ZOOM.town } };
  // The key ignores the position, so that a new fix does not move a map the user has panned.
  if (position) return { key: 'device', camera: { center: position, zoom: MAP_ZOOM.neighborhood } };
  if (busiest.data?.area)
    return { key: 'busiest', camera: { center: busiest.data.area, zoom: MAP_ZOOM.town } };
  return busiest.data || busiest.error || !isOnline ? { key: 'world', camera: WORLD_CAMERA } : null;
}

/** A camera that follows the shared area and can also be moved. It is null until the area is known. */
export function useAreaCamera(initialCamera?: MapCamera | null) {
  const target = useAreaTarget();
  const [state, setState] = useState(target && { key: target.key, camera: initialCamera ?? target.camera });
  if (target && target.key !== state?.key) setState(target);
  return {
    camera: state?.camera ?? null,
    moveCamera: (camera: MapCamera) => setState((current) => current && { ...current, camera }),
  };
}
