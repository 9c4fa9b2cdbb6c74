import { useTranslation } from 'react-i18next';

import { PlainTag } from './PlainTag';
import { Tag } from '../common/Tag';

const ICON_BY_TARGET_FIT = { meets: 'checkmark', near: 'remove', above: 'arrow-up' };

export function TargetFitTag({ targetFit, isPlain }) {
  const { t } = useTranslation();
  if (targetFit === null) return null;
  const Label = isPlain ? PlainTag : Tag;
  return <Label icon={ICON_BY_TARGET_FIT[targetFit]} label={t(`aqi.targetFit.${targetFit}`)} />;
}
