import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RequestSheet } from './RequestSheet';
import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/layout';
import { getTargetDurationS } from '../../domain/routeRequest';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlanActions } from '../../hooks/usePlanActions';
import { joinFacts } from '../../locales/formatter';
import { formatPreferences, formatRequest } from '../../locales/requestText';
import { selectPlanPlace } from '../../store/plan/selectors';
import { selectRouteSetEntry } from '../../store/resources/slice';
import { selectSettings } from '../../store/settings/slice';
import { Button, IconButton } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Stack';

/** "Way back" for a trip to a destination, else "Other routes". Large text leaves only its icon. */
function RequestAction({ request }) {
  const { t } = useTranslation();
  const { requestNextVariation, reverseRequest } = usePlanActions();
  const isLargeText = useIsLargeText();
  const reverseLabel = t(request.isReversed ? 'request.wayThere' : 'request.wayBack');
  const props = request.destination
    ? { icon: 'swap-vertical', label: reverseLabel, onPress: reverseRequest }
    : { icon: 'shuffle', label: t('request.otherRoutes'), onPress: requestNextVariation };
  if (isLargeText) return <IconButton variant="secondary" {...props} />;
  return <Button variant="plain" {...props} />;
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
        fontScaleLimit={COMPACT_FONT_SCALE_LIMIT}
        onPress={() => setIsEditing(true)}
      />
      {isRoutable && <RequestAction request={request} />}
      {isEditing && <RequestSheet place={place} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
