import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { getDirectionsScope, listMapsApps } from '../../domain/directions';
import { usePlusAction } from '../../hooks/usePlusAction';
import { getMapsAppSupport } from '../../store/device/thunks';
import { openDirections } from '../../store/plan/exportThunks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Stack';

/** Returns the result of `listMapsApps`, which is empty until the device has answered. */
function useMapsApps() {
  const dispatch = useDispatch();
  const [mapsApps, setMapsApps] = useState([]);
  useEffect(() => {
    dispatch(getMapsAppSupport()).then((support) =>
      setMapsApps(listMapsApps({ platform: Platform.OS, ...support })),
    );
  }, [dispatch]);
  return mapsApps;
}

/** Opens the system maps app or Google Maps, and says how much of the route they receive. */
export function DirectionsButton({ route }) {
  const { t } = useTranslation();
  const { runAction } = usePlusAction();
  const [systemApp, otherApp] = useMapsApps();
  const openMapsApp = (mapsApp) => runAction(() => openDirections({ route, mapsApp }));
  if (!systemApp) return null;
  return (
    <>
      <Row gap={8} align="stretch">
        <Column isFlexible>
          <Button
            icon="navigate"
            label={t('detail.openDirections')}
            onPress={() => openMapsApp(systemApp)}
          />
        </Column>
        {otherApp && (
          <Button
            variant="secondary"
            label={t('detail.googleMaps')}
            onPress={() => openMapsApp(otherApp)}
          />
        )}
      </Row>
      <AppText variant="footnote" tone="textSecondary" isCentered>
        {t(`detail.directionsScope.${getDirectionsScope(route, systemApp)}`)}
      </AppText>
    </>
  );
}
