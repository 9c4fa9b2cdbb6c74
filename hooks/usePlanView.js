import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getSegmentEstimates } from '../domain/aqiSeries';
import { analyzeRoute } from '../domain/routeAnalysis';
import { selectPlanView } from '../store/plan/viewSelectors';

export function usePlanView(query) {
  return useSelector((state) => selectPlanView(state, query));
}

/** Returns `analyzeRoute`, and `isUncertain`, for a plan view's selected route and start time. */
export function useRouteAnalysis({ selectedRoute: route, startMs }) {
  return useMemo(
    () => ({
      ...analyzeRoute(route, getSegmentEstimates(route.aqiSeries, startMs)),
      isUncertain: !route.activity.isStartKnown,
    }),
    [route, startMs],
  );
}
