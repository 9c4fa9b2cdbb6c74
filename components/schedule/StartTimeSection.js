import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';

import { getClockTime, getTimeOnDayMs } from '../../utils/time';
import { Banner } from '../common/Banner';
import { DateTimeRow } from '../common/DateTimeRow';
import { ListGroup } from '../common/List';
import { Section } from '../common/Section';

/** Edits the date and the time of `startMs`. `onChange` receives the new `startMs`. */
export function StartTimeSection({ startMs, nowMs, isPast, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('schedule.when')}>
      <ListGroup>
        <DateTimeRow
          title={t('schedule.date')}
          mode="date"
          timeMs={startMs}
          minTimeMs={startOfDay(nowMs).getTime()}
          onChange={(dayMs) => onChange(getTimeOnDayMs(dayMs, getClockTime(startMs)))}
        />
        <DateTimeRow
          title={t('schedule.time')}
          mode="time"
          timeMs={startMs}
          onChange={(timeMs) => onChange(getTimeOnDayMs(startMs, getClockTime(timeMs)))}
        />
      </ListGroup>
      {isPast && <Banner icon="alert-circle" message={t('errors.pastTime')} />}
    </Section>
  );
}
