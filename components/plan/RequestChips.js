import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RequestSheet } from './RequestSheet';
import { getTargetDurationS } from '../../domain/routeRequest';
import { usePlanActions } from '../../hooks/usePlanActions';
import { joinFacts } from '../../locales/formatter';
import { formatPreferences, formatRequest } from '../../locales/requestText';
import { selectPlanPlace } from '../../store/plan/selectors';
import { selectRouteSetEntry } from '../../store/resources/slice';
import { selectSettings } from '../../store/settings/slice';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Stack';

/** "Way back" for a trip to a destination, else "Other routes". */
function RequestAction({ request }) {
  const { t } = useTranslation();
  const { requestNextVariation, reverseRequest } = usePlanActions();
  if (request.destination) {
    const label = t(request.isReversed ? 'request.wayThere' : 'request.wayBack');
    return <Button variant="plain" icon="swap-vertical" label={label} onPress={reverseRequest} />;
  }
  return (
    <Button
      variant="plain"
      icon="shuffle"
      label={t('request.otherRoutes')}
      onPress={requestNextVariation}
    />
  );
}

function selectIsPlanRoutable(state) {
  const place = selectPlanPlace(state);
  if (!place) return false;
  const { status, data } = selectRouteSetEntry(state, place);
  return status !== 'failed' && !data?.notFound;
}

/** Plan's header: the request, which opens Route options, and the action that varies it. */
export function RequestChips({ request }) {
  const { t } = useTranslation();
  const place = useSelector(selectPlanPlace);
  const { units, speedMpsByMode } = useSelector(selectSettings);
  const isRoutable = useSelector(selectIsPlanRoutable);
  const [isEditing, setIsEditing] = useState(false);
  const targetDurationS = request.targetDurationS && getTargetDurationS(request, speedMpsByMode);
  const summary = formatRequest({ ...request, targetDurationS }, { place, units });
  const preferences = formatPreferences(request);

  return (
    <Row gap={4} justify="space-between">
      <Chip
        label={summary}
        detail={preferences}
        aria-label={t('request.chipLabel', { summary: joinFacts(summary, preferences) })}
        hasMenu
        onPress={() => setIsEditing(true)}
      />
      {isRoutable && <RequestAction request={request} />}
      {isEditing && <RequestSheet place={place} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
