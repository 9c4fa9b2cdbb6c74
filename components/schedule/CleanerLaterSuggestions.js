import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatCleanerHourDetail, formatHourLabel, formatHourName } from '../../locales/adviceText';
import { AqiBadge } from '../aqi/AqiBadge';
import { ListGroup, ListRow } from '../common/List';
import { Section } from '../common/Section';

const SUGGESTION_COUNT = 3;

/** The lowest hours that are recommended over the view's start. `onSelect` receives `startMs`. */
export function CleanerLaterSuggestions({ view, onSelect }) {
  const { t } = useTranslation();
  const context = { formatter: useFormatter(), nowMs: view.nowMs };
  const hours = view.cleanerLaterHours.slice(0, SUGGESTION_COUNT);
  if (hours.length === 0) return null;
  return (
    <Section title={t('schedule.suggestions')}>
      <ListGroup>
        {hours.map((hour) => (
          <ListRow
            key={hour.startMs}
            icon="star-outline"
            title={formatHourName(hour, context)}
            subtitle={formatCleanerHourDetail(hour, context)}
            label={formatHourLabel(hour, context)}
            accessory={<AqiBadge estAqi={hour.estAqi} />}
            onPress={() => onSelect(hour.startMs)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
