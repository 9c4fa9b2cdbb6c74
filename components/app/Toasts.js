import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';

import { MAX_CONTENT_WIDTH } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { selectHasCacheWriteFailed, selectHasUnsavedChanges } from '../../store/persistence/slice';
import { showErrorToast } from '../../utils/toast';
import { Banner } from '../common/Banner';

// Clears Plan's hours and a screen's footer, so that a toast never covers the main action.
const BOTTOM_OFFSET = 156;

function ToastBanner(props) {
  const styles = useStyles(createStyles);
  return <Banner {...props} style={styles.toast} />;
}

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG = {
  success: ({ isVisible, text1 }) =>
    isVisible && <ToastBanner icon="checkmark-circle" message={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastBanner icon="alert-circle" message={text1} />,
};

/** Renders the app's toasts, and raises one when storage starts to refuse writes. */
export function Toasts() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  const hasCacheWriteFailed = useSelector(selectHasCacheWriteFailed);

  useEffect(() => {
    if (hasUnsavedChanges) showErrorToast(t('errors.writeFailed'));
    else if (hasCacheWriteFailed) showErrorToast(t('app.cacheWriteFailed'));
  }, [hasCacheWriteFailed, hasUnsavedChanges, t]);

  // The library's `avoidKeyboard` works only on iOS, and an edge-to-edge window does not resize.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={insets.bottom + BOTTOM_OFFSET}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    layer: { flex: 1, pointerEvents: 'box-none' },
    toast: {
      width: '92%',
      maxWidth: MAX_CONTENT_WIDTH,
      paddingVertical: 14,
      boxShadow: `0 6px 18px ${colors.shadow}`,
    },
  });
