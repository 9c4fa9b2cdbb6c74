import { createContext, use, useEffect, useState } from 'react';

import { projectCoordinate } from './projection.mjs';

// As on the native maps, every marker lies above every polyline.
const MARKER_BASE_Z_INDEX = 1000;
const TAP_WIDTH_PX = 20;

/** The map's d3-zoom transform, from world units to CSS pixels. */
export const MapTransformContext = createContext(null);

export function FakePolyline({ coordinates, strokeColor, strokeWidth, zIndex, tappable, onPress }) {
  const transform = use(MapTransformContext);
  const points = coordinates.map((point) => transform.apply(projectCoordinate(point))).join(' ');

  function handleClick(event) {
    event.stopPropagation();
    onPress?.({ nativeEvent: { action: 'polyline-press' } });
  }

  return (
    <svg width="100%" height="100%" style={{ ...overlayStyle, zIndex }}>
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        <polyline points={points} stroke={strokeColor} strokeWidth={strokeWidth} />
        {tappable && (
          <polyline
            points={points}
            strokeWidth={TAP_WIDTH_PX}
            pointerEvents="stroke"
            onClick={handleClick}
          />
        )}
      </g>
    </svg>
  );
}

export function FakeMarker({ coordinate, anchor = { x: 0.5, y: 1 }, zIndex = 0, children }) {
  const [left, top] = use(MapTransformContext).apply(projectCoordinate(coordinate));
  const style = {
    ...overlayStyle,
    left,
    top,
    width: 'max-content',
    translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
    zIndex: MARKER_BASE_Z_INDEX + zIndex,
  };
  return <div style={style}>{children ?? <div style={dotStyle} />}</div>;
}

/** The dot of `showsUserLocation`. It polls `getPosition`, and is hidden while that rejects. */
export function UserLocationMarker({ getPosition }) {
  const [position, setPosition] = useState(null);

  useEffect(() => {
    const updatePosition = () => getPosition().then(setPosition, () => setPosition(null));
    updatePosition();
    const timer = setInterval(updatePosition, 1000);
    return () => clearInterval(timer);
  }, [getPosition]);

  if (!position) return null;
  const coordinate = { latitude: position.lat, longitude: position.lon };
  return <FakeMarker coordinate={coordinate} anchor={{ x: 0.5, y: 0.5 }} />;
}

const overlayStyle = { position: 'absolute', pointerEvents: 'none' };
const dotStyle = {
  width: 14,
  height: 14,
  border: '3px solid #FFFFFF',
  borderRadius: '50%',
  background: '#0A84FF',
  boxShadow: '0 1px 4px #0006',
};
