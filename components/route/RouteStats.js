import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatPercent } from '../../locales/formatter';
import { StatTiles } from '../common/StatTiles';

export function RouteStats({ route }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { mainRoadMinutes, greenShare, waterfrontShare, ascentM, maxGrade } = route;
  // `greenShare` leaves out a waterfront beside traffic.
  const parkOrWaterShare = Math.max(greenShare, waterfrontShare);
  const stats = [
    { label: t('detail.traffic'), value: t('units.minutes', { minutes: mainRoadMinutes }) },
    { label: t('detail.green'), value: formatPercent(parkOrWaterShare) },
    ascentM !== null && { label: t('detail.ascent'), value: formatter.formatHeight(ascentM) },
    maxGrade !== null && { label: t('detail.maxGrade'), value: formatPercent(maxGrade) },
  ];
  return <StatTiles stats={stats.filter(Boolean)} />;
}
