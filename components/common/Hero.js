import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** A centred headline and message, below an `icon` or another `graphic` that large text omits. */
export function Hero({ icon, graphic = <IconTile icon={icon} size={64} />, title, message }) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap={14} align="center">
      {!isLargeText && graphic}
      <Column gap={6}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText tone="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
    </Column>
  );
}
