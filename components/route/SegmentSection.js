import { useTranslation } from 'react-i18next';

import { AqiChart } from './AqiChart';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';

function ExtremeRange({ title, range: { startM, endM, streetName, estAqi } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = {
    range: formatter.formatDistanceRange(startM, endM),
    street: streetName,
    aqi: estAqi,
  };
  return (
    <Column accessible>
      <AppText variant="footnoteStrong" tone="textSecondary">
        {title}
      </AppText>
      <AppText>{t(streetName ? 'detail.rangeAlongStreet' : 'detail.range', values)}</AppText>
    </Column>
  );
}

/** AQI along the route, as a chart and in words. `analysis` is the result of `analyzeRoute`. */
export function SegmentSection({ analysis: { segments, extremeRanges } }) {
  const { t } = useTranslation();
  const hasValues = segments.some(({ estAqi }) => estAqi !== null);
  const hasGaps = segments.some(({ estAqi }) => estAqi === null);
  return (
    <Section title={t('detail.chartTitle')}>
      {hasValues ? (
        <Card>
          <AqiChart segments={segments} />
          {extremeRanges ? (
            <>
              <ExtremeRange title={t('detail.highest')} range={extremeRanges.highest} />
              <ExtremeRange title={t('detail.lowest')} range={extremeRanges.lowest} />
            </>
          ) : (
            <AppText>{t(hasGaps ? 'detail.uniformWhereKnown' : 'detail.uniform')}</AppText>
          )}
          {hasGaps && <AppText tone="textSecondary">{t('detail.gaps')}</AppText>}
        </Card>
      ) : (
        <Card>
          <AppText>{t('detail.noSegments')}</AppText>
        </Card>
      )}
    </Section>
  );
}
