import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

/** A `Tag` without a background, for the secondary facts of a card. */
export function PlainTag({ icon, label }) {
  return (
    <Row gap={3}>
      {icon && <Icon name={icon} size={12} />}
      <AppText variant="footnote" tone="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}
