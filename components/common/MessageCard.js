import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';

export function Message({ icon, title, message }) {
  return (
    <Row gap={12} align="flex-start">
      <IconTile icon={icon} />
      <Column gap={2} isFlexible>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

/** An empty or error state: what happened, its action, and at most one alternative beside it. */
export function MessageCard({
  actionLabel,
  onAction,
  isBusy,
  secondaryLabel,
  onSecondaryAction,
  ...messageProps
}) {
  return (
    <Card>
      <Message {...messageProps} />
      {actionLabel && (
        <Row gap={8} canWrap>
          <Column style={styles.action}>
            <Button variant="secondary" label={actionLabel} isBusy={isBusy} onPress={onAction} />
          </Column>
          {secondaryLabel && (
            <Column style={styles.action}>
              <Button variant="plain" label={secondaryLabel} onPress={onSecondaryAction} />
            </Column>
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
