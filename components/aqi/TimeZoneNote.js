import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../constants/time';
import { useFormatter } from '../../hooks/useFormatter';
import { toReferenceTimeMs } from '../../utils/time';
import { AppText } from '../common/AppText';

/** Renders nothing unless `placeTime`, from `getPlaceTime`, is in another zone than the device. */
export function TimeZoneNote({ placeTime: { isDeviceTimeZone, minuteOfDay } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (isDeviceTimeZone) return null;
  const time = formatter.formatTime(toReferenceTimeMs('00:00') + minuteOfDay * MINUTE_MS);
  return (
    <AppText variant="footnote" tone="textSecondary">
      {t('hours.otherTimeZone', { time })}
    </AppText>
  );
}
