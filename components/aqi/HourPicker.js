import { View } from 'react-native';

import { HourChart } from './HourChart';
import { HourStrip } from './HourStrip';
import { TimeZoneNote } from './TimeZoneNote';
import { GUTTER } from '../../constants/layout';
import { Column } from '../common/Stack';

/** The chart and the strip of a plan view's hours, for use inside a `Card`. */
export function HourPicker({ view, onSelect }) {
  return (
    <Column gap={8}>
      <HourChart hours={view.visibleHours} selectedHour={view.selectedHour} onSelect={onSelect} />
      <View style={{ marginHorizontal: -GUTTER }}>
        <HourStrip view={view} onSelect={onSelect} />
      </View>
      <TimeZoneNote placeTime={view.placeTime} />
    </Column>
  );
}
