import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RequestSheet } from './RequestSheet';
import { findNearbyRegion, MAX_START_SNAP_M } from '../../domain/routeRequest';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { MessageCard } from '../common/MessageCard';

/** Says why a plan has no routes, and offers the action that can fix it. */
export function NoRoutesCard({ view: { place, notFound } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { refreshPlan, chooseStart, openPicker } = usePlanActions();
  // On Starter, moving to a covered city replaces the air-only place instead of opening the Paywall.
  const isReplacement = !useSelector(selectIsPlus);
  const [isEditing, setIsEditing] = useState(false);

  if (notFound === null) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        title={t('plan.routesFailedTitle')}
        message={t('plan.routesFailedMessage')}
        actionLabel={t('common.retry')}
        onAction={refreshPlan}
      />
    );
  }
  if (notFound.reason === 'no-coverage') {
    const region = findNearbyRegion(place, notFound.nearestRegion);
    return (
      <MessageCard
        icon="map-outline"
        title={t('plan.noCoverageTitle')}
        message={t('plan.noCoverageMessage')}
        actionLabel={
          region ? t('plan.planInRegion', { name: region.name }) : t('plan.seeCoveredCities')
        }
        onAction={() =>
          region
            ? chooseStart(region, { isReplacement })
            : openPicker(isReplacement ? 'replace' : 'start')
        }
      />
    );
  }
  // With a destination, either end can be the one without a path.
  const { destination } = place.lastRequest;
  if (notFound.reason === 'no-path-nearby' && !destination) {
    return (
      <MessageCard
        icon="footsteps-outline"
        title={t('plan.noPathTitle')}
        message={t('plan.noPathMessage', {
          distance: formatter.formatShortDistance(MAX_START_SNAP_M),
        })}
        actionLabel={t('plan.chooseStart')}
        onAction={() => openPicker('start')}
      />
    );
  }
  return (
    <>
      <MessageCard
        icon="git-branch-outline"
        title={t('plan.noRouteTitle')}
        message={t(destination ? 'plan.noConnectionMessage' : 'plan.noRouteMessage')}
        actionLabel={t('plan.changeOptions')}
        onAction={() => setIsEditing(true)}
      />
      {isEditing && (
        <RequestSheet request={place.lastRequest} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
