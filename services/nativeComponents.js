import DateTimePicker from '@react-native-community/datetimepicker';
import MapView, { Marker, Polyline } from 'react-native-maps';

/** The `components` argument of `startApp` on a phone. */
export const nativeComponents = { MapView, Polyline, Marker, DateTimePicker };
