import { AppText } from './AppText';
import { Column } from './Stack';

export function Section({ title, children }) {
  return (
    <Column gap={8}>
      <AppText role="heading" variant="label" tone="textSecondary" style={{ marginLeft: 4 }}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}
