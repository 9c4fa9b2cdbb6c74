import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestSheet } from './RequestSheet';
import { useFormatter } from '../../hooks/useFormatter';
import { joinFacts } from '../../locales/formatter';
import { formatRequestTarget } from '../../locales/routeText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Stack';

/** Summarizes the request. Every chip opens the sheet that edits it. */
export function RequestChips({ request }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { mode, loop, destination, avoidStairs } = request;
  const shape = destination
    ? t('request.toDestination', { name: destination.name })
    : t(loop ? 'request.loop' : 'request.oneWay');
  const chips = [
    { name: t('request.activity'), value: t(`request.mode.${mode}`) },
    !destination && { name: t('request.length'), value: formatRequestTarget(request, formatter) },
    { name: t('request.shape'), value: joinFacts(shape, avoidStairs && t('request.noStairs')) },
  ].filter(Boolean);

  return (
    <Row gap={6}>
      {chips.map((chip, index) => (
        <Chip
          key={chip.name}
          label={chip.value}
          aria-label={t('request.chipLabel', chip)}
          hasMenu
          canShrink={index === chips.length - 1}
          onPress={() => setIsEditing(true)}
        />
      ))}
      {isEditing && <RequestSheet request={request} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
