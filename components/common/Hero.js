import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Stack';

/** A centred headline with an `icon` or another `graphic` above it and a message below. */
export function Hero({ icon, graphic = <IconTile icon={icon} size={64} />, title, message }) {
  return (
    <Column gap={14} align="center">
      {graphic}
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
