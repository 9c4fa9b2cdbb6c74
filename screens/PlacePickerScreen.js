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
import { selectPlaces } from '../store/places/slice';

const MAX_QUERY_LENGTH = 200;

/** The `purpose` parameter is that of `usePlaceSelection`. */
export function PlacePickerScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { purpose } = params;
  const [text, setText] = useState('');
  const search = usePlaceSearch(text);
  const selectPlace = usePlaceSelection(purpose);
  const dropPin = () => navigation.navigate('PinPicker', { purpose });
  const hasSavedPlaces = useSelector(selectPlaces).some(({ saved }) => saved);

  function selectFirstResult() {
    const isAnswered = !search.isLoading && search.answeredQuery !== '';
    if (isAnswered && search.places?.length > 0) selectPlace(search.places[0]);
  }

  return (
    <StackScreen title={t(`picker.title.${purpose}`)}>
      <ScrollContent>
        <TextField
          label={t('picker.search')}
          placeholder={t('picker.placeholder')}
          icon="search"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          // The keyboard would cover a list of saved places.
          autoFocus={!hasSavedPlaces}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setText}
          onSubmitEditing={selectFirstResult}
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
        <SearchResults search={search} onSelect={selectPlace} onDropPin={dropPin} />
        <AppText variant="footnote" tone="textSecondary" isCentered>
          {t('picker.credit')}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}
