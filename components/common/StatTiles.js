import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Stack';
import { joinLabel } from '../../locales/formatter';

/** `stats` is `{ label, value }[]`, shown two to a row. */
export function StatTiles({ stats }) {
  return (
    <Row gap={10} align="stretch" canWrap>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={joinLabel(label, value)}
          gap={2}
          style={styles.tile}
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
  tile: { flexBasis: '40%', flexGrow: 1, paddingVertical: 12 },
  value: { fontVariant: ['tabular-nums'] },
});
