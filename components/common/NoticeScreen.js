import { Hero } from './Hero';
import { ScreenFrame, ScrollContent } from './Screen';

/** A full screen with one centred `Hero`, and its actions in `footer`. */
export function NoticeScreen({ footer, children, ...heroProps }) {
  return (
    <ScreenFrame footer={footer}>
      <ScrollContent isCentered>
        <Hero {...heroProps} />
      </ScrollContent>
      {children}
    </ScreenFrame>
  );
}
