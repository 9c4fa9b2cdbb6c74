import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RequestSheet } from './RequestSheet';
import { getTargetDurationS } from '../../domain/routeRequest';
import { usePlanActions } from '../../hooks/usePlanActions';
import { formatRequest } from '../../locales/requestText';
import { selectPlanPlace } from '../../store/plan/selectors';
import { selectSettings } from '../../store/settings/slice';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Stack';

/** The request, which opens Route options, beside "Other routes" or, with a destination, "Way back". */
export function RequestChips({ request }) {
  const { t } = useTranslation();
  const place = useSelector(selectPlanPlace);
  const { units, speedMpsByMode } = useSelector(selectSettings);
  const { requestNextVariation, reverseRequest } = usePlanActions();
  const [isEditing, setIsEditing] = useState(false);
  const targetDurationS = request.targetDurationS && getTargetDurationS(request, speedMpsByMode);
  const summary = formatRequest({ ...request, targetDurationS }, { place, units });

  return (
    <Row gap={4} justify="space-between">
      <Chip
        label={summary}
        aria-label={t('request.chipLabel', { summary })}
        hasMenu
        onPress={() => setIsEditing(true)}
      />
      {request.destination ? (
        <Button
          variant="plain"
          icon="swap-vertical"
          label={t(request.isReversed ? 'request.wayThere' : 'request.wayBack')}
          onPress={reverseRequest}
        />
      ) : (
        <Button
          variant="plain"
          icon="shuffle"
          label={t('request.otherRoutes')}
          onPress={requestNextVariation}
        />
      )}
      {isEditing && <RequestSheet place={place} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
