import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CurrentAqiButton } from './CurrentAqiButton';
import { PinnedHours } from './PinnedHours';
import { PlanMap } from './PlanMap';
import { PlanResults } from './PlanResults';
import { RequestChips } from './RequestChips';
import { StartBar } from './StartBar';
import { SIDE_PANEL_WIDTH } from '../../constants/layout';
import { usePlanActions } from '../../hooks/usePlanActions';
import { ScrollContent } from '../common/Screen';
import { Column, Row } from '../common/Stack';

/** The tablet and desktop layout: the list beside the map. */
export function PlanWideLayout({ view }) {
  const insets = useSafeAreaInsets();
  const { changeSelection, refreshPlan } = usePlanActions();
  return (
    <Column isFlexible testID="planWideLayout">
      <Row align="stretch" isFlexible>
        <Column style={{ width: SIDE_PANEL_WIDTH, paddingTop: insets.top + 8 }}>
          <ScrollContent onRefresh={refreshPlan} style={styles.list}>
            <RequestChips request={view.place.lastRequest} />
            <PlanResults view={view} />
          </ScrollContent>
        </Column>
        <Column isFlexible>
          <PlanMap
            view={view}
            mapPadding={{ top: insets.top + 56, right: 0, bottom: 0, left: 0 }}
            onSelect={changeSelection}
          />
          <StartBar place={view.place} style={{ top: insets.top + 12 }}>
            <CurrentAqiButton view={view} />
          </StartBar>
        </Column>
      </Row>
      <PinnedHours view={view} />
    </Column>
  );
}

const styles = StyleSheet.create({ list: { gap: 4 } });
