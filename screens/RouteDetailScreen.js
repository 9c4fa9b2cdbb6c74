import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { ScrollContent, StackScreen } from '../components/common/Screen';
import { Column } from '../components/common/Stack';
import { ActivityNote } from '../components/route/ActivityNote';
import { DirectionsButton } from '../components/route/DirectionsButton';
import { RankSection } from '../components/route/RankSection';
import { RouteActions } from '../components/route/RouteActions';
import { RouteHeader } from '../components/route/RouteHeader';
import { RouteMap } from '../components/route/RouteMap';
import { RouteStats } from '../components/route/RouteStats';
import { SegmentSection } from '../components/route/SegmentSection';
import { StreetList } from '../components/route/StreetList';
import { getSegmentEstimates } from '../domain/aqiSeries';
import { analyzeRoute } from '../domain/routeAnalysis';
import { usePlaceRefresh } from '../hooks/usePlaceRefresh';
import { usePlanView } from '../hooks/usePlanView';
import { formatRouteTitle } from '../locales/routeText';
import { loadPlanResources } from '../store/resources/thunks';

/** The `query` parameter is a `selectPlanView` query with a `storedRoute`. */
export function RouteDetailScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const { query } = params;
  const view = usePlanView(query);
  const { place, selectedRoute: route, startMs } = view;
  const analysis = useMemo(
    () => analyzeRoute(route, getSegmentEstimates(route.aqiSeries, startMs)),
    [route, startMs],
  );
  const selectHour = useCallback(
    (hour) => navigation.setParams({ query: { ...query, startMs: hour.startMs } }),
    [navigation, query],
  );

  usePlaceRefresh(place);

  return (
    <StackScreen title={formatRouteTitle(route)} footer={<DirectionsButton route={route} />}>
      <ScrollContent onRefresh={() => dispatch(loadPlanResources(place))}>
        <Column gap={12}>
          <RouteHeader view={view} />
          <RouteMap analysis={analysis} />
          <RouteStats route={route} />
        </Column>
        <ActivityNote view={view} onSelectHour={selectHour} />
        <SegmentSection analysis={analysis} />
        <RouteActions view={view} query={query} />
        <RankSection route={route} />
        <StreetList streetRanges={analysis.streetRanges} />
      </ScrollContent>
    </StackScreen>
  );
}
