import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePlusAction } from '../../hooks/usePlusAction';
import { selectPermissions } from '../../store/device/slice';
import { selectWindows } from '../../store/settings/selectors';
import { selectSettings } from '../../store/settings/slice';
import { setPermissionSetting } from '../../store/settings/thunks';
import { GuardedToggleRow } from './GuardedToggleRow';

/** The switch of the air alerts, which both tiers have. */
export function AqiAlertsRow() {
  const { t } = useTranslation();
  const { runAction } = usePlusAction();
  const isEnabled = useSelector(selectSettings).areAqiAlertsEnabled;
  const isGranted = useSelector(selectPermissions).notifications === 'granted';
  const hasWindows = useSelector(selectWindows).length > 0;
  return (
    <GuardedToggleRow
      serviceName="notifications"
      icon="notifications-outline"
      title={t('alerts.title')}
      subtitle={t(hasWindows ? 'alerts.detail' : 'alerts.detailNoWindow')}
      isOn={isEnabled && isGranted}
      onChange={(isOn) => runAction(() => setPermissionSetting('areAqiAlertsEnabled', isOn))}
    />
  );
}
