import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { restartApp } from '../../store/device/thunks';
import { eraseUnreadableData } from '../../store/persistence/thunks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ModalSheet } from '../common/ModalSheet';
import { NoticeScreen } from '../common/NoticeScreen';

/** Replaces the app when stored data could not be read, so that nothing overwrites that data. */
export function ReadFailureNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <Button label={t('common.retry')} onPress={() => dispatch(restartApp())} />
      <Button variant="plain" label={t('app.erase')} onPress={() => setIsConfirming(true)} />
    </>
  );
  return (
    <NoticeScreen
      icon="file-tray-outline"
      title={t('app.readFailedTitle')}
      message={t('app.readFailedMessage')}
      footer={footer}
    >
      {isConfirming && (
        <ModalSheet
          title={t('app.eraseTitle')}
          onClose={() => setIsConfirming(false)}
          footer={
            <Button label={t('app.eraseConfirm')} onPress={() => dispatch(eraseUnreadableData())} />
          }
        >
          <AppText>{t('app.eraseMessage')}</AppText>
        </ModalSheet>
      )}
    </NoticeScreen>
  );
}
