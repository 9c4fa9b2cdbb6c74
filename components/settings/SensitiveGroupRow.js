import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsSensitiveGroup } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { ToggleRow } from '../common/List';

/** The switch for `isSensitiveGroup`. Props override those of the row. */
export function SensitiveGroupRow(rowProps) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ToggleRow
      icon="medkit-outline"
      title={t('sensitiveGroup.title')}
      subtitle={t('sensitiveGroup.detail')}
      isOn={useSelector(selectIsSensitiveGroup)}
      onChange={(isSensitiveGroup) => dispatch(settingsChanged({ isSensitiveGroup }))}
      {...rowProps}
    />
  );
}
