import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { usePlusAction } from './usePlusAction';
import { choiceDiscarded } from '../store/places/slice';
import { selectPlanQuery } from '../store/plan/selectors';
import { selectionChanged } from '../store/plan/slice';
import {
  changeRequest,
  changeStartTime,
  choosePlace,
  confirmPlanPlace,
  refreshPlan,
  requestNextVariation,
  reverseRequest,
} from '../store/plan/thunks';
import { toStoredRoute } from '../store/resources/cacheSchemas';

/** The user's actions on Plan. Their identity is stable between renders. */
export function usePlanActions() {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { runAction } = usePlusAction();

  return useMemo(
    () => ({
      refreshPlan: () => runAction(refreshPlan),
      chooseStart: (start, choice) =>
        runAction((options) => choosePlace({ start, ...choice, ...options })),
      async planFromPlace(start) {
        navigation.navigate('Plan');
        await runAction((options) => choosePlace({ start, ...options }));
      },
      changeRequest: (request) => runAction(() => changeRequest(request)),
      reverseRequest: () => runAction(reverseRequest),
      requestNextVariation: () => runAction(requestNextVariation),
      discardChoice: () => dispatch(choiceDiscarded()),
      changeStartTime: ({ startMs }) => dispatch(changeStartTime(startMs)),
      changeSelection: ({ routeId, startMs }) => dispatch(selectionChanged({ routeId, startMs })),
      async openRoute(route) {
        dispatch(selectionChanged({ routeId: route.id }));
        if (!(await runAction(confirmPlanPlace))) return;
        const query = { ...selectPlanQuery(store.getState()), storedRoute: toStoredRoute(route) };
        navigation.navigate('RouteDetail', { query });
      },
      openPicker: (purpose, params) => navigation.navigate('PlacePicker', { purpose, ...params }),
    }),
    [dispatch, navigation, runAction, store],
  );
}
