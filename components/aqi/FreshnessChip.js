import { useTranslation } from 'react-i18next';

import { useFreshnessSheet } from './FreshnessSheet';
import { PlainTag } from './PlainTag';
import { formatFreshness } from '../../locales/aqiText';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

const ICON_BY_DATA_STATE = {
  recent: 'radio-outline',
  forecast: 'partly-sunny-outline',
  cached: 'cloud-offline-outline',
  limited: 'warning',
};

/** Shows the data state and its age, and explains them when pressed. `limited` is never plain. */
export function FreshnessChip({ freshness, isPlain }) {
  const { t } = useTranslation();
  const explainFreshness = useFreshnessSheet();
  const text = formatFreshness(freshness);
  const isLimited = freshness.dataState === 'limited';
  const Label = isPlain && !isLimited ? PlainTag : Tag;
  return (
    <Touchable
      aria-label={t('freshness.chipLabel', { text })}
      hitSlop={{ top: 12, bottom: 12 }}
      onPress={() => explainFreshness(freshness)}
    >
      <Label
        icon={ICON_BY_DATA_STATE[freshness.dataState]}
        label={text}
        variant={isLimited ? 'inverted' : 'neutral'}
      />
    </Touchable>
  );
}
