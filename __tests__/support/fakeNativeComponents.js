import { useImperativeHandle } from 'react';
import { View } from 'react-native';

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {}, fitToCoordinates() {} }));
  return <View testID="MapView" {...props} />;
}

function Polyline(props) {
  return <View testID="Polyline" {...props} />;
}

function Marker(props) {
  return <View testID="Marker" {...props} />;
}

function DateTimePicker(props) {
  return <View testID="DateTimePicker" {...props} />;
}

/** The `components` prop of `App`. Each fake is a View that keeps the native component's props. */
export const fakeNativeComponents = { MapView, Polyline, Marker, DateTimePicker };
