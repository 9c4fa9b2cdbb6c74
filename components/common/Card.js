import { StyleSheet } from 'react-native';

import { Column } from './Stack';
import { CARD_RADIUS, GUTTER } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/** The fill, radius and border of a card, for components that cannot render `Card` itself. */
export function createCardStyle(colors) {
  return {
    borderRadius: CARD_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };
}

/** The fill, border and shadow of a control that floats over a map. */
export function createFloatingStyle(colors) {
  return {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
}

export function Card({ gap = 12, style, ...props }) {
  const styles = useStyles(createStyles);
  return <Column {...props} gap={gap} style={[styles.card, style]} />;
}

const createStyles = (colors) =>
  StyleSheet.create({ card: { ...createCardStyle(colors), padding: GUTTER } });
