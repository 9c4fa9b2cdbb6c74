import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { NoPlaceCard } from './NoPlaceCard';
import { PlaceEditorSheet } from './PlaceEditorSheet';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePlanActions } from '../../hooks/usePlanActions';
import { usePlusAction } from '../../hooks/usePlusAction';
import { selectPlaceViews } from '../../store/places/selectors';
import { activateStoredPlace, deactivatePlace, savePlace } from '../../store/places/thunks';
import { Button, IconButton } from '../common/Button';
import { ListGroup, ListRow } from '../common/List';
import { Toggle } from '../common/Toggle';

function PlaceRow({ place, status, isActive, onEdit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runAction } = usePlusAction();
  const { planFromPlace } = usePlanActions();
  const [activatePlace, isActivating] = usePendingAction(() =>
    runAction(() => activateStoredPlace(place.id)),
  );
  const { name } = place;
  return (
    <ListRow
      title={name}
      subtitle={t(`places.status.${status}`)}
      onPress={() => planFromPlace(place)}
      control={
        <>
          {place.saved ? (
            <IconButton
              label={t('places.editLabel', { name })}
              icon="create-outline"
              onPress={onEdit}
            />
          ) : (
            <IconButton
              label={t('places.saveLabel', { name })}
              icon="bookmark-outline"
              onPress={() => runAction(() => savePlace(place))}
            />
          )}
          <Toggle
            label={t('places.toggleLabel', { name })}
            isOn={isActive || isActivating}
            isDisabled={isActivating}
            onChange={(isOn) => (isOn ? activatePlace() : dispatch(deactivatePlace(place.id)))}
          />
        </>
      }
    />
  );
}

export function PlusPlaceList() {
  const { t } = useTranslation();
  const { openPicker } = usePlanActions();
  const placeViews = useSelector(selectPlaceViews);
  const [editedPlace, setEditedPlace] = useState(null);
  return (
    <>
      {placeViews.length === 0 ? (
        <NoPlaceCard />
      ) : (
        <ListGroup>
          {placeViews.map((placeView) => (
            <PlaceRow
              key={placeView.place.id}
              {...placeView}
              onEdit={() => setEditedPlace(placeView.place)}
            />
          ))}
        </ListGroup>
      )}
      <Button icon="add" label={t('places.add')} onPress={() => openPicker('save')} />
      {editedPlace && <PlaceEditorSheet place={editedPlace} onClose={() => setEditedPlace(null)} />}
    </>
  );
}
