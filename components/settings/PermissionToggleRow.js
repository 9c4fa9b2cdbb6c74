import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { GuardedToggleRow } from './GuardedToggleRow';
import { usePlusAction } from '../../hooks/usePlusAction';
import { selectPermissions } from '../../store/device/slice';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectSettings } from '../../store/settings/slice';
import { SERVICE_NAME_BY_SETTING, setPermissionSetting } from '../../store/settings/thunks';

const ROW_BY_SETTING = {
  healthEnabled: { icon: 'heart-outline', feature: 'guidedWalk' },
  calendarEnabled: { icon: 'calendar-outline', feature: 'calendar' },
  isWatchPaired: { icon: 'watch-outline', feature: 'guidedWalk' },
};

/** The toggle of a Plus setting that needs a permission. `settingName` is in `ROW_BY_SETTING`. */
export function PermissionToggleRow({ settingName }) {
  const { t } = useTranslation();
  const { runAction, runWithPlus } = usePlusAction();
  const isPlus = useSelector(selectIsPlus);
  const serviceName = SERVICE_NAME_BY_SETTING[settingName];
  const isGranted = useSelector(selectPermissions)[serviceName] === 'granted';
  const isEnabled = useSelector(selectSettings)[settingName];
  const { icon, feature } = ROW_BY_SETTING[settingName];
  return (
    <GuardedToggleRow
      serviceName={serviceName}
      icon={icon}
      title={t(`settings.${settingName}.title`)}
      subtitle={t(`settings.${settingName}.detail`)}
      hasPlusTag={!isPlus}
      isOn={isPlus && isEnabled && isGranted}
      onChange={(isOn) =>
        runWithPlus(feature, () => runAction(() => setPermissionSetting(settingName, isOn)))
      }
    />
  );
}
