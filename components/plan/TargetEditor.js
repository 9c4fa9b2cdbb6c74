import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getTargetDistanceM, getTargetDurationS } from '../../domain/routeRequest';
import {
  convertTarget,
  getScale,
  getTargetType,
  getTargetValue,
  setTargetValue,
  stepTarget,
} from '../../domain/targetScales';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration } from '../../locales/formatter';
import { formatTarget } from '../../locales/requestText';
import { selectSettings } from '../../store/settings/slice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { FieldHint } from '../common/FieldHint';
import { SegmentedControl } from '../common/SegmentedControl';
import { Row } from '../common/Stack';
import { Stepper, StepperInput } from '../common/Stepper';

/** Edits the distance or duration of a `useRequestDraft` by typing, steps or presets. */
export function TargetEditor({ draft }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useSelector(selectSettings);
  const { request, targetText, targetError, setTarget, setTargetText } = draft;
  const targetType = getTargetType(request);
  const scale = getScale(request, settings);
  const value = getTargetValue(request, scale, settings);
  const unit = t(`request.unit.${scale.unit}`);
  const equivalent =
    targetType === 'duration'
      ? formatter.formatCompactDistance(getTargetDistanceM(request, settings.speedMpsByMode))
      : formatDuration(getTargetDurationS(request, settings.speedMpsByMode));

  function getStepProps(label, direction) {
    const nextRequest = stepTarget(request, settings, direction);
    return { label, isDisabled: nextRequest === request, onPress: () => setTarget(nextRequest) };
  }

  return (
    <Card gap={8} style={{ padding: 12, paddingBottom: 4 }}>
      <SegmentedControl
        label={t('request.length')}
        options={['distance', 'duration'].map((type) => ({
          value: type,
          label: t(`request.targetType.${type}`),
        }))}
        value={targetType}
        onChange={(type) => setTarget(convertTarget(request, settings, type))}
      />
      <Stepper
        decrement={getStepProps(t('request.shorter'), -1)}
        increment={getStepProps(t('request.longer'), 1)}
      >
        <StepperInput
          label={t(`request.targetLabel.${scale.unit}`)}
          width={108}
          inputMode="decimal"
          maxLength={24}
          value={targetText ?? String(value)}
          onChangeText={setTargetText}
        />
        <AppText variant="heading" tone="textSecondary">
          {unit}
        </AppText>
      </Stepper>
      <FieldHint
        hint={t('request.estimate', { value: equivalent })}
        error={
          targetError &&
          t(`request.targetError.${targetError}`, { min: scale.min, max: scale.max, unit })
        }
      />
      <Row gap={6} justify="center" canWrap style={{ marginTop: -4 }}>
        {scale.presets.map((presetValue) => {
          const presetRequest = setTargetValue(request, scale, presetValue);
          return (
            <Chip
              key={presetValue}
              label={formatTarget(presetRequest, settings.units)}
              isSelected={presetValue === value && !targetError}
              isRepeatable
              onPress={() => setTarget(presetRequest)}
            />
          );
        })}
      </Row>
    </Card>
  );
}
