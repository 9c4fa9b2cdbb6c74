import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BenefitList } from './BenefitList';
import { SubscriptionOptions } from './SubscriptionOptions';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useSubscriptionPlans } from '../../hooks/useSubscriptionPlans';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { purchaseSubscription, restorePurchases } from '../../store/entitlement/thunks';
import { selectActivePlaces } from '../../store/places/selectors';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { MessageCard } from '../common/MessageCard';
import { ScrollContent, StackScreen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { Row } from '../common/Stack';

const SUBTITLE_KEY_BY_FEATURE = {
  activePlaces: 'paywall.placeLimitSubtitle',
  upgrade: 'paywall.upgradeSubtitle',
};

/** Starter's Paywall for `feature`. `onSettle` receives 'upgraded' or 'replace'. */
export function PlusOffer({ feature, onSettle }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [activePlace] = useSelector(selectActivePlaces);
  const { plans, reloadPlans } = useSubscriptionPlans();
  const [chosenPlan, setChosenPlan] = useState(null);
  const [notice, setNotice] = useState(null);
  const selectedPlan = chosenPlan ?? plans?.[0];

  async function runBilling(thunk) {
    setNotice(null);
    const outcome = await dispatch(thunk);
    const message = t(`paywall.outcome.${outcome}`);
    if (['purchased', 'restored'].includes(outcome)) showSuccessToast(message);
    else setNotice(message);
  }
  const [purchasePlan, isPurchasing] = usePendingAction(() =>
    runBilling(purchaseSubscription(selectedPlan.id)),
  );
  const [restorePlan, isRestoring] = usePendingAction(() => runBilling(restorePurchases()));

  const isFocused = useIsFocused();
  // Waiting for `runBilling` keeps its toast from replacing the toast of the resumed action.
  const hasUpgraded = useSelector(selectIsPlus) && !isPurchasing && !isRestoring;
  useEffect(() => {
    if (hasUpgraded && isFocused) onSettle('upgraded');
  }, [hasUpgraded, isFocused, onSettle]);

  const footer = (
    <>
      {notice && <Banner icon="information-circle" message={notice} />}
      {selectedPlan && (
        <Button
          label={t('paywall.subscribe', {
            price: t(`paywall.price.${selectedPlan.period}`, { price: selectedPlan.priceText }),
          })}
          isBusy={isPurchasing}
          isDisabled={isRestoring}
          onPress={purchasePlan}
        />
      )}
      {feature === 'activePlaces' && (
        <Button
          variant="secondary"
          label={t('paywall.replace')}
          isDisabled={isPurchasing}
          onPress={() => onSettle('replace')}
        />
      )}
    </>
  );

  return (
    <StackScreen title={t('paywall.title')} isModal footer={footer}>
      <ScrollContent style={{ gap: 16 }}>
        <Hero
          icon="sparkles"
          title={t(`paywall.headline.${feature}`)}
          message={t(SUBTITLE_KEY_BY_FEATURE[feature] ?? 'paywall.subtitle', {
            name: activePlace?.name,
          })}
        />
        {plans === null && <Skeleton label={t('common.loading')} height={66} />}
        {plans?.length === 0 && (
          <MessageCard
            icon="pricetag-outline"
            title={t('paywall.noPlansTitle')}
            message={t('paywall.noPlansMessage')}
            actionLabel={t('common.retry')}
            onAction={reloadPlans}
          />
        )}
        {selectedPlan && (
          <SubscriptionOptions plans={plans} selectedPlan={selectedPlan} onSelect={setChosenPlan} />
        )}
        <BenefitList />
        <AppText variant="footnote" tone="textSecondary" isCentered>
          {t('paywall.renewal')}
        </AppText>
        <Row justify="center" canWrap style={{ marginTop: -12 }}>
          <Button
            variant="plain"
            label={t('paywall.restore')}
            isBusy={isRestoring}
            isDisabled={isPurchasing}
            onPress={restorePlan}
          />
          {['terms', 'privacy'].map((topic) => (
            <Button
              key={topic}
              variant="plain"
              label={t(`articles.${topic}.title`)}
              onPress={() => navigation.navigate('Article', { topic })}
            />
          ))}
        </Row>
      </ScrollContent>
    </StackScreen>
  );
}
