import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SummaryCard } from './SummaryCard';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDay } from '../../locales/formatter';
import { selectNowMs } from '../../store/device/slice';
import { selectIsPlanningBlocked } from '../../store/entitlement/selectors';
import { selectWindows } from '../../store/settings/selectors';
import { selectNextOccurrence, selectSummaryPlaces } from '../../store/summaries/selectors';
import { getLocalDate } from '../../utils/time';
import { MessageCard } from '../common/MessageCard';
import { Section } from '../common/Section';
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
      actionLabel={t(hasWindows ? 'today.editWindows' : 'plan.setWindow')}
      onAction={() => navigation.navigate('Windows')}
    />
  );
}

/** A window that began before midnight is headed by its end alone. */
function useWindowTitle({ startMs, endMs }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useSelector(selectNowMs);
  const end = formatter.formatTime(endMs);
  if (getLocalDate(startMs) < getLocalDate(nowMs)) return t('today.runningWindowTitle', { end });
  const start = formatter.formatTime(startMs);
  return t('today.windowTitle', { day: formatDay(startMs, nowMs), start, end });
}

function WindowSection({ occurrence, places }) {
  return (
    <Section title={useWindowTitle(occurrence)}>
      {places.map((place) => (
        <SummaryCard key={place.id} place={place} />
      ))}
    </Section>
  );
}

/** The next window's summaries, or the reason that there are none. */
export function SummaryList() {
  const isBlocked = useSelector(selectIsPlanningBlocked);
  const occurrence = useSelector(selectNextOccurrence);
  const places = useSelector(selectSummaryPlaces);

  if (isBlocked) return <DesktopBlockCard />;
  if (!occurrence) return <NoWindowCard />;
  if (places.length === 0) return <NoPlaceCard />;
  return <WindowSection occurrence={occurrence} places={places} />;
}
