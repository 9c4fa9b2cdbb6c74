import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { openAlarmSettings } from '../../store/device/thunks';
import { ListGroup, ListRow } from '../common/List';

const ANDROID_14_API_LEVEL = 34;

/**
 * From Android 14, exact alarms are off until the user allows them. expo-notifications then uses an
 * inexact alarm and does not report it, so the notice always shows there.
 */
export function ExactAlarmNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const needsPermission = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  if (!needsPermission) return null;
  return (
    <ListGroup>
      <ListRow
        icon="alarm-outline"
        title={t('schedule.exactAlarmTitle')}
        subtitle={t('schedule.exactAlarmDetail')}
        onPress={() => dispatch(openAlarmSettings())}
      />
    </ListGroup>
  );
}
