import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Stack';
import {
  COMPACT_FONT_SCALE_LIMIT,
  GUTTER,
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
} from '../../constants/layout';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { useStyles, useTheme } from '../../hooks/useTheme';

/** A full screen inside the safe area, with an optional `footer` pinned above the keyboard. */
export function ScreenFrame({ footer, hasBottomInset = true, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, padding]}>
        {children}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of sections. An async `onRefresh` enables pull to refresh. */
export function ScrollContent({ onRefresh, isCentered, style, children }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [refreshContent, isRefreshing] = usePendingAction(onRefresh);
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accent}
    />
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.column, styles.content, isCentered && styles.centered, style]}
    >
      {children}
    </ScrollView>
  );
}

/** A tab's screen: a large title, and content that scrolls clear of the tab bar. */
export function TabScreen({ title, subtitle, action, onRefresh, children }) {
  const styles = useStyles(createStyles);
  const { occupiedHeight } = useTabBarLayout();
  return (
    <ScreenFrame hasBottomInset={false}>
      <ScrollContent onRefresh={onRefresh} style={{ paddingBottom: occupiedHeight + GUTTER }}>
        <Row gap={12} justify="space-between" style={styles.tabHeader}>
          <View style={styles.tabTitle}>
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            {subtitle && <AppText tone="textSecondary">{subtitle}</AppText>}
          </View>
          {action}
        </Row>
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}

/** A pushed screen with a title bar. `isModal` shows Close instead of Back. */
export function StackScreen({ title, isModal, canGoBack = true, footer, children }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <ScreenFrame footer={footer}>
      <Row style={styles.titleBar}>
        <View style={styles.titleBarSlot}>
          {canGoBack && (
            <IconButton
              label={t(isModal ? 'common.close' : 'common.back')}
              icon={isModal ? 'close' : 'chevron-back'}
              onPress={navigation.goBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.titleBarSlot} />
      </Row>
      {children}
    </ScreenFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: GUTTER,
    },
    content: { flexGrow: 1, gap: 20, paddingTop: 4, paddingBottom: 24 },
    centered: { justifyContent: 'center' },
    footer: { gap: 6, paddingVertical: 10 },
    tabHeader: { marginTop: 14 },
    tabTitle: { flexShrink: 1 },
    titleBar: { minHeight: 52, paddingHorizontal: 6, paddingVertical: 6 },
    titleBarSlot: { width: MIN_TARGET_SIZE },
    title: { flex: 1 },
  });
