import { useTranslation } from 'react-i18next';

import { Tag } from '../common/Tag';

const ICON_BY_TARGET_FIT = { meets: 'checkmark', near: 'remove', above: 'arrow-up' };

export function TargetFitTag({ targetFit }) {
  const { t } = useTranslation();
  if (targetFit === null) return null;
  return <Tag icon={ICON_BY_TARGET_FIT[targetFit]} label={t(`aqi.targetFit.${targetFit}`)} />;
}
