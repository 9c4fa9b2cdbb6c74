import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AqiSummary } from './AqiSummary';
import { CleanerLaterRow } from './CleanerLaterRow';
import { NoRoutesCard } from './NoRoutesCard';
import { PlanFooter } from './PlanFooter';
import { SetWindowRow } from './SetWindowRow';
import { StartBar } from './StartBar';
import { GUTTER } from '../../constants/layout';
import { usePlanActions } from '../../hooks/usePlanActions';
import { usePlanView } from '../../hooks/usePlanView';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { formatPollutant } from '../../locales/aqiText';
import { AqiHeadline } from '../aqi/AqiHeadline';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { HourPicker } from '../aqi/HourPicker';
import { Card } from '../common/Card';
import { ScreenFrame, ScrollContent } from '../common/Screen';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';

function CurrentAqiCard({ view: { place, nowMs } }) {
  const { t } = useTranslation();
  const { estimate, freshness, activityRecommendation } = usePlanView({ place, startMs: nowMs });
  return (
    <Card>
      <AqiHeadline
        estAqi={estimate.estAqi}
        isUncertain={!activityRecommendation.isStartKnown}
        overline={t('plan.currentAqi')}
        detail={formatPollutant(estimate)}
      />
      <Row>
        <FreshnessChip freshness={freshness} />
      </Row>
    </Card>
  );
}

/** Plan outside route coverage: the air and the hours, with no map and no route controls. */
export function PlanAqiLayout({ view }) {
  const { t } = useTranslation();
  const { refreshPlan, changeStartTime } = usePlanActions();
  const { occupiedHeight } = useTabBarLayout();
  const hasAqi = view.aqiStatus === 'ready';
  return (
    <ScreenFrame hasBottomInset={false}>
      <ScrollContent
        onRefresh={refreshPlan}
        style={[styles.content, { paddingBottom: occupiedHeight + GUTTER }]}
      >
        <StartBar place={view.place} style={styles.startBar} />
        {hasAqi && <CurrentAqiCard view={view} />}
        <AqiSummary view={view} />
        {hasAqi && (
          <Section title={t('hours.title')}>
            <Card>
              <HourPicker view={view} onSelect={changeStartTime} />
            </Card>
          </Section>
        )}
        <CleanerLaterRow view={view} />
        {hasAqi && <SetWindowRow />}
        <NoRoutesCard view={view} />
        {hasAqi && <PlanFooter freshness={view.freshness} hasMapCredit={false} />}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 8 },
  startBar: { position: 'relative', left: 0, right: 0 },
});
