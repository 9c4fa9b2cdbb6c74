import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MIN_TARGET_SIZE } from '../../constants/layout';
import { MAX_TARGET_AQI } from '../../domain/tiers';
import { usePlusAction } from '../../hooks/usePlusAction';
import { useTheme } from '../../hooks/useTheme';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectTargetAqi } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { AqiBadge } from '../aqi/AqiBadge';
import { IconButton } from '../common/Button';
import { ListRow } from '../common/List';
import { Row } from '../common/Stack';

/** A slider on Plus. On Starter the target is fixed, and the row opens the Paywall. */
export function TargetAqiRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { runWithPlus } = usePlusAction();
  const isPlus = useSelector(selectIsPlus);
  const targetAqi = useSelector(selectTargetAqi);
  const [draggedAqi, setDraggedAqi] = useState(null);
  const rowProps = { icon: 'speedometer-outline', title: t('settings.targetAqi') };

  function saveTargetAqi(value) {
    setDraggedAqi(null);
    dispatch(settingsChanged({ targetAqi: value }));
  }

  if (!isPlus) {
    return (
      <ListRow
        {...rowProps}
        value={String(targetAqi)}
        hasPlusTag
        onPress={() => runWithPlus('targetAqi')}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={t('settings.targetAqiDetail')}
        accessory={<AqiBadge estAqi={draggedAqi ?? targetAqi} />}
      />
      <Row style={styles.controls}>
        <IconButton
          label={t('settings.lowerTarget')}
          icon="remove"
          isRepeatable
          isDisabled={targetAqi === 0}
          onPress={() => saveTargetAqi(targetAqi - 1)}
        />
        <Slider
          accessibilityLabel={t('settings.targetAqi')}
          minimumValue={0}
          maximumValue={MAX_TARGET_AQI}
          step={1}
          value={targetAqi}
          onValueChange={setDraggedAqi}
          onSlidingComplete={saveTargetAqi}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.inactive}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          label={t('settings.raiseTarget')}
          icon="add"
          isRepeatable
          isDisabled={targetAqi === MAX_TARGET_AQI}
          onPress={() => saveTargetAqi(targetAqi + 1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 6, paddingBottom: 4 },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
});
