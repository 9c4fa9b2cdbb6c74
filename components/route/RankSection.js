import { useTranslation } from 'react-i18next';

import { LabeledText } from './LabeledText';
import { useFormatter } from '../../hooks/useFormatter';
import { formatAqiDescription } from '../../locales/aqiText';
import { joinFacts } from '../../locales/formatter';
import { formatReason } from '../../locales/routeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

/** The route's reason, and how it does on each of the three things that the ranking weighs. */
export function RankSection({ view: { selectedRoute, selectedHour, hasSimilarAqi } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { rank, reason, rankFactors, estAqi, category, activity } = selectedRoute;
  const formatFactor = (name) => rankFactors[name] && formatReason(rankFactors[name], formatter);
  return (
    <Section title={t('detail.rankTitle', { rank })}>
      <Card>
        <AppText variant="bodyStrong">{formatReason(reason, formatter)}</AppText>
        <LabeledText label={t('detail.factor.aqi')}>
          {joinFacts(
            formatAqiDescription(estAqi, category, { isUncertain: !activity.isStartKnown }),
            hasSimilarAqi ? t('detail.similarAqi') : formatFactor('aqi'),
          )}
        </LabeledText>
        <LabeledText label={t('detail.factor.length')}>
          {formatFactor('length') ?? t('detail.onTarget')}
        </LabeledText>
        {(rankFactors.timing || selectedHour?.isInWindow) && (
          <LabeledText label={t('detail.factor.timing')}>
            {formatFactor('timing') ?? t('detail.onTime')}
          </LabeledText>
        )}
        <AppText variant="footnote" tone="textSecondary">
          {t('detail.rankNote')}
        </AppText>
      </Card>
    </Section>
  );
}
