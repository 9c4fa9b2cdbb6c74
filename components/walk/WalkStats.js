import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../constants/time';
import { useFormatter } from '../../hooks/useFormatter';
import { formatElapsedTime } from '../../locales/formatter';
import { StatTiles } from '../common/StatTiles';

/** The distance covered and a stopwatch that runs until the walk ends. */
export function WalkStats({ walk: { startedAt, endedAt, progress } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (endedAt) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [endedAt]);

  const elapsedMs = (endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(startedAt);
  return (
    <StatTiles
      stats={[
        { label: t('walk.distance'), value: formatter.formatPreciseDistance(progress.walkedM) },
        { label: t('walk.time'), value: formatElapsedTime(elapsedMs) },
      ]}
    />
  );
}
