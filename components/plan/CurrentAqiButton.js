import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../../constants/layout';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useStyles } from '../../hooks/useTheme';
import { formatAqiDescription, formatCategory } from '../../locales/aqiText';
import { joinLabel } from '../../locales/formatter';
import { AqiBadge } from '../aqi/AqiBadge';
import { AppText } from '../common/AppText';
import { createFloatingStyle } from '../common/Card';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';

const NO_ESTIMATE = { estAqi: null, category: null };

/** The air now, whichever hour is selected. Pressing it selects the current hour. */
export function CurrentAqiButton({ view }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { changeStartTime } = usePlanActions();
  if (view.aqiStatus !== 'ready') return null;
  const [hour] = view.visibleHours;
  const { estAqi, category } = hour.isStartKnown ? hour : NO_ESTIMATE;
  const textProps = { variant: 'tag', maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  return (
    <Touchable
      aria-label={joinLabel(t('plan.currentAqi'), formatAqiDescription(estAqi, category))}
      onPress={() => changeStartTime(hour)}
      style={styles.button}
    >
      <AqiBadge estAqi={estAqi} />
      <Column style={styles.text}>
        <AppText {...textProps} tone="textSecondary">
          {t('plan.currentAqi')}
        </AppText>
        <AppText {...textProps}>{formatCategory(category, { isShort: true })}</AppText>
      </Column>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // Under large text, this leaves width for the start's name.
    text: { maxWidth: 110 },
    button: {
      ...createFloatingStyle(colors),
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingLeft: 10,
      paddingRight: 12,
      borderRadius: MIN_TARGET_SIZE / 2,
    },
  });
