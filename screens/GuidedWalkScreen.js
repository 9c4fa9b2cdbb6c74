import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ActiveWalk } from '../components/walk/ActiveWalk';
import { WalkRecap } from '../components/walk/WalkRecap';
import { recapClosed, selectGuidedWalk } from '../store/guidedWalk/slice';
import { showErrorToast } from '../utils/toast';

export function GuidedWalkScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const walk = useSelector(selectGuidedWalk);
  const isActive = walk?.state === 'active';

  usePreventRemove(isActive, () => showErrorToast(t('walk.endFirst')));
  useEffect(
    () => () => {
      dispatch(recapClosed());
    },
    [dispatch],
  );

  if (walk === null) return null;
  return isActive ? <ActiveWalk walk={walk} /> : <WalkRecap walk={walk} />;
}
