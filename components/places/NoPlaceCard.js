import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/usePlanActions';
import { MessageCard } from '../common/MessageCard';

/** The empty state of every tab that needs a place. */
export function NoPlaceCard() {
  const { t } = useTranslation();
  const { openPicker } = usePlanActions();
  return (
    <MessageCard
      icon="location-outline"
      title={t('plan.noStartTitle')}
      message={t('plan.noStartMessage')}
      actionLabel={t('plan.chooseStart')}
      onAction={() => openPicker('start')}
    />
  );
}
