import { useTranslation } from 'react-i18next';

import { usePlusAction } from '../../hooks/usePlusAction';
import { MessageCard } from '../common/MessageCard';

/** Replaces planning on a desktop without Plus. */
export function DesktopBlockCard() {
  const { t } = useTranslation();
  const { runWithPlus } = usePlusAction();
  return (
    <MessageCard
      icon="desktop-outline"
      title={t('plan.desktopTitle')}
      message={t('plan.desktopMessage')}
      actionLabel={t('plan.startPlanning')}
      onAction={() => runWithPlus('desktop')}
    />
  );
}
