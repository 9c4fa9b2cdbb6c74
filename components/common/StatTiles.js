import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Stack';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinLabel } from '../../locales/formatter';

/** `stats` is `{ label, value }[]`, shown two to a row, or one under large text. */
export function StatTiles({ stats }) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Row gap={10} align="stretch" canWrap>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={joinLabel(label, value)}
          gap={2}
          style={[styles.tile, { flexBasis }]}
        >
          <AppText variant="caption" tone="textSecondary">
            {label}
          </AppText>
          <AppText variant="title" style={styles.value}>
            {value}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: 12 },
  value: { fontVariant: ['tabular-nums'] },
});
