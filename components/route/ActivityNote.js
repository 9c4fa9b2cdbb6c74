import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatHourPhrase } from '../../locales/adviceText';
import { formatActivityNote, formatCategory } from '../../locales/aqiText';
import { HourPicker } from '../aqi/HourPicker';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

/** The Activity & Air note, with the hours to choose from. `onSelectHour` gets `{ startMs }`. */
export function ActivityNote({ view, onSelectHour }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { activityRecommendation, selectedRoute, nowMs, startMs: selectedStartMs } = view;
  const { suggestedHour } = activityRecommendation;
  const time =
    suggestedHour && formatHourPhrase(suggestedHour, { formatter, nowMs, selectedStartMs });
  const sentences = [
    formatActivityNote(activityRecommendation, selectedRoute.mode),
    suggestedHour &&
      t('activityNote.suggestedHour', {
        time,
        aqi: suggestedHour.peakAqi,
        category: formatCategory(suggestedHour.peakCategory),
      }),
  ];
  return (
    <Section title={t('detail.noteTitle')}>
      <Card>
        <AppText>{sentences.filter(Boolean).join(' ')}</AppText>
        <HourPicker view={view} onSelect={onSelectHour} />
        {suggestedHour && (
          <Button
            variant="secondary"
            label={t('activityNote.switchHour', { time })}
            onPress={() => onSelectHour(suggestedHour)}
          />
        )}
      </Card>
    </Section>
  );
}
