import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MAX_PLACE_NAME_LENGTH, parsePlaceName } from '../../domain/placeName';
import { placeDeleted, placeRenamed } from '../../store/places/slice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ModalSheet } from '../common/ModalSheet';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';

/** Renames a saved place, or deletes it after a confirmation. */
export function PlaceEditorSheet({ place, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [text, setText] = useState(place.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { name, error } = parsePlaceName(text);

  function renamePlace() {
    setHasSubmitted(true);
    if (error) return;
    dispatch(placeRenamed({ placeId: place.id, name }));
    onClose();
  }

  function deletePlace() {
    dispatch(placeDeleted({ placeId: place.id }));
    onClose();
  }

  if (isConfirmingDeletion) {
    return (
      <ModalSheet
        title={t('places.delete')}
        onClose={onClose}
        footer={
          <>
            <Button label={t('common.delete')} icon="trash-outline" onPress={deletePlace} />
            <Button
              variant="plain"
              label={t('common.cancel')}
              onPress={() => setIsConfirmingDeletion(false)}
            />
          </>
        }
      >
        <AppText>{t('places.deleteMessage', { name: place.name })}</AppText>
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title={t('places.editTitle')}
      hasUnsavedInput={text !== place.name}
      onClose={onClose}
      footer={
        <>
          <Button label={t('places.rename')} onPress={renamePlace} />
          <Button
            variant="plain"
            label={t('places.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      }
    >
      <Section title={t('places.name')}>
        <TextField
          label={t('places.name')}
          value={text}
          error={
            hasSubmitted &&
            error &&
            t(`places.nameError.${error}`, { maxLength: MAX_PLACE_NAME_LENGTH })
          }
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={renamePlace}
        />
      </Section>
    </ModalSheet>
  );
}
