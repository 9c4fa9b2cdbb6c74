import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from '../../hooks/useFormatter';
import { selectWindows } from '../../store/settings/selectors';
import { ListRow } from '../common/List';

/** Summarizes the outdoor windows, and opens their editor. */
export function WindowsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const windows = useSelector(selectWindows);

  function describeWindows() {
    if (windows.length === 0) return t('settings.notSet');
    if (windows.some(({ weekday }) => weekday !== null)) return t('settings.variesByDay');
    return formatter.formatWindow(windows[0]);
  }

  return (
    <ListRow
      icon="time-outline"
      title={t('windows.title')}
      value={describeWindows()}
      onPress={() => navigation.navigate('Windows')}
    />
  );
}
