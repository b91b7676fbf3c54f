import { Suspense, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../data/services';
import type { MapViewProps } from '../../device';

const LOAD_TIMEOUT_MS = 12_000;

export const MAP_ZOOM = { world: 1.5, town: 12.5, neighborhood: 14.2, street: 16.5 } as const;

/** Whether a map can be shown: there is one on this device, and it has not failed to load. */
export function useMapAvailability() {
  const isSupported = useServices().device.MapView !== null;
  const [hasFailed, setHasFailed] = useState(false);
  return {
    isAvailable: isSupported && !hasFailed,
    hasFailed,
    markFailed: () => setHasFailed(true),
    retryLoading: () => setHasFailed(false),
  };
}

/** Fills its parent with the device's map. A timeout detects failure, because Android reports no load error. */
export function MapCanvas({
  onFailure,
  ...mapProps
}: Omit<MapViewProps, 'onLoad'> & { onFailure: () => void }) {
  const { MapView } = useServices().device;
  const [hasLoaded, setHasLoaded] = useState(false);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (hasLoaded) return;
    const timer = setTimeout(() => reportFailure(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded]);

  return <Suspense>{MapView && <MapView {...mapProps} onLoad={() => setHasLoaded(true)} />}</Suspense>;
}
