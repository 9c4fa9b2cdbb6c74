import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { createCardStyle } from './Card';
import { Column, Row } from './Stack';
import { useStyles } from '../../hooks/useTheme';

/** `count` card outlines that stand in for content while it loads. */
export function Skeleton({ label, count = 1, height = 94 }) {
  const styles = useStyles(createStyles);
  return (
    <Column accessible role="progressbar" aria-label={label} gap={10}>
      {times(count, (index) => (
        <Row key={index} gap={12} style={[styles.card, { height }]}>
          <View style={[styles.block, { width: height * 0.6, height: height * 0.6 }]} />
          <Column gap={8} isFlexible>
            <View style={[styles.block, styles.longLine]} />
            <View style={[styles.block, styles.shortLine]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { ...createCardStyle(colors), paddingHorizontal: 12 },
    block: { borderRadius: 10, backgroundColor: colors.surface },
    longLine: { width: '70%', height: 10 },
    shortLine: { width: '45%', height: 10 },
  });
