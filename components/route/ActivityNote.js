import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { GUTTER } from '../../constants/layout';
import { findCleanerHourAfter, getCautionCategory } from '../../domain/advice';
import { useFormatter } from '../../hooks/useFormatter';
import { formatActivityNote } from '../../locales/aqiText';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { HourStrip } from '../aqi/HourStrip';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

/** The Activity & Air note, with the hours to choose from. `onSelectHour` gets `{ startMs }`. */
export function ActivityNote({ view, onSelectHour }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPlus = useSelector(selectIsPlus);
  const { estAqi, category, mode } = view.selectedRoute;
  const estimatedHours = isPlus ? view.forecastHours : view.visibleHours;
  const cleanerHour = findCleanerHourAfter({ estimatedHours, startMs: view.startMs, estAqi });
  const time = cleanerHour && formatter.formatTimePhrase(cleanerHour.startMs, view.nowMs);
  const sentences = [
    formatActivityNote({ category, cautionCategory: getCautionCategory(estAqi), mode }),
    cleanerHour && t('activityNote.cleanerHour', { time, aqi: cleanerHour.estAqi }),
  ];
  return (
    <Section title={t('detail.noteTitle')}>
      <Card>
        <AppText>{sentences.filter(Boolean).join(' ')}</AppText>
        <View style={{ marginHorizontal: -GUTTER }}>
          <HourStrip view={view} onSelect={onSelectHour} />
        </View>
        {cleanerHour && (
          <Button
            variant="secondary"
            label={t('activityNote.switchHour', { time })}
            onPress={() => onSelectHour(cleanerHour)}
          />
        )}
      </Card>
    </Section>
  );
}
