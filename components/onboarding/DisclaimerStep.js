import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { ListGroup } from '../common/List';
import { Message } from '../common/MessageCard';
import { ScreenFrame, ScrollContent } from '../common/Screen';
import { SensitiveGroupRow } from '../settings/SensitiveGroupRow';

const ICON_BY_TOPIC = { routes: 'map-outline', hours: 'time-outline', freshness: 'radio-outline' };

export function DisclaimerStep({ onAccept }) {
  const { t } = useTranslation();
  const logo = (
    <Image
      aria-hidden
      source={require('../../assets/logo.png')}
      style={{ width: 76, height: 76 }}
    />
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
        <ListGroup>
          <SensitiveGroupRow
            title={t('sensitiveGroup.question')}
            subtitle={t('sensitiveGroup.optionalDetail')}
          />
        </ListGroup>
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
