import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { TabNavigator } from './TabNavigator';
import { PaywallProvider } from '../contexts/PaywallContext';
import { useReminderTaps } from '../hooks/useReminderTaps';
import { useTheme } from '../hooks/useTheme';
import { ArticleScreen } from '../screens/ArticleScreen';
import { GuidedWalkScreen } from '../screens/GuidedWalkScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PinPickerScreen } from '../screens/PinPickerScreen';
import { PlacePickerScreen } from '../screens/PlacePickerScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { WindowsScreen } from '../screens/WindowsScreen';
import { selectGuidedWalk } from '../store/guidedWalk/slice';
import { selectIsOnboarded } from '../store/settings/onboardingSlice';

const Stack = createNativeStackNavigator();

// These rise like modals but stay in the stack, because a native modal would cover the toasts.
const SHEET_OPTIONS = { animation: 'slide_from_bottom' };

function getInitialScreenNames(state) {
  if (!selectIsOnboarded(state)) return ['Onboarding'];
  // Android can recreate the screens while a walk's foreground service keeps the store alive.
  return selectGuidedWalk(state) ? ['Tabs', 'GuidedWalk'] : ['Tabs'];
}

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const store = useStore();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useReminderTaps({ navigation, isReady });

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      initialState={{ routes: getInitialScreenNames(store.getState()).map((name) => ({ name })) }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <PaywallProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
          <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
          <Stack.Screen name="PinPicker" component={PinPickerScreen} />
          <Stack.Screen name="Windows" component={WindowsScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="RouteMap" component={RouteMapScreen} options={SHEET_OPTIONS} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} options={SHEET_OPTIONS} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={SHEET_OPTIONS} />
          <Stack.Screen name="GuidedWalk" component={GuidedWalkScreen} options={SHEET_OPTIONS} />
        </Stack.Navigator>
      </PaywallProvider>
    </NavigationContainer>
  );
}
