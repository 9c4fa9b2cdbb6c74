import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { WALK_DISTANCE_LIMIT_M } from '../../domain/walkEligibility';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlusAction } from '../../hooks/usePlusAction';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectIneligibilityReason } from '../../store/guidedWalk/selectors';
import { selectGuidedWalk } from '../../store/guidedWalk/slice';
import {
  checkCanStartWalk,
  getCurrentPlanView,
  startGuidedWalk,
} from '../../store/guidedWalk/thunks';
import { selectSettings } from '../../store/settings/slice';
import { showErrorToast } from '../../utils/toast';
import { RecommendationBanner } from '../aqi/RecommendationBanner';
import { Button } from '../common/Button';
import { ListRow } from '../common/List';
import { ModalSheet } from '../common/ModalSheet';

function StartWalkSheet({ recommendation, onConfirm, onClose }) {
  const { t } = useTranslation();
  const mustStayIndoors = recommendation.code === 'stayIndoors';
  const footer = (
    <>
      <Button
        variant={mustStayIndoors ? 'plain' : 'primary'}
        label={t('walk.startSheet.confirm')}
        onPress={onConfirm}
      />
      <Button
        variant={mustStayIndoors ? 'primary' : 'plain'}
        label={t('walk.startSheet.dismiss')}
        onPress={onClose}
      />
    </>
  );
  return (
    <ModalSheet title={t('walk.startSheet.title')} footer={footer} onClose={onClose}>
      <RecommendationBanner recommendation={recommendation} />
    </ModalSheet>
  );
}

/** Starts a guided walk. Unless a start now is `unrestricted`, it first shows the recommendation. */
export function StartWalkRow({ view: { place, selectedRoute: route }, query }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const isPlus = useSelector(selectIsPlus);
  const { isWatchPaired } = useSelector(selectSettings);
  const hasOpenWalk = useSelector((state) => Boolean(selectGuidedWalk(state)?.startedAt));
  const ineligibilityReason = useSelector((state) =>
    selectIneligibilityReason(state, { place, route }),
  );
  const [shownRecommendation, setShownRecommendation] = useState(null);

  async function startWalk() {
    setShownRecommendation(null);
    if (await runAction(() => startGuidedWalk(query))) navigation.navigate('GuidedWalk');
  }

  async function handlePress() {
    // A reminder tap can open this screen above a walk.
    if (hasOpenWalk) {
      showErrorToast(t('walk.alreadyOpen'));
      navigation.popTo('GuidedWalk');
      return;
    }
    if (!(await runAction(() => checkCanStartWalk({ place, route })))) return;
    const { activityRecommendation } = dispatch(getCurrentPlanView(query));
    if (activityRecommendation.code === 'unrestricted') await startWalk();
    else setShownRecommendation(activityRecommendation);
  }

  function getSubtitle() {
    if (!ineligibilityReason) return isWatchPaired ? null : t('walk.needsWatch');
    const distance = formatter.formatCompactDistance(WALK_DISTANCE_LIMIT_M);
    return t(`walk.ineligible.${ineligibilityReason}`, { distance });
  }

  return (
    <>
      <ListRow
        icon="walk-outline"
        title={t('walk.start')}
        subtitle={getSubtitle()}
        hasPlusTag={!isPlus}
        isDisabled={ineligibilityReason !== null}
        onPress={handlePress}
      />
      {shownRecommendation && (
        <StartWalkSheet
          recommendation={shownRecommendation}
          onConfirm={startWalk}
          onClose={() => setShownRecommendation(null)}
        />
      )}
    </>
  );
}
