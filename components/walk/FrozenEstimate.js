import { useTranslation } from 'react-i18next';

import { isAqiUnhealthy } from '../../domain/aqi';
import { formatFreshness } from '../../locales/aqiText';
import { AqiHeadline } from '../aqi/AqiHeadline';

/** The planned route's AQI and data state at the start of the walk. */
export function FrozenEstimate({ walk: { frozenAqi, frozenFreshness } }) {
  const { t } = useTranslation();
  const isLimited = frozenFreshness.dataState === 'limited';
  const freshness = formatFreshness(frozenFreshness);
  return (
    <AqiHeadline
      estAqi={frozenAqi}
      isUncertain={isLimited && !isAqiUnhealthy(frozenAqi)}
      overline={t('walk.frozenAqi')}
      detail={isLimited ? t('walk.limitedData', { freshness }) : freshness}
    />
  );
}
