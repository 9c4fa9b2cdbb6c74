import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectUnits } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

export function UnitsSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  return (
    <Section title={t('settings.units')}>
      <SegmentedControl
        label={t('settings.units')}
        options={['metric', 'imperial'].map((value) => ({
          value,
          label: t(`settings.unitName.${value}`),
        }))}
        value={units}
        onChange={(value) => dispatch(settingsChanged({ units: value }))}
      />
    </Section>
  );
}
