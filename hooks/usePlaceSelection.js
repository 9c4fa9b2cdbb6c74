import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from './useFormatter';
import { usePlanActions } from './usePlanActions';
import { usePlusAction } from './usePlusAction';
import { usePaywall } from '../contexts/PaywallContext';
import { DESTINATION_RANGE_M, getDestinationError, setDestination } from '../domain/routeRequest';
import { formatCoordinateName, formatPlaceName } from '../locales/placeText';
import { savePlace } from '../store/places/thunks';
import { selectPlanPlace } from '../store/plan/selectors';
import { showErrorToast } from '../utils/toast';

/**
 * Returns the function that closes the pickers and applies the picked Place or
 * `{ lat, lon, name? }`. It takes the pickers' navigation parameters.
 *
 * @param {object} params
 * @param {'start' | 'replace' | 'save' | 'destination'} params.purpose
 * @param {object} [params.request] The edited request that a picked destination completes.
 */
export function usePlaceSelection({ purpose, request }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const planPlace = useSelector(selectPlanPlace);
  const { chooseStart, changeRequest } = usePlanActions();
  const { runAction } = usePlusAction();
  const { openPaywall } = usePaywall();

  function applyStart(start) {
    navigation.popTo('Tabs', { screen: 'Plan' });
    chooseStart(start, { isReplacement: purpose === 'replace' });
  }

  async function applySavedPlace(start) {
    navigation.popTo('Tabs', { screen: 'Places' });
    const result = await runAction(() => savePlace(start));
    if (result?.isAtLimit) openPaywall('activePlaces');
  }

  function applyDestination({ lat, lon, name = formatCoordinateName({ lat, lon }) }) {
    const error = getDestinationError(planPlace, { lat, lon });
    if (error) {
      showErrorToast(
        t(`request.${error}`, {
          name: formatPlaceName(planPlace),
          minDistance: formatter.formatShortDistance(DESTINATION_RANGE_M.min),
          maxDistance: formatter.formatCompactDistance(DESTINATION_RANGE_M.max),
        }),
      );
      return;
    }
    navigation.popTo('Tabs', { screen: 'Plan' });
    changeRequest(setDestination(request, { name, lat, lon }));
  }

  if (purpose === 'destination') return applyDestination;
  return purpose === 'save' ? applySavedPlace : applyStart;
}
