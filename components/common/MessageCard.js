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

/** An empty or error state: what happened, and at most one action. */
export function MessageCard({ actionLabel, onAction, ...messageProps }) {
  return (
    <Card>
      <Message {...messageProps} />
      {actionLabel && <Button variant="secondary" label={actionLabel} onPress={onAction} />}
    </Card>
  );
}
