import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { ListGroup, ListRow } from '../common/List';
import { Section } from '../common/Section';

/** Opening hours, unlit paths, stairs and distant ends. `onPreferLit` adds a row that calls it. */
export function WarningSection({ route: { warnings, hasStairs }, onPreferLit }) {
  const { t } = useTranslation();
  const { formatShortDistance } = useFormatter();
  const { restrictions, unlitDistanceM, isUnlitAfterDark, startOffsetM, endOffsetM } = warnings;
  const rows = [
    ...restrictions.map(({ name, openingHours, mayBeClosed }) => ({
      icon: mayBeClosed ? 'lock-closed' : 'time-outline',
      title: t(mayBeClosed ? 'detail.mayBeClosed' : 'detail.hasOpeningHours', {
        name: name ?? t('detail.unnamedRestriction'),
      }),
      subtitle: openingHours && t('detail.openingHours', { openingHours }),
    })),
    unlitDistanceM > 0 && {
      icon: isUnlitAfterDark ? 'moon' : 'moon-outline',
      title: t('detail.unlit', { distance: formatShortDistance(unlitDistanceM) }),
      subtitle: t(isUnlitAfterDark ? 'detail.unlitAfterDark' : 'detail.unlitInDaylight'),
    },
    isUnlitAfterDark &&
      onPreferLit && {
        icon: 'flashlight-outline',
        title: t('detail.preferLit'),
        onPress: onPreferLit,
      },
    hasStairs && { icon: 'trending-up', title: t('detail.hasStairs') },
    startOffsetM > 0 && {
      icon: 'footsteps-outline',
      title: t('detail.startOffset', { distance: formatShortDistance(startOffsetM) }),
      subtitle: t('detail.offsetDetail'),
    },
    endOffsetM > 0 && {
      icon: 'flag-outline',
      title: t('detail.endOffset', { distance: formatShortDistance(endOffsetM) }),
      subtitle: t('detail.offsetDetail'),
    },
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <Section title={t('detail.warningsTitle')}>
      <ListGroup>
        {rows.map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </ListGroup>
    </Section>
  );
}
