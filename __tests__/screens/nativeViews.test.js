// What the native map and sheet require of their props and children.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AppState, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { advanceTime } from '../support/fakeClock';
import { fakeNativeComponents } from '../support/fakeNativeComponents';
import { renderApp, suspendApp } from '../support/renderApp';
import { openTab, pressElement } from '../support/userActions';

const FRAME_MS = 20;

const getMap = () => screen.getByTestId('MapView');
const listOverlays = () => screen.getAllByTestId(/^(Polyline|Marker)$/);
const selectOtherRoute = () => pressElement(screen.getAllByTestId('Polyline')[0]);

function sendLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 390, height } } });
}

afterEach(() => {
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  initialWindowMetrics.insets.top = 0;
});

test('the map has no mapPadding before it is ready', async () => {
  await renderApp();

  expect(getMap().props.mapPadding).toBeUndefined();
});

test.each([
  ['ios', 36],
  ['android', 83],
])('on %s, a top inset of 47 gives a top mapPadding of %d', async (platform, expectedTop) => {
  Platform.OS = platform;
  initialWindowMetrics.insets.top = 47;
  await renderApp();

  fireEvent(getMap(), 'mapReady');

  expect(getMap().props.mapPadding).toEqual({ top: expectedTop, right: 0, bottom: 434, left: 0 });
});

test('the camera is fitted one frame after mapPadding is set', async () => {
  const fitToCoordinates = jest.fn();
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates }));
    return <fakeNativeComponents.MapView {...props} />;
  }
  await renderApp({ components: { MapView } });

  sendLayout(getMap(), 600);
  fireEvent(getMap(), 'mapReady');
  expect(fitToCoordinates).toHaveBeenCalledTimes(0);

  await advanceTime(FRAME_MS);
  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('selecting another route remounts every overlay', async () => {
  await renderApp();
  const previousOverlays = listOverlays();

  await selectOtherRoute();

  expect(listOverlays().filter((overlay) => previousOverlays.includes(overlay)).length).toBe(0);
});

test('the content of a marker is not flattened, so that it keeps its size', async () => {
  await renderApp();

  expect(screen.getAllByTestId('Marker')[0].props.children.props.collapsable).toBe(false);
});

describe.each([
  { platform: 'android', outcome: 'remounts', isRemountExpected: true },
  { platform: 'ios', outcome: 'stays mounted', isRemountExpected: false },
])('on $platform, the map $outcome', ({ platform, isRemountExpected }) => {
  let previousMap;

  beforeEach(async () => {
    Platform.OS = platform;
    await renderApp();
    previousMap = getMap();
  });

  test('when its screen is focused again', async () => {
    await openTab('Settings');
    await openTab('Plan');

    expect(getMap() !== previousMap).toBe(isRemountExpected);
  });

  test('after its overlays changed in the background', async () => {
    AppState.currentState = 'background';
    await selectOtherRoute();
    AppState.currentState = 'active';
    await suspendApp();

    expect(getMap() !== previousMap).toBe(isRemountExpected);
  });
});

test('on android, the map stays mounted when nothing changed in the background', async () => {
  Platform.OS = 'android';
  await renderApp();
  const previousMap = getMap();

  await suspendApp();

  expect(getMap() === previousMap).toBe(true);
});

test.each([
  [630, [120, 434, 630]],
  [440, [120, 310, 440]],
  [100, [49, 50, 100]],
])('a height of %d gives the ascending snap points %j', async (height, expectedSnapPoints) => {
  await renderApp();
  const sheet = screen.UNSAFE_getByType(BottomSheet);

  sendLayout(sheet, height);

  expect(sheet.props.snapPoints).toEqual(expectedSnapPoints);
});

test("the sheet's scroll view has the refresh props that Android reads", async () => {
  await renderApp();

  const [scrollView] = within(screen.UNSAFE_getByType(BottomSheet)).UNSAFE_getAllByType(
    BottomSheetScrollView,
  );

  expect(scrollView.props.refreshing).toBe(false);
  expect(scrollView.props.onRefresh).toEqual(expect.any(Function));
});
