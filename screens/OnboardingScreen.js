import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Hero } from '../components/common/Hero';
import { Message } from '../components/common/MessageCard';
import { ScreenFrame, ScrollContent } from '../components/common/Screen';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { usePlanActions } from '../hooks/usePlanActions';
import { onboardingCompleted } from '../store/settings/slice';

const ICON_BY_TOPIC = { routes: 'map-outline', hours: 'time-outline', freshness: 'radio-outline' };

function DisclaimerStep({ onAccept }) {
  const { t } = useTranslation();
  const logo = (
    <Image aria-hidden source={require('../assets/logo.png')} style={{ width: 76, height: 76 }} />
  );
  const footer = (
    <>
      <Banner
        icon="information-circle"
        message={t('onboarding.disclaimer')}
        style={{ marginBottom: 6 }}
      />
      <Button label={t('onboarding.accept')} onPress={onAccept} />
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <ScrollContent isCentered>
        <Hero graphic={logo} title={t('onboarding.title')} message={t('onboarding.tagline')} />
        <Card gap={16}>
          {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
            <Message
              key={topic}
              icon={icon}
              title={t(`onboarding.${topic}Title`)}
              message={t(`onboarding.${topic}Message`)}
            />
          ))}
        </Card>
      </ScrollContent>
    </ScreenFrame>
  );
}

function LocationStep({ onFinish }) {
  const { t } = useTranslation();
  const { chooseStart } = usePlanActions();
  const openPicker = () => onFinish([{ name: 'PlacePicker', params: { purpose: 'start' } }]);
  const [locateUser, isLocating] = useCurrentLocation({
    onPosition(position) {
      onFinish([]);
      chooseStart(position);
    },
    onFailure: openPicker,
  });
  const footer = (
    <>
      <Button
        icon="locate"
        label={t('onboarding.useLocation')}
        isBusy={isLocating}
        onPress={locateUser}
      />
      <Button variant="plain" label={t('onboarding.choosePlace')} onPress={openPicker} />
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <ScrollContent isCentered>
        <Hero
          icon="location"
          title={t('onboarding.locationTitle')}
          message={t('onboarding.locationMessage')}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}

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
