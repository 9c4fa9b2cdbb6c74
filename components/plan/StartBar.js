import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, MIN_TARGET_SIZE } from '../../constants/layout';
import { getEndpoints } from '../../domain/routeRequest';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useStyles } from '../../hooks/useTheme';
import { formatPlaceName } from '../../locales/placeText';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { createFloatingStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

/** The start, `children` and the current-location button, floating over the map. */
export function StartBar({ place, style, children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { chooseStart, openPicker } = usePlanActions();
  const [locateUser, isLocating] = useCurrentLocation({ onPosition: chooseStart });
  const name = formatPlaceName(getEndpoints(place).start);
  return (
    <Row gap={8} justify="space-between" style={[styles.bar, style]}>
      <Touchable
        aria-label={t('places.startLabel', { name })}
        onPress={() => openPicker('start')}
        style={styles.start}
      >
        <Icon name="location" size={18} tone="accent" />
        <AppText
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <Row gap={8} style={styles.controls}>
        {children}
        <IconButton
          label={t('onboarding.useLocation')}
          icon="locate"
          variant="floating"
          isBusy={isLocating}
          onPress={locateUser}
        />
      </Row>
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { position: 'absolute', left: 12, right: 12, pointerEvents: 'box-none' },
    start: {
      ...createFloatingStyle(colors),
      flexShrink: 1,
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      borderRadius: MIN_TARGET_SIZE / 2,
    },
    controls: { pointerEvents: 'box-none' },
    name: { flexShrink: 1 },
  });
