import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectWindows } from '../../store/settings/selectors';
import { ListGroup, ListRow } from '../common/List';

/** Leads to the Windows editor until the user has a window. */
export function SetWindowRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSelector(selectWindows).length > 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title={t('plan.setWindow')}
        subtitle={t('plan.setWindowDetail')}
        onPress={() => navigation.navigate('Windows')}
      />
    </ListGroup>
  );
}
