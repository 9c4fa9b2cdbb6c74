import { StyleSheet } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

/** A `Tag` without a background, for the secondary facts of a card. */
export function PlainTag({ icon, label }) {
  return (
    <Row gap={3} style={styles.shrinkable}>
      {icon && <Icon name={icon} size={12} />}
      <AppText variant="footnote" tone="textSecondary" style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
