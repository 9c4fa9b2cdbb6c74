import BottomSheet, { BottomSheetHandle, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CurrentAqiButton } from './CurrentAqiButton';
import { PinnedHours } from './PinnedHours';
import { PlanMap } from './PlanMap';
import { PlanResults } from './PlanResults';
import { RequestChips } from './RequestChips';
import { SheetToggle } from './SheetToggle';
import { StartBar } from './StartBar';
import { useSnapIndex } from './useSnapIndex';
import { GUTTER, MAX_CONTENT_WIDTH, MIN_TARGET_SIZE } from '../../constants/layout';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useStyles } from '../../hooks/useTheme';
import { Column } from '../common/Stack';

const SNAP_INDEX = { summary: 0, cards: 1, table: 2 };
// The heights of the header and of `PlanResults`'s sections, as assumed until they are measured.
const INITIAL_SECTION_HEIGHTS = { header: MIN_TARGET_SIZE, summary: 56, cards: 370, table: 0 };
const HANDLE_HEIGHT = 12;
const SECTION_MARGIN = 8;
const MIN_MAP_HEIGHT = 130;
const START_BAR_MARGIN = 8;
// By default a drag in any direction activates the sheet's pan, which cancels the table's scroll.
const PAN_ACTIVE_OFFSET_Y = [-10, 10];

const SheetHeaderContext = createContext(null);

/**
 * Returns the heights that show the summary, the first three cards and everything. They ascend also
 * in a window as short as a split screen's.
 */
function getSnapPoints(availableHeight, { header, summary, cards }) {
  const getSheetHeight = (bottom) => Math.ceil(HANDLE_HEIGHT + header + bottom + SECTION_MARGIN);
  const minMapHeight = Math.min(MIN_MAP_HEIGHT, availableHeight / 2);
  const cardsHeight = Math.min(getSheetHeight(cards), availableHeight - minMapHeight);
  return [Math.min(getSheetHeight(summary), cardsHeight - 1), cardsHeight, availableHeight];
}

/** Includes the header, because pulling the open sheet's content refreshes and does not drag. */
function SheetHandle(props) {
  const header = useContext(SheetHeaderContext);
  return (
    <>
      <BottomSheetHandle {...props} />
      {header}
    </>
  );
}

/** The phone layout: the map under a sheet with three heights, above the pinned hours. */
export function PlanSheetLayout({ view }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { changeSelection, refreshPlan } = usePlanActions();
  const [pullToRefresh, isRefreshing] = usePendingAction(refreshPlan);
  const sheetRef = useRef(null);
  const scrollViewRef = useRef(null);
  // The table's many cells mount only when they are in view, or about to be.
  const [isTableRequested, setIsTableRequested] = useState(false);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [sectionHeights, setSectionHeights] = useState(INITIAL_SECTION_HEIGHTS);
  const [snapIndex, animatedIndex] = useSnapIndex(SNAP_INDEX.cards);
  const [settledIndex, setSettledIndex] = useState(SNAP_INDEX.cards);
  const availableHeight = height - insets.top;
  const snapPoints = useMemo(
    () => getSnapPoints(availableHeight, sectionHeights),
    [availableHeight, sectionHeights],
  );
  const isExpanded = snapIndex === SNAP_INDEX.table;
  const mapPadding = {
    top: insets.top + MIN_TARGET_SIZE - START_BAR_MARGIN,
    right: 0,
    bottom: snapPoints[Math.min(snapIndex, SNAP_INDEX.cards)],
    left: 0,
  };

  function toggleTable() {
    setIsTableRequested(!isExpanded);
    sheetRef.current.snapToIndex(isExpanded ? SNAP_INDEX.cards : SNAP_INDEX.table);
  }

  const scrollForSnap = useEffectEvent(() => {
    if (settledIndex !== SNAP_INDEX.table) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    } else if (isTableRequested) {
      const viewportHeight = availableHeight - HANDLE_HEIGHT - sectionHeights.header - GUTTER;
      const tableBottom = sectionHeights.cards + SECTION_MARGIN + sectionHeights.table;
      scrollViewRef.current.scrollTo({ y: Math.max(0, tableBottom - viewportHeight) });
    }
  });

  // The content cannot scroll until the sheet has settled. This is an effect because the sheet calls
  // the `onChange` that it had when its animation began, before the table was measured.
  useEffect(() => scrollForSnap(), [settledIndex]);

  function handleSnap(index) {
    setSettledIndex(index);
    if (index !== SNAP_INDEX.table) setIsTableRequested(false);
  }

  function updateSectionHeight(name, sectionHeight) {
    // A detached screen reports no height.
    if (sectionHeight > 0) setSectionHeights((heights) => ({ ...heights, [name]: sectionHeight }));
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > insets.top) setHeight(layout.height);
  }

  const header = (
    <View
      onLayout={({ nativeEvent }) => updateSectionHeight('header', nativeEvent.layout.height)}
      style={styles.column}
    >
      <RequestChips request={view.place.lastRequest} />
    </View>
  );
  const toggle = (isExpanded || view.hasTable) && (
    <SheetToggle isExpanded={isExpanded} onPress={toggleTable} />
  );
  return (
    <Column isFlexible>
      <Column isFlexible onLayout={handleLayout}>
        <PlanMap view={view} mapPadding={mapPadding} onSelect={changeSelection} />
        <StartBar place={view.place} style={{ top: insets.top + START_BAR_MARGIN }}>
          <CurrentAqiButton view={view} />
        </StartBar>
        <SheetHeaderContext value={header}>
          <BottomSheet
            ref={sheetRef}
            index={SNAP_INDEX.cards}
            animatedIndex={animatedIndex}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            animateOnMount={false}
            // By default the sheet is one accessibility element, which hides its contents on iOS.
            accessible={false}
            activeOffsetY={PAN_ACTIVE_OFFSET_Y}
            onChange={handleSnap}
            handleComponent={SheetHandle}
            backgroundStyle={styles.sheet}
            handleStyle={styles.handle}
            handleIndicatorStyle={styles.handleIndicator}
          >
            <BottomSheetScrollView
              ref={scrollViewRef}
              // The sheet's gesture and Android read these two props; only iOS reads `refreshControl`.
              refreshing={isRefreshing}
              onRefresh={pullToRefresh}
              refreshControl={
                <RefreshControl refreshing={isRefreshing} onRefresh={pullToRefresh} />
              }
            >
              <View style={[styles.column, styles.results]}>
                <PlanResults
                  view={view}
                  isTableVisible={isExpanded || isTableRequested}
                  onSectionLayout={updateSectionHeight}
                />
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetHeaderContext>
      </Column>
      <PinnedHours view={view} accessory={toggle} />
    </Column>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    sheet: {
      borderRadius: 22,
      backgroundColor: colors.background,
      boxShadow: `0 -2px 12px ${colors.shadow}`,
    },
    handle: { paddingTop: 7, paddingBottom: 1 },
    handleIndicator: { width: 36, backgroundColor: colors.inactive },
    column: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: GUTTER,
    },
    results: { paddingBottom: GUTTER },
  });
