import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { isSamePosition } from '../../domain/activePlaces';
import { selectPlaceViews } from '../../store/places/selectors';
import { recentDestinationsCleared, selectRecentDestinations } from '../../store/places/slice';
import { Button } from '../common/Button';
import { ListGroup, ListRow } from '../common/List';
import { Section } from '../common/Section';

/** The recent destinations that the picker does not already list as the user's places. */
export function RecentDestinations({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const placeViews = useSelector(selectPlaceViews);
  const destinations = useSelector(selectRecentDestinations).filter(
    (destination) => !placeViews.some(({ place }) => isSamePosition(place, destination)),
  );
  if (destinations.length === 0) return null;
  const clearButton = (
    <Button
      variant="plain"
      label={t('picker.clearRecent')}
      onPress={() => dispatch(recentDestinationsCleared())}
    />
  );
  return (
    <Section title={t('picker.recent')} action={clearButton}>
      <ListGroup>
        {destinations.map((destination) => (
          <ListRow
            key={`${destination.lat}:${destination.lon}`}
            icon="time-outline"
            title={destination.name}
            onPress={() => onSelect(destination)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
