import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** One centred line below an input: its `error` if it has one, else its `hint`. */
export function FieldHint({ hint, error }) {
  if (!error) {
    return (
      <AppText variant="caption" tone="textSecondary" isCentered aria-live="polite">
        {hint}
      </AppText>
    );
  }
  return (
    <Row accessible role="alert" gap={5} justify="center">
      <Icon name="alert-circle" size={15} tone="text" />
      <AppText variant="caption" style={{ flexShrink: 1 }}>
        {error}
      </AppText>
    </Row>
  );
}
