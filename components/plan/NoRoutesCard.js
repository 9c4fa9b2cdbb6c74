import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RequestSheet } from './RequestSheet';
import { findNearbyRegion, MAX_START_SNAP_M } from '../../domain/routeRequest';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { selectCanDiscardChoice } from '../../store/plan/selectors';
import { MessageCard } from '../common/MessageCard';

/** Says why a plan has no routes, and offers the action that can fix it, or the last plan. */
export function NoRoutesCard({ view: { place, notFound, routeFailureCause, isRetrying } }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { refreshPlan, chooseStart, discardChoice, openPicker } = usePlanActions();
  const canDiscardChoice = useSelector(selectCanDiscardChoice);
  const [isEditing, setIsEditing] = useState(false);

  function getCardProps() {
    if (notFound === null) {
      return {
        icon: 'cloud-offline-outline',
        title: t('noRoutes.failedTitle'),
        message: t(`noRoutes.failedMessage.${routeFailureCause ?? 'server'}`),
        actionLabel: t('common.retry'),
        isBusy: isRetrying,
        onAction: refreshPlan,
      };
    }
    if (notFound.reason === 'no-coverage') {
      const region = findNearbyRegion(place, notFound.nearestRegion);
      return {
        icon: 'map-outline',
        title: t('noRoutes.noCoverageTitle'),
        message: t('noRoutes.noCoverageMessage'),
        actionLabel: region
          ? t('noRoutes.planInRegion', { name: region.name })
          : t('noRoutes.seeCoveredCities'),
        onAction: () => (region ? chooseStart(region) : openPicker('start')),
      };
    }
    // With a destination, either end can be the one without a path.
    const { destination, avoidStairs } = place.lastRequest;
    if (notFound.reason === 'no-path-nearby' && !destination) {
      const distance = formatter.formatShortDistance(MAX_START_SNAP_M);
      return {
        icon: 'footsteps-outline',
        title: t('noRoutes.noPathTitle'),
        message: t('noRoutes.noPathMessage', { distance }),
        actionLabel: t('places.chooseStart'),
        onAction: () => openPicker('start'),
      };
    }
    return {
      icon: 'git-branch-outline',
      title: t('noRoutes.noRouteTitle'),
      message: t(destination ? 'noRoutes.noConnectionMessage' : 'noRoutes.noRouteMessage', {
        context: avoidStairs ? 'avoidStairs' : undefined,
      }),
      actionLabel: t('noRoutes.changeOptions'),
      onAction: () => setIsEditing(true),
    };
  }

  return (
    <>
      <MessageCard
        {...getCardProps()}
        secondaryLabel={canDiscardChoice && t('noRoutes.restoreLastPlan')}
        onSecondaryAction={discardChoice}
      />
      {isEditing && <RequestSheet place={place} onClose={() => setIsEditing(false)} />}
    </>
  );
}
