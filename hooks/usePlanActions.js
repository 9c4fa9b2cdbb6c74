import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { usePlusAction } from './usePlusAction';
import { selectPlanQuery } from '../store/plan/selectors';
import { choiceSettled, selectionChanged } from '../store/plan/slice';
import {
  changeRequest,
  changeStartTime,
  choosePlace,
  confirmPlanPlace,
  refreshPlan,
} from '../store/plan/thunks';
import { toStoredRoute } from '../store/resources/schemas';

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
      discardChoice: () => dispatch(choiceSettled()),
      changeStartTime: ({ startMs }) => dispatch(changeStartTime(startMs)),
      changeSelection: ({ routeId, startMs }) => dispatch(selectionChanged({ routeId, startMs })),
      async openRoute(route) {
        dispatch(selectionChanged({ routeId: route.id }));
        if (!(await runAction(confirmPlanPlace))) return;
        const query = { ...selectPlanQuery(store.getState()), storedRoute: toStoredRoute(route) };
        navigation.navigate('RouteDetail', { query });
      },
      openPicker: (purpose) => navigation.navigate('PlacePicker', { purpose }),
    }),
    [dispatch, navigation, runAction, store],
  );
}
