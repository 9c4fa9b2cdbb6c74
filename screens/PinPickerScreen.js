import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { StackScreen } from '../components/common/Screen';
import { PinMap } from '../components/places/PinMap';
import { usePinRegion } from '../hooks/usePinRegion';
import { usePlaceSelection } from '../hooks/usePlaceSelection';

/** Its parameters are those of `usePlaceSelection`. */
export function PinPickerScreen({ route: { params } }) {
  const { t } = useTranslation();
  const selectPlace = usePlaceSelection(params);
  const [region, setRegion] = usePinRegion();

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
        <PinMap region={region} onRegionChange={setRegion} />
      ) : (
        <ActivityIndicator accessibilityLabel={t('common.loading')} style={{ flex: 1 }} />
      )}
    </StackScreen>
  );
}
