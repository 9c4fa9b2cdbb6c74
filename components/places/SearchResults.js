import { useTranslation } from 'react-i18next';

import { joinLabel } from '../../locales/formatter';
import { ListGroup, ListRow } from '../common/List';
import { MessageCard } from '../common/MessageCard';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { Tag } from '../common/Tag';

/** `search` is the result of `usePlaceSearch`. `onSelect` receives `{ name, lat, lon }`. */
export function SearchResults({ search, onSelect, onDropPin }) {
  const { t } = useTranslation();
  const { places, resultQuery, isLoading, retrySearch } = search;

  if (isLoading && !places?.length) {
    return <Skeleton label={t('common.loading')} count={3} height={56} />;
  }
  if (places === null) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        title={t('picker.failedTitle')}
        message={t('picker.failedMessage')}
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
        message={t('picker.noResultsMessage', { query: resultQuery })}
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
            label={joinLabel(name, description, !hasRouteCoverage && t('picker.airOnly'))}
            accessory={!hasRouteCoverage && <Tag label={t('picker.airOnly')} />}
            onPress={() => onSelect({ name, lat, lon })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
