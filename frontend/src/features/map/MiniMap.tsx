import type { Position } from '@platazo/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/Panel';
import { MAP_ZOOM, MapCanvas, useMapAvailability } from './MapCanvas';
import { PlaceMarker } from './markers';

/** Renders nothing when no map is available. */
export function MiniMap({ position }: { position: Position }) {
  const { isAvailable, markFailed } = useMapAvailability();
  const [camera] = useState({ center: position, zoom: MAP_ZOOM.neighborhood });
  if (!isAvailable) return null;
  return (
    <Panel layout="flush" style={styles.frame}>
      <MapCanvas
        isStatic
        camera={camera}
        markers={[{ ...position, id: 'place', element: <PlaceMarker /> }]}
        onFailure={markFailed}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ frame: { height: 160 } });
