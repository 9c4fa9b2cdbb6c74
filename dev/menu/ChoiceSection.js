import { AppText } from '../../components/common/AppText';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';

/** A titled `SegmentedControl`, which receives the other props. */
export function ChoiceSection({ title, hint, ...controlProps }) {
  return (
    <Section title={title}>
      <SegmentedControl label={title} {...controlProps} />
      {hint && (
        <AppText variant="footnote" tone="textSecondary" style={{ marginHorizontal: 4 }}>
          {hint}
        </AppText>
      )}
    </Section>
  );
}
