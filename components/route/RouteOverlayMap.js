import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';

import { ExtremeMarker } from './ExtremeMarker';
import { getAqiColors } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { isRetraced } from '../../utils/polyline';
import { FittedMap } from '../map/FittedMap';
import { DirectionArrow, EndpointMarkers, RouteLine } from '../map/MapOverlays';

const ARROW_SPACING_M = 400;
const MIN_ARROW_COUNT = 3;
// An arrow's position within its share of the route: early, so that the first shows how to set off.
const ARROW_PHASE = 0.25;
// Leaves room for an `ExtremeMarker` on any side.
const EDGE_PADDING = { top: 42, right: 80, bottom: 42, left: 80 };

/**
 * A map of the route coloured by AQI category, with a heavy outline beside main roads. `analysis` is
 * from `analyzeRoute`. It frames `points`, by default the route, and draws `children` last.
 */
export function RouteOverlayMap({ analysis, points, maxArrowCount, children, ...mapProps }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { path, categoryRanges, mainRoadRanges, extremeRanges, isUncertain } = analysis;
  // Arrows in both directions along one line would contradict each other.
  const arrowSpanM = path.lengthM / (isRetraced(path.polyline) ? 2 : 1);
  const arrowCount = clamp(
    Math.round(arrowSpanM / ARROW_SPACING_M),
    MIN_ARROW_COUNT,
    maxArrowCount,
  );
  return (
    <FittedMap
      label={t('detail.mapLabel')}
      points={points ?? path.polyline}
      edgePadding={EDGE_PADDING}
      {...mapProps}
    >
      <RouteLine polyline={path.polyline} color={colors.inactive} width={7} zIndex={1} />
      {mainRoadRanges.map(({ startM, polyline }) => (
        <RouteLine key={startM} polyline={polyline} color={colors.text} width={13} zIndex={2} />
      ))}
      {categoryRanges.map(({ startM, category, polyline }) => (
        <RouteLine
          key={startM}
          polyline={polyline}
          color={
            isUncertain || !category ? colors.textSecondary : getAqiColors(category, colors).fill
          }
          width={5}
          zIndex={3}
        />
      ))}
      {range(arrowCount).map((index) => (
        <DirectionArrow
          key={index}
          path={path}
          offsetM={((index + ARROW_PHASE) / arrowCount) * arrowSpanM}
        />
      ))}
      {Object.entries(extremeRanges ?? {}).map(([extreme, { midpoint, estAqi, labelSide }]) => (
        <ExtremeMarker
          key={`${extreme}:${estAqi}:${labelSide}`}
          position={midpoint}
          side={labelSide}
          estAqi={estAqi}
          isUncertain={isUncertain}
          caption={t(`detail.${extreme}Marker`)}
        />
      ))}
      <EndpointMarkers polyline={path.polyline} />
      {children}
    </FittedMap>
  );
}
