import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TIER_LIMITS } from '../../domain/tiers';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { ScrollContent, StackScreen } from '../common/Screen';

/** The Paywall for a Plus user at the active-place limit. It sells nothing. */
export function PlusLimitNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlaces = () => navigation.popTo('Tabs', { screen: 'Places' });
  return (
    <StackScreen
      title={t('paywall.title')}
      isModal
      footer={<Button label={t('paywall.managePlaces')} onPress={openPlaces} />}
    >
      <ScrollContent isCentered>
        <Hero
          icon="location"
          title={t('paywall.plusLimitTitle', { maxCount: TIER_LIMITS.plus.activePlaceCount })}
          message={t('paywall.plusLimitMessage')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
