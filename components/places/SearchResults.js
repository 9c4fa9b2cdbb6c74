import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { joinLabel } from '../../locales/formatter';
import { containsLink, MAX_QUERY_LENGTH } from '../../store/places/search';
import { getDistanceM } from '../../utils/geo';
import { ListGroup, ListRow } from '../common/List';
import { MessageCard } from '../common/MessageCard';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { Tag } from '../common/Tag';

/** Farther results show no distance, since nobody would walk there. */
const MAX_SHOWN_DISTANCE_M = 30_000;

/**
 * `search` is the result of `usePlaceSearch`, and `center` the position that it searched around,
 * or null. `onSelect` receives `{ name, lat, lon }`.
 */
export function SearchResults({ search, center, onSelect, onDropPin }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { places, failureCause, resultQuery, isLoading, retrySearch } = search;

  function formatDistanceTo(position) {
    if (!center || resultQuery === '') return undefined;
    const distanceM = getDistanceM(center, position);
    return distanceM <= MAX_SHOWN_DISTANCE_M ? formatter.formatShortDistance(distanceM) : undefined;
  }

  if (isLoading && !places?.length) {
    return <Skeleton label={t('common.loading')} count={3} height={56} />;
  }
  if (failureCause === 'tooLong') {
    return (
      <MessageCard
        icon="search-outline"
        title={t('picker.tooLongTitle')}
        message={t('picker.tooLongMessage', { maxLength: MAX_QUERY_LENGTH })}
      />
    );
  }
  if (places === null) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        title={t('picker.failedTitle')}
        message={t(`picker.failedMessage.${failureCause}`)}
        actionLabel={t('common.retry')}
        onAction={retrySearch}
      />
    );
  }
  if (places.length === 0) {
    return (
      <MessageCard
        icon="search-outline"
        title={t('picker.noResultsTitle')}
        message={
          containsLink(resultQuery)
            ? t('picker.noPositionInLinkMessage')
            : t('picker.noResultsMessage', { query: resultQuery })
        }
        actionLabel={t('picker.dropPin')}
        onAction={onDropPin}
      />
    );
  }
  return (
    <Section title={t(resultQuery === '' ? 'picker.coveredCities' : 'picker.results')}>
      <ListGroup>
        {places.map(({ name, description, lat, lon, hasRouteCoverage }) => (
          <ListRow
            key={`${name}:${lat}:${lon}`}
            icon="location-outline"
            title={name}
            subtitle={description}
            value={formatDistanceTo({ lat, lon })}
            label={joinLabel(name, description, !hasRouteCoverage && t('picker.airOnly'))}
            accessory={!hasRouteCoverage && <Tag label={t('picker.airOnly')} />}
            onPress={() => onSelect({ name, lat, lon })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
