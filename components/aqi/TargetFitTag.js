import { useTranslation } from 'react-i18next';

import { QuietFact } from './QuietFact';
import { Tag } from '../common/Tag';

const ICON_BY_TARGET_FIT = { meets: 'checkmark', near: 'remove', above: 'arrow-up' };

export function TargetFitTag({ targetFit, isQuiet }) {
  const { t } = useTranslation();
  if (targetFit === null) return null;
  const Label = isQuiet ? QuietFact : Tag;
  return <Label icon={ICON_BY_TARGET_FIT[targetFit]} label={t(`aqi.targetFit.${targetFit}`)} />;
}
