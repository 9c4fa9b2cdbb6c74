import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ScrollContent, StackScreen } from '../components/common/Screen';
import { Column } from '../components/common/Stack';
import { ActivityNote } from '../components/route/ActivityNote';
import { DirectionsButton } from '../components/route/DirectionsButton';
import { MainRoadSection } from '../components/route/MainRoadSection';
import { RankSection } from '../components/route/RankSection';
import { RouteActions } from '../components/route/RouteActions';
import { RouteHeader } from '../components/route/RouteHeader';
import { RouteMap } from '../components/route/RouteMap';
import { RouteStats } from '../components/route/RouteStats';
import { SegmentSection } from '../components/route/SegmentSection';
import { StreetList } from '../components/route/StreetList';
import { WarningSection } from '../components/route/WarningSection';
import { usePlaceRefresh } from '../hooks/usePlaceRefresh';
import { usePlanActions } from '../hooks/usePlanActions';
import { usePlanView, useRouteAnalysis } from '../hooks/usePlanView';
import { formatRouteTitle } from '../locales/routeText';
import { selectPlanPlace } from '../store/plan/selectors';
import { loadPlanResources } from '../store/resources/thunks';

/** The `query` parameter is a `selectPlanView` query with a `storedRoute`. */
export function RouteDetailScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const { query } = params;
  const view = usePlanView(query);
  const { place, selectedRoute: route } = view;
  const analysis = useRouteAnalysis(view);
  const { changeStartTime, changeRequest } = usePlanActions();
  // Today and Scheduled Routes can open a route of another place than Plan's.
  const isPlanPlace = useSelector(selectPlanPlace)?.id === place.id;

  const selectHour = useCallback(
    ({ startMs }) => {
      navigation.setParams({ query: { ...query, startMs } });
      if (isPlanPlace) changeStartTime({ startMs });
    },
    [changeStartTime, isPlanPlace, navigation, query],
  );

  function planLitRoutes() {
    navigation.popTo('Tabs', { screen: 'Plan' });
    changeRequest({ ...place.lastRequest, preferLit: true });
  }

  usePlaceRefresh(place);

  return (
    <StackScreen title={formatRouteTitle(route)} footer={<DirectionsButton route={route} />}>
      <ScrollContent onRefresh={() => dispatch(loadPlanResources(place))}>
        <Column gap={12}>
          <RouteHeader view={view} onSelectHour={selectHour} />
          <RouteMap
            analysis={analysis}
            onExpand={() => navigation.navigate('RouteMap', { query })}
          />
          <RouteStats route={route} />
        </Column>
        <WarningSection
          route={route}
          onPreferLit={isPlanPlace && !place.lastRequest.preferLit ? planLitRoutes : null}
        />
        <ActivityNote view={view} onSelectHour={selectHour} />
        <SegmentSection analysis={analysis} elevationsM={route.elevationsM} />
        <MainRoadSection mainRoadRanges={analysis.mainRoadRanges} />
        <RouteActions view={view} query={query} />
        <RankSection view={view} />
        <StreetList streetRanges={analysis.streetRanges} />
      </ScrollContent>
    </StackScreen>
  );
}
