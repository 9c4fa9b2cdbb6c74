import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { METERS_PER_DISTANCE_UNIT } from '../../constants/units';
import {
  getPaceRangeS,
  PACE_STEP_S_BY_MODE,
  parsePace,
  PRESET_SPEEDS_MPS,
  toPaceFields,
  toPaceS,
  toSpeedMps,
} from '../../domain/pace';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlusAction } from '../../hooks/usePlusAction';
import { formatDuration } from '../../locales/formatter';
import { confirmWrite } from '../../store/confirmWrite';
import { selectSettings, settingsChanged } from '../../store/settings/slice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { FieldHint } from '../common/FieldHint';
import { ModalSheet } from '../common/ModalSheet';
import { Row } from '../common/Stack';
import { Stepper, StepperInput } from '../common/Stepper';

const EXAMPLE_UNIT_COUNT = { metric: 5, imperial: 3 };

/** Edits the level-ground pace of `mode`, in minutes and seconds per kilometre or mile. */
export function PaceSheet({ mode, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const { units, speedMpsByMode } = useSelector(selectSettings);
  const storedPaceS = toPaceS(speedMpsByMode[mode], units);
  const [fields, setFields] = useState(toPaceFields(storedPaceS));
  const { paceS, error } = parsePace(fields, units);
  const rangeS = getPaceRangeS(units);

  function savePace() {
    onClose();
    if (paceS === storedPaceS) return;
    const speedMps = toSpeedMps(paceS, units);
    dispatch(settingsChanged({ speedMpsByMode: { ...speedMpsByMode, [mode]: speedMps } }));
    runAction(() => confirmWrite('paceSaved'));
  }

  function getStepProps(label, direction) {
    const steppedPaceS = (paceS ?? storedPaceS) + direction * PACE_STEP_S_BY_MODE[mode];
    const nextPaceS = clamp(steppedPaceS, rangeS.min, rangeS.max);
    const onPress = () => setFields(toPaceFields(nextPaceS));
    return { label, isDisabled: nextPaceS === paceS, onPress };
  }

  function renderInput(fieldName) {
    return (
      <StepperInput
        label={t(`pace.${fieldName}`)}
        width={68}
        inputMode="numeric"
        maxLength={2}
        value={fields[fieldName]}
        onChangeText={(text) => setFields({ ...fields, [fieldName]: text })}
      />
    );
  }

  const rangeTexts = mapValues(rangeS, (limitS) => t('pace.time', toPaceFields(limitS)));
  const unitCount = EXAMPLE_UNIT_COUNT[units];
  return (
    <ModalSheet
      title={t(`pace.mode.${mode}`)}
      hasUnsavedInput={paceS !== storedPaceS}
      onClose={onClose}
      footer={<Button label={t('common.save')} isDisabled={error !== null} onPress={savePace} />}
    >
      <Card gap={8} style={{ paddingBottom: 8 }}>
        <AppText variant="label" tone="textSecondary" isCentered>
          {t(`pace.unit.${units}`)}
        </AppText>
        <Stepper
          decrement={getStepProps(t('pace.faster'), -1)}
          increment={getStepProps(t('pace.slower'), 1)}
        >
          {renderInput('minutes')}
          <AppText aria-hidden variant="title">
            :
          </AppText>
          {renderInput('seconds')}
        </Stepper>
        <FieldHint
          hint={t('pace.example', {
            distance: formatter.formatCompactDistance(unitCount * METERS_PER_DISTANCE_UNIT[units]),
            duration: formatDuration(unitCount * paceS),
          })}
          error={error && t(`pace.error.${error}`, rangeTexts)}
        />
        <Row gap={6} justify="center" canWrap>
          {Object.entries(PRESET_SPEEDS_MPS[mode]).map(([presetName, speedMps]) => (
            <Chip
              key={presetName}
              label={t(`pace.preset.${presetName}`)}
              isSelected={toPaceS(speedMps, units) === paceS}
              isRepeatable
              onPress={() => setFields(toPaceFields(toPaceS(speedMps, units)))}
            />
          ))}
        </Row>
      </Card>
    </ModalSheet>
  );
}
