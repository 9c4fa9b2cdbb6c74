import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TabScreen } from '../components/common/Screen';
import { PlusPlaceList } from '../components/places/PlusPlaceList';
import { StarterPlaces } from '../components/places/StarterPlaces';
import { TIER_LIMITS } from '../domain/tiers';
import { selectTier } from '../store/entitlement/selectors';
import { selectActivePlaces } from '../store/places/selectors';

export function PlacesScreen() {
  const { t } = useTranslation();
  const tier = useSelector(selectTier);
  const activeCount = useSelector(selectActivePlaces).length;
  const maxCount = TIER_LIMITS[tier].activePlaceCount;
  return (
    <TabScreen
      title={t('tabs.Places')}
      subtitle={t(activeCount > 0 ? 'places.activeCount' : `places.allowance.${tier}`, {
        activeCount,
        maxCount,
      })}
    >
      {tier === 'plus' ? <PlusPlaceList /> : <StarterPlaces />}
    </TabScreen>
  );
}
