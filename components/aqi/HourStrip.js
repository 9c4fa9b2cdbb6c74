import { useMemo } from 'react';

import { HourCell } from './HourCell';
import { HourScroller } from './HourScroller';
import { useFormatter } from '../../hooks/useFormatter';
import { formatHourLabel } from '../../locales/adviceText';

/** The next 24 hours of a plan view. Cleaner hours are marked, and the window is underlined. */
export function HourStrip({ view, onSelect }) {
  const formatter = useFormatter();
  const { visibleHours, selectedHour, nowMs } = view;
  const labels = useMemo(
    () => visibleHours.map((hour) => formatHourLabel(hour, { formatter, nowMs })),
    [formatter, nowMs, visibleHours],
  );
  return (
    <HourScroller selectedIndex={visibleHours.indexOf(selectedHour)} padding={10}>
      {visibleHours.map((hour, index) => (
        <HourCell
          key={hour.isNow ? 'now' : hour.startMs}
          label={labels[index]}
          startMs={hour.startMs}
          estAqi={hour.estAqi}
          hasHeading
          isUncertain={!hour.isStartKnown}
          isHighlighted={hour.isCleaner}
          isRecommendable={hour.isRecommendable}
          isNow={hour.isNow}
          isDark={hour.isDark}
          isInWindow={hour.isInWindow}
          isSelected={hour === selectedHour}
          onSelect={onSelect}
        />
      ))}
    </HourScroller>
  );
}
