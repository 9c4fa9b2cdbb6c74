import BottomSheet, { BottomSheetHandle, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedHours } from './PinnedHours';
import { PlanMap } from './PlanMap';
import { PlanResults } from './PlanResults';
import { RequestChips } from './RequestChips';
import { StartBar } from './StartBar';
import { useSnapIndex } from './useSnapIndex';
import { GUTTER, MAX_CONTENT_WIDTH, MIN_TARGET_SIZE } from '../../constants/layout';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useStyles } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';

const SNAP_INDEX = { advice: 0, cards: 1, table: 2 };
// The heights that show the sheet down to its advice line, and down to its third card.
const ADVICE_SNAP_HEIGHT = 108;
const CARDS_SNAP_HEIGHT = 458;
const SHEET_HEADER_HEIGHT = 56;
const MIN_MAP_HEIGHT = 160;
const START_BAR_MARGIN = 8;
// By default a drag in any direction activates the sheet's pan, which cancels the table's scroll.
const PAN_ACTIVE_OFFSET_Y = [-10, 10];

const SheetHeaderContext = createContext(null);

/** Returns ascending heights, also in a window as short as a split screen's. */
function getSnapPoints(availableHeight) {
  const minMapHeight = Math.min(MIN_MAP_HEIGHT, availableHeight / 2);
  const cardsHeight = Math.min(CARDS_SNAP_HEIGHT, availableHeight - minMapHeight);
  return [Math.min(ADVICE_SNAP_HEIGHT, cardsHeight / 2), cardsHeight, availableHeight];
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
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { changeSelection, refreshPlan } = usePlanActions();
  const [pullToRefresh, isRefreshing] = usePendingAction(refreshPlan);
  const sheetRef = useRef(null);
  const scrollViewRef = useRef(null);
  const tableRef = useRef({ bottom: 0, shouldReveal: false });
  const [height, setHeight] = useState(CARDS_SNAP_HEIGHT + MIN_MAP_HEIGHT + insets.top);
  const [snapIndex, animatedIndex] = useSnapIndex(SNAP_INDEX.cards);
  const snapPoints = useMemo(() => getSnapPoints(height - insets.top), [height, insets.top]);
  const isExpanded = snapIndex === SNAP_INDEX.table;
  const mapPadding = {
    top: insets.top + MIN_TARGET_SIZE - START_BAR_MARGIN,
    right: 0,
    bottom: snapPoints[snapIndex === SNAP_INDEX.advice ? SNAP_INDEX.advice : SNAP_INDEX.cards],
    left: 0,
  };

  function toggleTable() {
    tableRef.current.shouldReveal = !isExpanded;
    sheetRef.current.snapToIndex(isExpanded ? SNAP_INDEX.cards : SNAP_INDEX.table);
  }

  // The sheet's content cannot scroll until the sheet is fully open.
  function handleSnap(index) {
    if (tableRef.current.shouldReveal) {
      const viewportHeight = snapPoints[SNAP_INDEX.table] - SHEET_HEADER_HEIGHT - GUTTER;
      scrollViewRef.current.scrollTo({ y: Math.max(0, tableRef.current.bottom - viewportHeight) });
    }
    if (index !== SNAP_INDEX.table) scrollViewRef.current.scrollTo({ y: 0, animated: false });
    tableRef.current.shouldReveal = false;
  }

  function handleTableLayout({ nativeEvent: { layout } }) {
    tableRef.current.bottom = layout.y + layout.height;
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A detached screen reports no height.
    if (layout.height > insets.top) setHeight(layout.height);
  }

  const header = (
    <Row align="flex-start" style={styles.column}>
      <Column isFlexible>
        <RequestChips request={view.place.lastRequest} />
      </Column>
      {(isExpanded || view.hasTable) && (
        <Button
          variant="plain"
          label={t(isExpanded ? 'plan.collapseSheet' : 'plan.expandSheet')}
          onPress={toggleTable}
        />
      )}
    </Row>
  );
  return (
    <Column isFlexible>
      <Column isFlexible onLayout={handleLayout}>
        <PlanMap view={view} mapPadding={mapPadding} onSelect={changeSelection} />
        <StartBar place={view.place} style={{ top: insets.top + START_BAR_MARGIN }} />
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
                <PlanResults view={view} onTableLayout={handleTableLayout} />
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetHeaderContext>
      </Column>
      <PinnedHours view={view} />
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
