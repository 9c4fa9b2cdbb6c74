import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ReadFailureNotice } from './components/app/ReadFailureNotice';
import { Toasts } from './components/app/Toasts';
import { FreshnessSheetProvider } from './components/aqi/FreshnessSheet';
import { DoubleTapProvider } from './components/common/DoubleTapGuard';
import { FONTS } from './constants/theme';
import { NativeComponentsContext } from './contexts/NativeComponentsContext';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { RootNavigator } from './navigation/RootNavigator';
import { reportError } from './store/log';
import { selectHasReadFailed } from './store/persistence/slice';

const FONT_SOURCES = {
  ...Ionicons.font,
  [FONTS.regular]: require('./assets/fonts/Pretendard-Regular.otf'),
  [FONTS.semiBold]: require('./assets/fonts/Pretendard-SemiBold.otf'),
  [FONTS.bold]: require('./assets/fonts/Pretendard-Bold.otf'),
};

// A component of its own, so that the hook's updates do not render the navigator again.
function AppLifecycle() {
  useAppLifecycle();
  return null;
}

function AppContent() {
  const hasReadFailed = useSelector(selectHasReadFailed);
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (hasReadFailed) return <ReadFailureNotice />;
  return (
    <ErrorBoundary>
      <AppLifecycle />
      <FreshnessSheetProvider>
        <RootNavigator />
      </FreshnessSheetProvider>
      <Toasts />
    </ErrorBoundary>
  );
}

/** The splash screen stays up until the fonts and the stored data have loaded or failed. */
export function App({ store, persistor, components }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  useEffect(() => {
    if (fontError) store.dispatch(reportError('loadFonts', fontError));
  }, [fontError, store]);

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <DoubleTapProvider>
          <Provider store={store}>
            <NativeComponentsContext value={components}>
              <PersistGate persistor={persistor}>
                {(areFontsLoaded || fontError) && <AppContent />}
              </PersistGate>
            </NativeComponentsContext>
          </Provider>
        </DoubleTapProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
