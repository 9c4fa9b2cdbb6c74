import { useTranslation } from 'react-i18next';

import { AqiBadge } from './AqiBadge';
import { getAqiCategory } from '../../domain/aqi';
import { formatAqiDescription, formatCategory } from '../../locales/aqiText';
import { joinLabel } from '../../locales/formatter';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

/** A large AQI figure and its category, with an `overline` above and a `detail` below. */
export function AqiHeadline({ estAqi, isUncertain, overline, detail }) {
  const { t } = useTranslation();
  const category = getAqiCategory(estAqi);
  const label = joinLabel(
    overline,
    formatAqiDescription(estAqi, category, { isUncertain }),
    detail,
  );
  return (
    <Row accessible aria-label={label} gap={14}>
      <AqiBadge estAqi={estAqi} isUncertain={isUncertain} size="large" caption={t('aqi.unit')} />
      <Column isFlexible>
        <AppText variant="caption" tone="textSecondary">
          {overline}
        </AppText>
        <AppText variant="title">{formatCategory(category, { isUncertain })}</AppText>
        {detail && (
          <AppText variant="caption" tone="textSecondary">
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
