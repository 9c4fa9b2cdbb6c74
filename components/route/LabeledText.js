import { joinLabel } from '../../locales/formatter';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export function LabeledText({ label, children }) {
  return (
    <Column accessible aria-label={joinLabel(label, children)}>
      <AppText variant="footnoteStrong" tone="textSecondary">
        {label}
      </AppText>
      <AppText>{children}</AppText>
    </Column>
  );
}
