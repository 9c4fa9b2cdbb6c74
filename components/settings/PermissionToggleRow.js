import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { usePlusAction } from '../../hooks/usePlusAction';
import { selectPermissions } from '../../store/device/slice';
import { recoverPermission } from '../../store/device/thunks';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectSettings } from '../../store/settings/slice';
import { SERVICE_NAME_BY_SETTING, setPermissionSetting } from '../../store/settings/thunks';
import { ToggleRow } from '../common/List';

const ROW_BY_SETTING = {
  healthEnabled: { icon: 'heart-outline', feature: 'guidedWalk' },
  calendarEnabled: { icon: 'calendar-outline', feature: 'calendar' },
  isWatchPaired: { icon: 'watch-outline', feature: 'guidedWalk' },
};

/** A toggle that is off and disabled, with the reason, while its service's permission is denied. */
export function GuardedToggleRow({ serviceName, ...rowProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (useSelector(selectPermissions)[serviceName] !== 'denied') return <ToggleRow {...rowProps} />;
  return (
    <ToggleRow
      {...rowProps}
      subtitle={t(`errors.${serviceName}Denied`)}
      isOn={false}
      isToggleDisabled
      onPress={() => dispatch(recoverPermission(serviceName))}
    />
  );
}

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
      isPlus={!isPlus}
      isOn={isPlus && isEnabled && isGranted}
      onChange={(isOn) =>
        runWithPlus(feature, () => runAction(() => setPermissionSetting(settingName, isOn)))
      }
    />
  );
}
