import { pointer, select } from 'd3-selection';
import { zoom } from 'd3-zoom';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { drawBasemap, loadBasemap } from './basemap';
import { MapTransformContext } from './FakeMapOverlays';
import {
  getFitTransform,
  getRegionCorners,
  getViewport,
  getVisibleRegion,
  SCALE_EXTENT,
} from './mapCamera';
import { unprojectPoint } from './projection.mjs';

const WORLD_REGION = { latitude: 0, longitude: 0, latitudeDelta: 120, longitudeDelta: 180 };

/** A canvas map that takes the props of react-native-maps' MapView. Camera moves are instant. */
export function FakeMapView({ ref, mapPadding, userInterfaceStyle = 'light', ...props }) {
  const surfaceRef = useRef(null);
  const canvasRef = useRef(null);
  const reportedTransformRef = useRef(null);
  const [zoomBehavior] = useState(() => zoom().scaleExtent(SCALE_EXTENT).clickDistance(4));
  const [basemap, setBasemap] = useState(null);
  const [size, setSize] = useState(null);
  const [transform, setTransform] = useState(null);
  const isReady = transform !== null;

  function moveCamera(coordinates, viewport) {
    zoomBehavior.transform(select(surfaceRef.current), getFitTransform(coordinates, viewport));
  }

  function fitToCoordinates(coordinates, { edgePadding } = {}) {
    if (size && coordinates.length > 0)
      moveCamera(coordinates, getViewport(size, mapPadding, edgePadding));
  }

  useImperativeHandle(ref, () => ({
    fitToCoordinates,
    animateToRegion: (region) => fitToCoordinates(getRegionCorners(region)),
  }));

  const reportReady = useEffectEvent(() => props.onMapReady?.());
  const reportRegion = useEffectEvent((event) => {
    // d3-zoom also ends a gesture after a click that moved nothing.
    if (!size || event.transform === reportedTransformRef.current) return;
    reportedTransformRef.current = event.transform;
    const region = getVisibleRegion(event.transform, getViewport(size, mapPadding));
    props.onRegionChangeComplete?.(region, { isGesture: Boolean(event.sourceEvent) });
  });

  useEffect(() => {
    loadBasemap().then(setBasemap);
    zoomBehavior
      .on('zoom', (event) => setTransform(event.transform))
      .on('end', (event) => reportRegion(event));
    const surface = select(surfaceRef.current).call(zoomBehavior);
    if (props.scrollEnabled === false) surface.on('.zoom', null);
  }, [props.scrollEnabled, zoomBehavior]);

  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);

  useEffect(() => {
    if (basemap && transform) {
      drawBasemap(canvasRef.current, basemap, { transform, size, theme: userInterfaceStyle });
    }
  }, [basemap, transform, size, userInterfaceStyle]);

  function handleLayout(event) {
    const { layout } = event.nativeEvent;
    // A camera cannot be fitted to an empty viewport.
    if (layout.width === 0 || layout.height === 0) return;
    setSize(layout);
    if (!isReady) {
      moveCamera(
        getRegionCorners(props.initialRegion ?? WORLD_REGION),
        getViewport(layout, mapPadding),
      );
    }
    props.onLayout?.(event);
  }

  function handleClick(event) {
    const coordinate = unprojectPoint(transform.invert(pointer(event, surfaceRef.current)));
    props.onPress?.({ nativeEvent: { coordinate } });
  }

  return (
    <View style={props.style} aria-label={props.accessibilityLabel} onLayout={handleLayout}>
      <div
        ref={surfaceRef}
        data-map={props.scrollEnabled === false ? undefined : true}
        style={surfaceStyle}
        onClick={isReady ? handleClick : undefined}
      >
        <canvas ref={canvasRef} style={canvasStyle} />
        {isReady && <MapTransformContext value={transform}>{props.children}</MapTransformContext>}
        <small style={{ ...creditStyle, bottom: mapPadding?.bottom ?? 0 }}>© OpenStreetMap</small>
      </div>
    </View>
  );
}

const surfaceStyle = { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' };
const canvasStyle = { position: 'absolute', width: '100%', height: '100%' };
const creditStyle = {
  position: 'absolute',
  right: 0,
  padding: '4px 10px',
  color: '#7D818A',
  font: '9px Pretendard-Regular, system-ui',
};
