import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankBadge } from './RankBadge';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../../constants/layout';
import { createRouteHourTable } from '../../domain/routeCandidates';
import { useFormatter } from '../../hooks/useFormatter';
import { formatHourName, formatHourPhrase } from '../../locales/adviceText';
import { formatAqi } from '../../locales/aqiText';
import { joinLabel } from '../../locales/formatter';
import { formatRouteTitle } from '../../locales/routeText';
import { HOUR_CELL_WIDTH, HourCell, HourHeading } from '../aqi/HourCell';
import { HourScroller } from '../aqi/HourScroller';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

function BestPairButton({ cell, view, onSelect }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { routeId, hour, estAqi } = cell;
  return (
    <Touchable onPress={() => onSelect({ routeId, startMs: hour.startMs })} style={styles.bestPair}>
      <Icon name="star" size={14} tone="accent" />
      <AppText variant="caption" tone="accent" style={styles.flexible}>
        {t(`plan.tableBest.${hour.baseline.scope}`, {
          title: formatRouteTitle(view.routes.find(({ id }) => id === routeId)),
          time: formatHourPhrase(hour, { formatter, nowMs: view.nowMs }),
          aqi: estAqi,
        })}
      </AppText>
    </Touchable>
  );
}

/** One row per route and one cell per hour. `onSelect` receives `{ routeId, startMs }`. */
export function RouteHourTable({ view, onSelect }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { routes, visibleHours, selectedRoute, selectedHour, nowMs } = view;
  // Rows keep their first order, so that they do not move under a finger when the ranking changes.
  const [initialRoutes] = useState(routes);
  const rowRoutes = sortBy(
    routes,
    (route) => initialRoutes.find(({ id }) => id === route.id)?.rank,
  );
  const { rows, bestCell } = createRouteHourTable(rowRoutes, visibleHours);
  const titles = rowRoutes.map(formatRouteTitle);
  const aqiUnit = t('aqi.unit');
  const hourNames = useMemo(
    () => visibleHours.map((hour) => formatHourName(hour, { formatter, nowMs })),
    [formatter, nowMs, visibleHours],
  );

  return (
    <Card gap={0} style={styles.card}>
      <Row align="flex-end">
        <View aria-hidden style={styles.routeColumn}>
          {rowRoutes.map((route, rowIndex) => (
            <Row key={route.id} gap={6} style={styles.routeHeading}>
              <RankBadge rank={route.rank} isSelected={route === selectedRoute} />
              <AppText
                variant="footnote"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.flexible}
              >
                {titles[rowIndex]}
              </AppText>
            </Row>
          ))}
        </View>
        <HourScroller selectedIndex={visibleHours.indexOf(selectedHour)} padding={4}>
          <View>
            <Row aria-hidden>
              {visibleHours.map((hour) => (
                <View key={hour.startMs} style={styles.hourHeading}>
                  <HourHeading
                    startMs={hour.startMs}
                    isNow={hour.isNow}
                    isDark={hour.isDark}
                    isSelected={hour === selectedHour}
                  />
                </View>
              ))}
            </Row>
            {rows.map(({ route, cells }, rowIndex) => (
              <Row key={route.id}>
                {cells.map((cell, hourIndex) => (
                  <HourCell
                    key={hourIndex}
                    label={joinLabel(
                      titles[rowIndex],
                      hourNames[hourIndex],
                      `${aqiUnit} ${formatAqi(cell.estAqi)}`,
                      cell === bestCell && t('plan.bestPair'),
                    )}
                    routeId={route.id}
                    startMs={cell.hour.startMs}
                    estAqi={cell.estAqi}
                    hasStar={cell === bestCell}
                    isSelected={route === selectedRoute && cell.hour === selectedHour}
                    onSelect={onSelect}
                  />
                ))}
              </Row>
            ))}
          </View>
        </HourScroller>
      </Row>
      {bestCell && <BestPairButton cell={bestCell} view={view} onSelect={onSelect} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 4, paddingLeft: 10, paddingRight: 0, overflow: 'hidden' },
  routeColumn: { width: 100, overflow: 'hidden' },
  routeHeading: { height: MIN_TARGET_SIZE },
  hourHeading: { width: HOUR_CELL_WIDTH },
  bestPair: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingLeft: 2,
    paddingRight: 12,
  },
  flexible: { flex: 1, minWidth: 0 },
});
