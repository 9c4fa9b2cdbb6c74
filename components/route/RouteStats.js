import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration, formatPercent } from '../../locales/formatter';
import { StatTiles } from '../common/StatTiles';

export function RouteStats({ route }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatTiles
      stats={[
        { label: t('detail.distance'), value: formatter.formatDistance(route.distanceM) },
        { label: t(`detail.duration.${route.mode}`), value: formatDuration(route.durationS) },
        { label: t('detail.green'), value: formatPercent(route.greenShare) },
        { label: t('detail.traffic'), value: formatPercent(route.majorRoadShare) },
      ]}
    />
  );
}
