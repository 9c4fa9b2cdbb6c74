import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { DoubleTapGuard, useDoubleTapGuard } from './DoubleTapGuard';
import { Row } from './Stack';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/**
 * A dialog at the bottom of the screen, open while it is mounted. `footer` does not scroll, and
 * `hasUnsavedInput` stops a stray tap on the backdrop from closing it.
 */
export function ModalSheet({ title, hasUnsavedInput, onClose, footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const guardPress = useDoubleTapGuard();

  function handleBackdropPress(event) {
    guardPress(event);
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + GUTTER }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedInput}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + GUTTER }]}>
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    header: { paddingLeft: GUTTER + 4, paddingRight: 8, paddingVertical: 8 },
    title: { flex: 1 },
    content: { gap: 16, paddingHorizontal: GUTTER },
    footer: { gap: 6, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  });
