import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MIN_WALK_DISTANCE_M } from '../../domain/walkProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { endGuidedWalk } from '../../store/guidedWalk/thunks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ModalSheet } from '../common/ModalSheet';

function EndWalkSheet({ walkedM, onConfirm, onClose }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const message =
    walkedM < MIN_WALK_DISTANCE_M
      ? t('walk.endSheet.tooShort', {
          distance: formatter.formatShortDistance(MIN_WALK_DISTANCE_M),
        })
      : t('walk.endSheet.message', { distance: formatter.formatPreciseDistance(walkedM) });
  const footer = (
    <>
      <Button icon="stop" label={t('walk.endSheet.confirm')} onPress={onConfirm} />
      <Button variant="plain" label={t('walk.endSheet.dismiss')} onPress={onClose} />
    </>
  );
  return (
    <ModalSheet title={t('walk.endSheet.title')} footer={footer} onClose={onClose}>
      <AppText>{message}</AppText>
    </ModalSheet>
  );
}

/** Asks for confirmation, unless the user has reached the finish. */
export function EndWalkButton({ progress: { hasArrived, walkedM } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const endWalk = () => dispatch(endGuidedWalk());
  return (
    <>
      <Button
        icon="stop"
        label={t('walk.endWalk')}
        onPress={hasArrived ? endWalk : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <EndWalkSheet
          walkedM={walkedM}
          onConfirm={endWalk}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
