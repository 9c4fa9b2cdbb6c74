import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectPermissions } from '../../store/device/slice';
import { recoverPermission } from '../../store/device/thunks';
import { ToggleRow } from '../common/List';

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
