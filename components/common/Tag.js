import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useStyles } from '../../hooks/useTheme';

const TONE_BY_VARIANT = {
  neutral: 'text',
  tinted: 'accent',
  filled: 'onAccent',
  inverted: 'background',
};

/** A small label that is not a control. `variant` is a key of `TONE_BY_VARIANT`. */
export function Tag({ label, icon, variant = 'neutral', style }) {
  const styles = useStyles(createStyles);
  const tone = TONE_BY_VARIANT[variant];
  return (
    <Row gap={4} style={[styles.tag, styles[variant], style]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="tag" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

export function PlusTag() {
  const { t } = useTranslation();
  return <Tag label={t('common.plus')} variant="tinted" />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    tag: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: 10 },
    neutral: { backgroundColor: colors.surface },
    tinted: { backgroundColor: colors.accentSurface },
    filled: { backgroundColor: colors.accent },
    inverted: { backgroundColor: colors.text },
  });
