import { useTranslation } from 'react-i18next';

import { formatFreshnessExplanation } from '../../locales/aqiText';
import { Banner } from '../common/Banner';

/** Renders nothing unless the data state is `limited`. */
export function LimitedWarning({ freshness }) {
  const { t } = useTranslation();
  if (freshness.dataState !== 'limited') return null;
  return (
    <Banner message={t('freshness.warning', { cause: formatFreshnessExplanation(freshness) })} />
  );
}
