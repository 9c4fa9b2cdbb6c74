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
      title={t('paywall.desktopTitle')}
      message={t('paywall.desktopMessage')}
      actionLabel={t('paywall.startPlanning')}
      onAction={() => runWithPlus('desktop')}
    />
  );
}
