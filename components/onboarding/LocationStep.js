import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { usePlanActions } from '../../hooks/usePlanActions';
import { Button } from '../common/Button';
import { NoticeScreen } from '../common/NoticeScreen';

/** `onFinish` receives the navigation routes to open above the tabs. */
export function LocationStep({ onFinish }) {
  const { t } = useTranslation();
  const { chooseStart } = usePlanActions();
  const openPicker = () => onFinish([{ name: 'PlacePicker', params: { purpose: 'start' } }]);
  const [locateUser, isLocating] = useCurrentLocation({
    onPosition(position) {
      onFinish([]);
      chooseStart(position);
    },
    onFailure: openPicker,
  });
  const footer = (
    <>
      <Button
        icon="locate"
        label={t('onboarding.useLocation')}
        isBusy={isLocating}
        onPress={locateUser}
      />
      <Button variant="plain" label={t('onboarding.choosePlace')} onPress={openPicker} />
    </>
  );
  return (
    <NoticeScreen
      icon="location"
      title={t('onboarding.locationTitle')}
      message={t('onboarding.locationMessage')}
      footer={footer}
    />
  );
}
