import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { StackScreen } from '../components/common/Screen';
import { PinMap } from '../components/places/PinMap';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { selectPlanPlace } from '../store/plan/selectors';
import { toMapRegion } from '../utils/geo';

const WORLD_REGION = { latitude: 20, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

/** Returns the region around Plan's place, else the first covered city; null while that loads. */
function useInitialRegion() {
  const planPlace = useSelector(selectPlanPlace);
  const { places: coveredCities, isLoading } = usePlaceSearch('');
  const center = planPlace ?? coveredCities?.[0];
  if (center) return toMapRegion(center);
  return isLoading ? null : WORLD_REGION;
}

/** The `purpose` parameter is that of `usePlaceSelection`. */
export function PinPickerScreen({ route: { params } }) {
  const { t } = useTranslation();
  const selectPlace = usePlaceSelection(params.purpose);
  const initialRegion = useInitialRegion();
  const [movedRegion, setMovedRegion] = useState(null);
  const region = movedRegion ?? initialRegion;

  const footer = (
    <>
      <AppText variant="caption" tone="textSecondary" isCentered>
        {t('picker.pinHint')}
      </AppText>
      <Button
        label={t('picker.pinConfirm')}
        isDisabled={!region}
        onPress={() => selectPlace({ lat: region.latitude, lon: region.longitude })}
      />
    </>
  );
  return (
    <StackScreen title={t('picker.pinTitle')} footer={footer}>
      {region ? (
        <PinMap region={region} onRegionChange={setMovedRegion} />
      ) : (
        <ActivityIndicator accessibilityLabel={t('common.loading')} style={{ flex: 1 }} />
      )}
    </StackScreen>
  );
}
