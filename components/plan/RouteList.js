import max from 'lodash/max';
import { useTranslation } from 'react-i18next';

import { RouteCard } from './RouteCard';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { PlainTag } from '../aqi/PlainTag';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

/** What holds for all routes and so is said once, and the way to better-lit routes after dark. */
export function RouteListHeader({ view: { routes, place, hasSimilarAqi } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { changeRequest } = usePlanActions();
  const startOffsetM = max(routes.map(({ warnings }) => warnings.startOffsetM));
  const isAnyUnlit = routes.some(({ warnings }) => warnings.isUnlitAfterDark);
  return (
    <>
      {isAnyUnlit && !place.lastRequest.preferLit && (
        <Button
          variant="secondary"
          icon="flashlight-outline"
          label={t('plan.preferLit')}
          onPress={() => changeRequest({ ...place.lastRequest, preferLit: true })}
        />
      )}
      {(hasSimilarAqi || startOffsetM > 0) && (
        <Row justify="center" canWrap style={{ columnGap: 12, marginTop: -5 }}>
          {hasSimilarAqi && <PlainTag label={t('plan.similarAqi')} />}
          {startOffsetM > 0 && (
            <PlainTag
              icon="footsteps"
              label={t('plan.startOffset', {
                distance: formatter.formatShortDistance(startOffsetM),
              })}
            />
          )}
        </Row>
      )}
    </>
  );
}

export function RouteList({ routes, selectedRoute }) {
  const { openRoute, changeSelection } = usePlanActions();
  return routes.map((route) => (
    <RouteCard
      key={route.id}
      route={route}
      isSelected={route === selectedRoute}
      onOpen={() => openRoute(route)}
      onSelect={() => changeSelection({ routeId: route.id })}
    />
  ));
}
