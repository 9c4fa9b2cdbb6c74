import sortBy from 'lodash/sortBy';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RankBadge } from './RankBadge';
import { findLabelPositions } from '../../domain/routeLabels';
import { useTheme } from '../../hooks/useTheme';
import { FittedMap } from '../map/FittedMap';
import { CenteredMarker, EndpointMarkers, RouteLine, StartMarker } from '../map/MapOverlays';

/** The selected route is bold, and the others are dim and tappable. */
export function PlanMap({ view, mapPadding, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Apple Maps takes the padding as layout margins, to which UIKit adds the safe area itself.
  const topPadding = mapPadding.top - (Platform.OS === 'ios' ? insets.top : 0);
  const { place, routes, candidates, selectedRoute } = view;
  const { lat, lon } = place;
  // Framing the candidates, not the ranked routes, keeps the map still when the hour changes.
  const points = useMemo(
    () => [[lat, lon], ...candidates.flatMap(({ polyline }) => polyline)],
    [candidates, lat, lon],
  );
  const labelPositions = useMemo(() => findLabelPositions(candidates), [candidates]);

  return (
    <FittedMap
      label={t('plan.mapLabel')}
      points={points}
      mapPadding={{ ...mapPadding, top: topPadding }}
    >
      {/* Apple Maps ignores zIndex and draws in mount order, so the selected route mounts last. */}
      {sortBy(routes, (route) => route === selectedRoute).map((route) => {
        const isSelected = route === selectedRoute;
        const selectRoute = () => onSelect({ routeId: route.id });
        return (
          <Fragment key={`${route.id}:${route.rank}:${isSelected}`}>
            <RouteLine
              polyline={route.polyline}
              color={isSelected ? colors.accent : colors.inactive}
              width={isSelected ? 5 : 3}
              zIndex={isSelected ? 2 : 1}
              onPress={selectRoute}
            />
            <CenteredMarker
              position={labelPositions[route.id]}
              zIndex={isSelected ? 4 : 3}
              onPress={selectRoute}
            >
              <RankBadge rank={route.rank} isSelected={isSelected} />
            </CenteredMarker>
          </Fragment>
        );
      })}
      {selectedRoute ? (
        <EndpointMarkers polyline={selectedRoute.polyline} />
      ) : (
        <StartMarker position={place} />
      )}
    </FittedMap>
  );
}
