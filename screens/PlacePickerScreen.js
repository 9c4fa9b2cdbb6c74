import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText } from '../components/common/AppText';
import { IconButton } from '../components/common/Button';
import { ScrollContent, StackScreen } from '../components/common/Screen';
import { TextField } from '../components/common/TextField';
import { PickerShortcuts } from '../components/places/PickerShortcuts';
import { SearchResults } from '../components/places/SearchResults';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { useSearchCenter } from '../hooks/useSearchCenter';
import { selectPlaces } from '../store/places/slice';

/** Its parameters are those of `usePlaceSelection`. */
export function PlacePickerScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { purpose } = params;
  const [text, setText] = useState('');
  const center = useSearchCenter();
  const search = usePlaceSearch(text, center);
  const selectPlace = usePlaceSelection(params);
  const dropPin = () => navigation.navigate('PinPicker', params);
  const hasSavedPlaces = useSelector(selectPlaces).some(({ saved }) => saved);

  function selectBestMatch() {
    if (search.bestMatch) selectPlace(search.bestMatch);
  }

  return (
    <StackScreen title={t(`picker.title.${purpose}`)}>
      <ScrollContent>
        <TextField
          label={t('picker.search')}
          placeholder={t('picker.placeholder')}
          icon="search"
          value={text}
          // The keyboard would cover a list of saved places.
          autoFocus={!hasSavedPlaces}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setText}
          onSubmitEditing={selectBestMatch}
          accessory={
            text !== '' && (
              <IconButton
                label={t('picker.clear')}
                icon="close-circle"
                onPress={() => setText('')}
              />
            )
          }
        />
        {text.trim() === '' && (
          <PickerShortcuts
            hasStoredPlaces={purpose !== 'save'}
            onSelect={selectPlace}
            onDropPin={dropPin}
          />
        )}
        <SearchResults search={search} center={center} onSelect={selectPlace} onDropPin={dropPin} />
        <AppText variant="footnote" tone="textSecondary" isCentered>
          {t('picker.credit')}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}
