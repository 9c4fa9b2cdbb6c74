import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatHourName } from '../../locales/adviceText';
import { ListGroup, ListRow } from '../common/List';

export function CleanerLaterRow({ hour, nowMs, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const time = formatHourName(hour, { formatter, nowMs });
  return (
    <ListGroup>
      <ListRow
        icon="star"
        title={t('plan.cleanerLater')}
        subtitle={t('plan.cleanerLaterDetail', { time, aqi: hour.estAqi })}
        onPress={onPress}
      />
    </ListGroup>
  );
}
