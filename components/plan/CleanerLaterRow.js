import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { formatCleanerHourDetail, formatHourName } from '../../locales/adviceText';
import { joinFacts } from '../../locales/formatter';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { ListGroup, ListRow } from '../common/List';
import { LockedRow } from '../common/LockedRow';

/** Offers the lowest recommended cleaner hour of the next 48 h, if there is one. */
export function CleanerLaterRow({ view: { cleanerLaterHours, nowMs } }) {
  const { t } = useTranslation();
  const context = { formatter: useFormatter(), nowMs };
  const { changeStartTime } = usePlanActions();
  const isPlus = useSelector(selectIsPlus);
  const [hour] = cleanerLaterHours;
  if (!hour) return null;

  const selectHour = () => changeStartTime(hour);
  if (!isPlus) {
    return (
      <LockedRow
        label={t('plan.lockedCleanerLater')}
        feature="cleanerLater"
        onUnlock={selectHour}
      />
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="star"
        title={t('plan.cleanerLater')}
        subtitle={joinFacts(
          t('plan.cleanerLaterDetail', { time: formatHourName(hour, context), aqi: hour.estAqi }),
          formatCleanerHourDetail(hour, context),
        )}
        onPress={selectHour}
      />
    </ListGroup>
  );
}
