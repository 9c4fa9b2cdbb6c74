import isEqual from 'lodash/isEqual';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNativeComponents } from '../../contexts/NativeComponentsContext';
import { useStyles } from '../../hooks/useTheme';
import { getBearingDeg, toMapCoordinate, toMapCoordinates, toPosition } from '../../utils/geo';
import { getPointAtOffset } from '../../utils/polyline';
import { Icon } from '../common/Icon';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const ARROW_LOOKAHEAD_M = 20;
const COURSE_STEP_DEG = 15;

export function RouteLine({ polyline, color, width, zIndex, onPress }) {
  const { Polyline } = useNativeComponents();
  const coordinates = useMemo(() => toMapCoordinates(polyline), [polyline]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      tappable={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

/** Centres its children on a `{ lat, lon }` position. */
export function CenteredMarker({ position, zIndex, onPress, children }) {
  const { Marker } = useNativeComponents();
  return (
    <Marker
      coordinate={toMapCoordinate(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      onPress={onPress}
    >
      {/* Fabric would flatten a wrapper that has only layout styles, and size the marker by its child. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

function IconMarker({ position, icon, rotationDeg = 0 }) {
  const styles = useStyles(createStyles);
  const transform = [{ rotate: `${rotationDeg}deg` }];
  return (
    <CenteredMarker position={position} zIndex={3}>
      <View style={styles.icon}>
        <Icon name={icon} size={12} tone="background" style={{ transform }} />
      </View>
    </CenteredMarker>
  );
}

/** Points along `path`, a result of `measurePolyline`, at `offsetM`. */
export function DirectionArrow({ path, offsetM }) {
  const position = toPosition(getPointAtOffset(path, offsetM));
  const nextPosition = toPosition(getPointAtOffset(path, offsetM + ARROW_LOOKAHEAD_M));
  const rotationDeg = getBearingDeg(position, nextPosition);
  return <IconMarker position={position} icon="arrow-up" rotationDeg={rotationDeg} />;
}

export function StartMarker({ position }) {
  const styles = useStyles(createStyles);
  return (
    <CenteredMarker position={position} zIndex={10}>
      <View style={styles.start} />
    </CenteredMarker>
  );
}

/** The user's position, with an arrow along `courseDeg` unless that is null. */
export function UserMarker({ position, courseDeg }) {
  const styles = useStyles(createStyles);
  const rotationDeg = courseDeg && Math.round(courseDeg / COURSE_STEP_DEG) * COURSE_STEP_DEG;
  const transform = [{ rotate: `${rotationDeg}deg` }];
  return (
    // A marker is a bitmap on Android, so it remounts when the arrow turns.
    <CenteredMarker key={rotationDeg} position={position} zIndex={11}>
      <View testID="userMarker" style={styles.user}>
        {rotationDeg !== null && (
          <Icon name="arrow-up" size={16} tone="onAccent" style={{ transform }} />
        )}
      </View>
    </CenteredMarker>
  );
}

/** Marks a route's start, and its finish when that is somewhere else. */
export function EndpointMarkers({ polyline }) {
  const isRoundTrip = isEqual(polyline[0], polyline.at(-1));
  return (
    <>
      {!isRoundTrip && <IconMarker position={toPosition(polyline.at(-1))} icon="flag" />}
      <StartMarker position={toPosition(polyline[0])} />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    icon: {
      width: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 9,
      backgroundColor: colors.text,
    },
    user: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      borderWidth: 3,
      borderColor: colors.card,
      backgroundColor: colors.accent,
    },
    start: {
      width: 18,
      height: 18,
      borderRadius: 9,
      borderWidth: 5,
      borderColor: colors.text,
      backgroundColor: colors.card,
    },
  });
