import { useTranslation } from 'react-i18next';

import { useFreshnessSheet } from './FreshnessSheet';
import { formatFreshness } from '../../locales/aqiText';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

const ICON_BY_DATA_STATE = {
  recent: 'radio-outline',
  forecast: 'partly-sunny-outline',
  cached: 'cloud-offline-outline',
  limited: 'warning',
};

/** Shows the data state and its age, and explains them when pressed. */
export function FreshnessChip({ freshness }) {
  const { t } = useTranslation();
  const explainFreshness = useFreshnessSheet();
  const text = formatFreshness(freshness);
  return (
    <Touchable
      aria-label={t('freshness.chipLabel', { text })}
      hitSlop={{ top: 12, bottom: 12 }}
      onPress={() => explainFreshness(freshness)}
    >
      <Tag
        icon={ICON_BY_DATA_STATE[freshness.dataState]}
        label={text}
        variant={freshness.dataState === 'limited' ? 'inverted' : 'neutral'}
      />
    </Touchable>
  );
}
