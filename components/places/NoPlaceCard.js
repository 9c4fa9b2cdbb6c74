import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePlanActions } from '../../hooks/usePlanActions';
import { formatPlaceName } from '../../locales/placeText';
import { selectPendingChoice } from '../../store/places/slice';
import { MessageCard } from '../common/MessageCard';

/** The empty state of every tab that needs a place: none is chosen, or its plan has not loaded. */
export function NoPlaceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPicker } = usePlanActions();
  const pendingChoice = useSelector(selectPendingChoice);
  if (pendingChoice) {
    return (
      <MessageCard
        icon="hourglass-outline"
        title={t('places.pendingTitle', { name: formatPlaceName(pendingChoice.place) })}
        message={t('places.pendingMessage')}
        actionLabel={t('places.openPlan')}
        onAction={() => navigation.navigate('Plan')}
      />
    );
  }
  return (
    <MessageCard
      icon="location-outline"
      title={t('places.noStartTitle')}
      message={t('places.noStartMessage')}
      actionLabel={t('places.chooseStart')}
      onAction={() => openPicker('start')}
    />
  );
}
