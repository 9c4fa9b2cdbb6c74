import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from './useFormatter';
import { usePlanActions } from './usePlanActions';
import { usePlusAction } from './usePlusAction';
import { DESTINATION_RANGE_M, getDestinationError } from '../domain/routeRequest';
import { savePlace } from '../store/places/thunks';
import { selectPlanPlace } from '../store/plan/selectors';
import { showErrorToast, showSuccessToast } from '../utils/toast';

/**
 * Returns the function that closes the pickers and applies the picked Place or
 * `{ lat, lon, name? }`.
 *
 * @param {'start' | 'replace' | 'save' | 'destination'} purpose
 */
export function usePlaceSelection(purpose) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const planPlace = useSelector(selectPlanPlace);
  const { chooseStart, changeRequest } = usePlanActions();
  const { runAction } = usePlusAction();

  function applyStart(start) {
    navigation.popTo('Tabs', { screen: 'Plan' });
    chooseStart(start, { isReplacement: purpose === 'replace' });
  }

  async function applySavedPlace(start) {
    navigation.popTo('Tabs', { screen: 'Places' });
    if (await runAction(() => savePlace(start))) showSuccessToast(t('places.saved'));
  }

  function applyDestination({ lat, lon, name = t('picker.unnamedDestination') }) {
    const error = getDestinationError(planPlace, { lat, lon });
    if (error) {
      const minDistance = formatter.formatShortDistance(DESTINATION_RANGE_M.min);
      const maxDistance = formatter.formatCompactDistance(DESTINATION_RANGE_M.max);
      showErrorToast(t(`request.${error}`, { minDistance, maxDistance }));
      return;
    }
    navigation.popTo('Tabs', { screen: 'Plan' });
    changeRequest({ ...planPlace.lastRequest, loop: false, destination: { name, lat, lon } });
  }

  if (purpose === 'destination') return applyDestination;
  return purpose === 'save' ? applySavedPlace : applyStart;
}
