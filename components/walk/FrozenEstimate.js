import { useTranslation } from 'react-i18next';

import { AqiHeadline } from '../aqi/AqiHeadline';
import { FreshnessChip } from '../aqi/FreshnessChip';
import { LimitedWarning } from '../aqi/LimitedWarning';
import { Column } from '../common/Stack';

/** The planned route's AQI and data state at the start of the walk. */
export function FrozenEstimate({ walk: { frozenAqi, frozenFreshness } }) {
  const { t } = useTranslation();
  return (
    <Column gap={10}>
      <AqiHeadline estAqi={frozenAqi} overline={t('walk.frozenAqi')} />
      <Column align="flex-start">
        <FreshnessChip freshness={frozenFreshness} />
      </Column>
      <LimitedWarning freshness={frozenFreshness} />
    </Column>
  );
}
