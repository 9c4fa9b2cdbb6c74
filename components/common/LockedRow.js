import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PlusTag } from './Tag';
import { Touchable } from './Touchable';
import { CARD_RADIUS, MIN_TARGET_SIZE } from '../../constants/layout';
import { usePlusAction } from '../../hooks/usePlusAction';
import { useStyles } from '../../hooks/useTheme';
import { joinLabel } from '../../locales/formatter';

/** Replaces a Plus `feature` on Starter, and opens the Paywall for it. */
export function LockedRow({ label, feature, onUnlock }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { runWithPlus } = usePlusAction();
  return (
    <Touchable
      aria-label={joinLabel(label, t('common.plus'))}
      onPress={() => runWithPlus(feature, onUnlock)}
      style={styles.row}
    >
      <Icon name="lock-closed" size={14} />
      <AppText variant="caption" tone="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <PlusTag />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      borderColor: colors.border,
    },
    label: { flex: 1 },
  });
