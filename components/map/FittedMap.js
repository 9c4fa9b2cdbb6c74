import { useEffect, useRef, useState } from 'react';

import { ThemedMap } from './ThemedMap';
import { toMapRegion, toMapCoordinates, toPosition } from '../../utils/geo';

const EDGE_PADDING = { top: 20, right: 32, bottom: 20, left: 32 };

function fitCamera(map, points, edgePadding) {
  if (points.length === 1) map.animateToRegion(toMapRegion(toPosition(points[0])));
  else map.fitToCoordinates(toMapCoordinates(points), { edgePadding });
}

/**
 * A map that frames `points` (`[lat, lon][]`, with a stable identity) inside its `mapPadding`
 * and `edgePadding`. Other props go to the MapView.
 */
export function FittedMap({ points, edgePadding = EDGE_PADDING, ...props }) {
  const mapRef = useRef(null);
  // A count, because the map becomes ready again each time it remounts.
  const [readyCount, setReadyCount] = useState(0);
  const [layout, setLayout] = useState(null);
  const bottomPadding = props.mapPadding?.bottom;

  useEffect(() => {
    if (readyCount === 0 || layout === null) return undefined;
    const map = mapRef.current;
    // Android runs a frame's view commands before its prop updates, and so before `mapPadding`.
    const frameId = requestAnimationFrame(() => fitCamera(map, points, edgePadding));
    return () => cancelAnimationFrame(frameId);
  }, [points, edgePadding, readyCount, layout, bottomPadding]);

  return (
    <ThemedMap
      ref={mapRef}
      initialRegion={toMapRegion(toPosition(points[0]))}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      {...props}
    />
  );
}
