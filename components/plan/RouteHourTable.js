import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankBadge } from './RankBadge';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../../constants/layout';
import { estimateCells, findBestCell } from '../../domain/routeHourTable';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { formatHourName, formatHourPhrase } from '../../locales/adviceText';
import { formatAqi, formatCategory } from '../../locales/aqiText';
import { joinLabel } from '../../locales/formatter';
import { formatRouteTitle } from '../../locales/routeText';
import { HOUR_CELL_WIDTH, HourCell, HourHeading } from '../aqi/HourCell';
import { HourScroller } from '../aqi/HourScroller';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

function BestCellButton({ cell, view, onSelect }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { routeId, hour, estAqi, category } = cell;
  return (
    <Touchable onPress={() => onSelect(cell)} style={styles.bestCell}>
      <Icon name="star" size={14} tone="accent" />
      <AppText variant="caption" tone="accent" style={styles.flexible}>
        {t(`plan.tableBest.${hour.baseline.scope}`, {
          title: formatRouteTitle(view.routes.find(({ id }) => id === routeId)),
          time: formatHourPhrase(hour, {
            formatter,
            nowMs: view.nowMs,
            selectedStartMs: view.startMs,
          }),
          aqi: estAqi,
          category: formatCategory(category),
        })}
      </AppText>
    </Touchable>
  );
}

/** One row per route, in card order, and one cell per hour. A cell selects its route and hour. */
export function RouteHourTable({ view }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { changeSelection } = usePlanActions();
  const { routes, candidates, selectedRoute, selectedHour, nowMs, isSensitiveGroup } = view;
  const hours = view.visibleHours;
  const cellsByRouteId = useMemo(
    () => estimateCells({ candidates, hours, nowMs, isSensitiveGroup }),
    [candidates, hours, nowMs, isSensitiveGroup],
  );
  const hourNames = useMemo(
    () => hours.map((hour) => formatHourName(hour, { formatter, nowMs })),
    [formatter, hours, nowMs],
  );
  const bestCell = findBestCell({ cellsByRouteId, routes, selectedRoute });
  const titles = routes.map(formatRouteTitle);
  const aqiUnit = t('aqi.unit');

  return (
    <Card gap={0} style={styles.card}>
      <Row align="flex-end">
        <View aria-hidden style={styles.routeColumn}>
          {routes.map((route, rowIndex) => (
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
        <HourScroller selectedIndex={hours.indexOf(selectedHour)} padding={4}>
          <View>
            <Row aria-hidden>
              {hours.map((hour) => (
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
            {routes.map((route, rowIndex) => (
              <Row key={route.id}>
                {cellsByRouteId[route.id].map((cell, hourIndex) => (
                  <HourCell
                    key={hourIndex}
                    label={joinLabel(
                      titles[rowIndex],
                      hourNames[hourIndex],
                      `${aqiUnit} ${formatAqi(cell.estAqi)}`,
                      cell === bestCell && t('plan.bestCell'),
                    )}
                    routeId={route.id}
                    startMs={cell.startMs}
                    estAqi={cell.estAqi}
                    isUncertain={!cell.isStartKnown}
                    isHighlighted={cell === bestCell}
                    isRecommendable={cell.isRecommendable}
                    isSelected={route === selectedRoute && cell.hour === selectedHour}
                    onSelect={changeSelection}
                  />
                ))}
              </Row>
            ))}
          </View>
        </HourScroller>
      </Row>
      {bestCell && <BestCellButton cell={bestCell} view={view} onSelect={changeSelection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 4, paddingLeft: 10, paddingRight: 0, overflow: 'hidden' },
  routeColumn: { width: 100, overflow: 'hidden' },
  routeHeading: { height: MIN_TARGET_SIZE },
  hourHeading: { width: HOUR_CELL_WIDTH },
  bestCell: {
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
