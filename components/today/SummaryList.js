import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SummaryCard } from './SummaryCard';
import { getPreparationStartMs } from '../../domain/summaries';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDay } from '../../locales/formatter';
import { selectNowMs } from '../../store/device/slice';
import { selectIsPlanningBlocked } from '../../store/entitlement/selectors';
import { selectWindows } from '../../store/settings/selectors';
import { selectNextOccurrence, selectSummaryViews } from '../../store/summaries/selectors';
import { MessageCard } from '../common/MessageCard';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { DesktopBlockCard } from '../paywall/DesktopBlockCard';
import { NoPlaceCard } from '../places/NoPlaceCard';

function NoWindowCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasWindows = useSelector(selectWindows).length > 0;
  return (
    <MessageCard
      icon="time-outline"
      title={t(hasWindows ? 'today.daysOffTitle' : 'today.noWindowTitle')}
      message={t(hasWindows ? 'today.daysOffMessage' : 'today.noWindowMessage')}
      actionLabel={t(hasWindows ? 'today.editWindows' : 'advice.setWindow')}
      onAction={() => navigation.navigate('Windows')}
    />
  );
}

function MissingSummaryCard({ place, status, occurrence, nowMs }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const readyMs = getPreparationStartMs(occurrence);
  if (status === 'failed') {
    return (
      <MessageCard icon="cloud-offline-outline" title={place.name} message={t('today.failed')} />
    );
  }
  if (status === 'loading' || readyMs <= nowMs) return <Skeleton label={t('today.preparing')} />;
  const message = t('today.readyLater', { time: formatter.formatTimePhrase(readyMs, nowMs) });
  return <MessageCard icon="hourglass-outline" title={place.name} message={message} />;
}

/** The next window's summaries, or the reason that there are none. */
export function SummaryList() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useSelector(selectNowMs);
  const isBlocked = useSelector(selectIsPlanningBlocked);
  const occurrence = useSelector(selectNextOccurrence);
  const summaryViews = useSelector(selectSummaryViews);

  if (isBlocked) return <DesktopBlockCard />;
  if (!occurrence) return <NoWindowCard />;
  if (summaryViews.length === 0) return <NoPlaceCard />;
  const title = t('today.windowTitle', {
    day: formatDay(occurrence.startMs, nowMs),
    start: formatter.formatTime(occurrence.startMs),
    end: formatter.formatTime(occurrence.endMs),
  });
  return (
    <Section title={title}>
      {summaryViews.map((view) =>
        view.summary ? (
          <SummaryCard key={view.place.id} {...view} nowMs={nowMs} />
        ) : (
          <MissingSummaryCard key={view.place.id} {...view} occurrence={occurrence} nowMs={nowMs} />
        ),
      )}
    </Section>
  );
}
