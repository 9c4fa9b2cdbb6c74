import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { DisclaimerStep } from '../components/onboarding/DisclaimerStep';
import { LocationStep } from '../components/onboarding/LocationStep';
import { onboardingCompleted } from '../store/settings/onboardingSlice';

export function OnboardingScreen({ navigation }) {
  const dispatch = useDispatch();
  const [hasAccepted, setHasAccepted] = useState(false);

  function finishOnboarding(routesAboveTabs) {
    dispatch(onboardingCompleted());
    navigation.reset({
      index: routesAboveTabs.length,
      routes: [{ name: 'Tabs' }, ...routesAboveTabs],
    });
  }

  if (!hasAccepted) return <DisclaimerStep onAccept={() => setHasAccepted(true)} />;
  return <LocationStep onFinish={finishOnboarding} />;
}
