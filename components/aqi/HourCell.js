import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AqiBadge } from './AqiBadge';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

export const HOUR_CELL_WIDTH = 48;

/** An hour's column heading, with a moon after dark. */
export const HourHeading = memo(function HourHeading({ startMs, isNow, isDark, isSelected }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Row gap={2} justify="center">
      <AppText
        variant="tag"
        tone={isSelected ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {isNow ? t('time.now') : formatter.formatHour(startMs)}
      </AppText>
      {isDark && <Icon name="moon" size={8} />}
    </Row>
  );
});

/**
 * One selectable hour of the strip or the table. It takes primitive props, so that choosing an hour
 * renders only the two cells that change. `onSelect` receives `{ startMs, routeId }`. A highlight
 * is a star only where the hour may be recommended.
 */
export const HourCell = memo(function HourCell({
  label,
  estAqi,
  routeId,
  hasHeading,
  isUncertain,
  isHighlighted,
  isRecommendable,
  isInWindow,
  onSelect,
  ...headingProps
}) {
  const styles = useStyles(createStyles);
  const { startMs, isSelected } = headingProps;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isRepeatable
      onPress={() => onSelect({ startMs, routeId })}
      style={styles.cell}
    >
      <View style={[styles.frame, isSelected && styles.selected]}>
        {hasHeading && <HourHeading {...headingProps} />}
        <View>
          <AqiBadge estAqi={estAqi} isUncertain={isUncertain} />
          {isHighlighted && (
            <View style={[styles.highlight, isRecommendable && styles.recommendedHighlight]}>
              <Icon name={isRecommendable ? 'star' : 'arrow-down'} size={8} tone="card" />
            </View>
          )}
        </View>
      </View>
      {hasHeading && <View style={[styles.underline, isInWindow && styles.windowUnderline]} />}
    </Touchable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    cell: { width: HOUR_CELL_WIDTH, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 2 },
    frame: {
      alignItems: 'center',
      gap: 2,
      paddingVertical: 3,
      borderRadius: 12,
      borderWidth: 1.5,
      borderColor: 'transparent',
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
    highlight: {
      position: 'absolute',
      bottom: -4,
      right: -5,
      width: 15,
      height: 15,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
      borderWidth: 1.5,
      borderColor: colors.card,
      backgroundColor: colors.textSecondary,
    },
    recommendedHighlight: { backgroundColor: colors.accent },
    underline: { height: 3, marginHorizontal: 2, borderRadius: 2 },
    windowUnderline: { backgroundColor: colors.accent },
  });
