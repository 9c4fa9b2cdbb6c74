import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { LabeledText } from './LabeledText';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration, joinFacts, joinLabel } from '../../locales/formatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

/** Names the `mainRoadRanges` of `analyzeRoute`, and counts those that are only crossings. */
export function MainRoadSection({ mainRoadRanges }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (mainRoadRanges.length === 0) return null;
  const [crossings, ranges] = partition(mainRoadRanges, 'isCrossing');
  return (
    <Section title={t('detail.mainRoadsTitle')}>
      <Card>
        {ranges.map(({ startM, endM, durationS, streetNames }) => (
          <LabeledText
            key={startM}
            label={joinFacts(
              formatter.formatDistanceRange(startM, endM),
              formatDuration(durationS),
            )}
          >
            {joinLabel(...streetNames) || t('detail.unnamedMainRoad')}
          </LabeledText>
        ))}
        {crossings.length > 0 && (
          <AppText>{t('detail.crossings', { count: crossings.length })}</AppText>
        )}
        <AppText variant="footnote" tone="textSecondary">
          {t('detail.mainRoadsNote')}
        </AppText>
      </Card>
    </Section>
  );
}
