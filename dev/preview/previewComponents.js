import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMarker, FakePolyline, UserLocationMarker } from './FakeMapOverlays';
import { FakeMapView } from './FakeMapView';

/** The `components` argument of `startApp` in a browser. */
export function createPreviewComponents({ location }) {
  function MapView({ showsUserLocation, children, ...mapProps }) {
    return (
      <FakeMapView {...mapProps}>
        {children}
        {showsUserLocation && <UserLocationMarker getPosition={location.getCurrentPosition} />}
      </FakeMapView>
    );
  }

  return {
    MapView,
    Polyline: FakePolyline,
    Marker: FakeMarker,
    DateTimePicker: FakeDateTimePicker,
  };
}
