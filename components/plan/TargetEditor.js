import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  convertTarget,
  getTargetType,
  listPresetRequests,
  stepTarget,
} from '../../domain/targetScales';
import { useFormatter } from '../../hooks/useFormatter';
import { formatRequestTarget } from '../../locales/routeText';
import { selectUnits } from '../../store/settings/selectors';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { SegmentedControl } from '../common/SegmentedControl';
import { Row } from '../common/Stack';

/** Edits a request's distance or duration with a stepper and presets, in the user's units. */
export function TargetEditor({ request, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const units = useSelector(selectUnits);

  function getStepProps(direction) {
    const nextRequest = stepTarget(request, units, direction);
    return { isDisabled: isEqual(nextRequest, request), onPress: () => onChange(nextRequest) };
  }

  return (
    <Card gap={8} style={{ padding: 12, paddingBottom: 6 }}>
      <SegmentedControl
        label={t('request.length')}
        options={['distance', 'duration'].map((value) => ({
          value,
          label: t(`request.targetType.${value}`),
        }))}
        value={getTargetType(request)}
        onChange={(targetType) => onChange(convertTarget(request, units, targetType))}
      />
      <Row justify="space-between">
        <IconButton
          label={t('request.shorter')}
          icon="remove"
          variant="secondary"
          isRepeatable
          {...getStepProps(-1)}
        />
        <AppText variant="display" accessibilityLiveRegion="polite">
          {formatRequestTarget(request, formatter)}
        </AppText>
        <IconButton
          label={t('request.longer')}
          icon="add"
          variant="secondary"
          isRepeatable
          {...getStepProps(1)}
        />
      </Row>
      <Row gap={6} justify="center" canWrap>
        {listPresetRequests(request, units).map((preset) => {
          const label = formatRequestTarget(preset, formatter);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={isEqual(preset, request)}
              onPress={() => onChange(preset)}
            />
          );
        })}
      </Row>
    </Card>
  );
}
