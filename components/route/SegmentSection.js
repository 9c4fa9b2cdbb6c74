import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledText } from './LabeledText';
import { ProfileChart } from './ProfileChart';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { PlainTag } from '../aqi/PlainTag';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';

function LegendItem({ label, tone, height }) {
  const { colors } = useTheme();
  return (
    <Row gap={4}>
      <View style={{ width: 14, height, backgroundColor: colors[tone] }} />
      <PlainTag label={label} />
    </Row>
  );
}

function AqiDescription({ analysis: { segments, extremeRanges } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const missingCount = segments.filter(({ estAqi }) => estAqi === null).length;
  if (missingCount === segments.length) return <AppText>{t('detail.noSegments')}</AppText>;
  return (
    <>
      {Object.entries(extremeRanges ?? {}).map(([extreme, range]) => (
        <LabeledText key={extreme} label={t(`detail.${extreme}`)}>
          {t(range.streetName ? 'detail.rangeAlongStreet' : 'detail.range', {
            range: formatter.formatDistanceRange(range.startM, range.endM),
            street: range.streetName,
            aqi: range.estAqi,
          })}
        </LabeledText>
      ))}
      {!extremeRanges && (
        <AppText>{t(missingCount > 0 ? 'detail.uniformWhereKnown' : 'detail.uniform')}</AppText>
      )}
      {missingCount > 0 && <AppText tone="textSecondary">{t('detail.gaps')}</AppText>}
    </>
  );
}

/** Air and height along the route, as a chart and in words. `analysis` is from `analyzeRoute`. */
export function SegmentSection({ analysis, elevationsM }) {
  const { t } = useTranslation();
  return (
    <Section title={t(elevationsM ? 'detail.profileTitle' : 'detail.chartTitle')}>
      <Card>
        <ProfileChart analysis={analysis} elevationsM={elevationsM} />
        <Row aria-hidden justify="center" canWrap style={{ columnGap: 14 }}>
          <PlainTag icon="stats-chart" label={t('aqi.unit')} />
          {elevationsM && <LegendItem label={t('detail.elevation')} tone="accent" height={2} />}
          {analysis.mainRoadRanges.length > 0 && (
            <LegendItem label={t('detail.mainRoad')} tone="text" height={5} />
          )}
        </Row>
        <AqiDescription analysis={analysis} />
      </Card>
    </Section>
  );
}
