import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** A titled group. `action` is a plain Button, shown opposite the title. */
export function Section({ title, action, children }) {
  return (
    <Column gap={action ? 0 : 8} style={action && styles.withAction}>
      <Row>
        <AppText role="heading" variant="label" tone="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: 4 },
  // Offsets the height that the action's 44 pt target adds above the title.
  withAction: { marginTop: -13 },
});
