import max from 'lodash/max';
import min from 'lodash/min';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAqiColors } from '../../constants/theme';
import { getAqiCategory } from '../../domain/aqi';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';

const PLOT_HEIGHT = 96;
const AXIS_STEP = 20;

function AxisLabel({ children }) {
  return (
    <AppText variant="tag" tone="textSecondary">
      {children}
    </AppText>
  );
}

/** One bar per segment. The axis starts at 0, so that a small difference looks small. */
export function AqiChart({ segments }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = segments.map(({ estAqi }) => estAqi);
  const axisMax = Math.max(AXIS_STEP, Math.ceil(max(values) / AXIS_STEP) * AXIS_STEP);
  const lengthM = segments.at(-1).endM;
  const label = t('detail.chartLabel', { minAqi: min(values), maxAqi: max(values) });

  function getBarStyle({ startM, endM, estAqi }) {
    return {
      flex: endM - startM,
      height: ((estAqi ?? 0) / axisMax) * PLOT_HEIGHT,
      backgroundColor: getAqiColors(getAqiCategory(estAqi), colors).fill,
    };
  }

  return (
    <Row accessible role="img" aria-label={label} gap={8} align="flex-start">
      <Column align="flex-end" style={styles.valueAxis}>
        {[axisMax, axisMax / 2, 0].map((value) => (
          <AxisLabel key={value}>{value}</AxisLabel>
        ))}
      </Column>
      <Column gap={4} isFlexible>
        <Row gap={segments.length <= 50 ? 2 : 0} align="flex-end" style={styles.plot}>
          {segments.map((segment) => (
            <View
              key={segment.startM}
              style={[
                styles.bar,
                getBarStyle(segment),
                segment.estAqi === null && styles.missingBar,
              ]}
            />
          ))}
        </Row>
        <Row justify="space-between">
          {[0, lengthM / 2, lengthM].map((offsetM) => (
            <AxisLabel key={offsetM}>{formatter.formatCompactDistance(offsetM)}</AxisLabel>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    valueAxis: { height: PLOT_HEIGHT + 14, justifyContent: 'space-between' },
    plot: {
      height: PLOT_HEIGHT,
      marginTop: 7,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    bar: { borderTopLeftRadius: 3, borderTopRightRadius: 3 },
    // Full height, so that a gap in the data does not look like clean air.
    missingBar: { height: PLOT_HEIGHT },
  });
