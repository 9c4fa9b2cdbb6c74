import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { createDirectionsLink } from '../../domain/directions';
import { usePlusAction } from '../../hooks/usePlusAction';
import { openDirections } from '../../store/plan/exportThunks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** Opens the system maps app, and says how much of the route it will receive. */
export function DirectionsButton({ route: { id, polyline, routeType } }) {
  const { t } = useTranslation();
  const { runAction } = usePlusAction();
  const { url, scope } = useMemo(
    () => createDirectionsLink({ polyline, routeType }, Platform.OS),
    [polyline, routeType],
  );
  return (
    <>
      <Button
        icon="navigate"
        label={t('detail.openDirections')}
        onPress={() => runAction(() => openDirections({ routeId: id, url }))}
      />
      <AppText variant="footnote" tone="textSecondary" isCentered>
        {t(`detail.directionsScope.${scope}`)}
      </AppText>
    </>
  );
}
