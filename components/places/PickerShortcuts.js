import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { RecentDestinations } from './RecentDestinations';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { selectPermissions } from '../../store/device/slice';
import { openSystemSettings } from '../../store/device/thunks';
import { selectPlaceViews } from '../../store/places/selectors';
import { IconButton } from '../common/Button';
import { ListGroup, ListRow } from '../common/List';
import { Section } from '../common/Section';

/** The ways to pick a place without typing: the location, a pin, a recent or a stored place. */
export function PickerShortcuts({ hasStoredPlaces, onSelect, onDropPin }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const placeViews = useSelector(selectPlaceViews);
  const isLocationDenied = useSelector(selectPermissions).location === 'denied';
  const [locateUser, isLocating] = useCurrentLocation({ onPosition: onSelect });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="locate"
          title={t(isLocating ? 'picker.locating' : 'picker.currentLocation')}
          subtitle={isLocationDenied && t('picker.locationOff')}
          isDisabled={isLocating}
          onPress={locateUser}
          control={
            isLocationDenied && (
              <IconButton
                label={t('common.openSettings')}
                icon="settings-outline"
                onPress={() => dispatch(openSystemSettings())}
              />
            )
          }
        />
        <ListRow icon="pin-outline" title={t('picker.dropPin')} onPress={onDropPin} />
      </ListGroup>
      <RecentDestinations onSelect={onSelect} />
      {hasStoredPlaces && placeViews.length > 0 && (
        <Section title={t('picker.yourPlaces')}>
          <ListGroup>
            {placeViews.map(({ place, status }) => (
              <ListRow
                key={place.id}
                icon={place.saved ? 'bookmark-outline' : 'location-outline'}
                title={place.name}
                subtitle={t(`places.status.${status}`)}
                onPress={() => onSelect(place)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
