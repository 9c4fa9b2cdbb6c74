import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usePendingAction } from './usePendingAction';
import { locateUser } from '../store/device/thunks';
import { showErrorToast } from '../utils/toast';

/**
 * Returns `[locate, isLocating]`. `locate` calls `onPosition` with `{ lat, lon }`, or shows the
 * cause and calls `onFailure`. It does neither once the user has left the screen.
 */
export function useCurrentLocation({ onPosition, onFailure }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();

  return usePendingAction(async () => {
    const { position, error } = await dispatch(locateUser());
    if (!navigation.isFocused()) return;
    if (position) {
      onPosition(position);
    } else {
      showErrorToast(t(`errors.${error}`));
      onFailure?.();
    }
  });
}
