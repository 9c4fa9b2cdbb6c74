import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BenefitList } from './BenefitList';
import { PurchaseControls } from './PurchaseControls';
import { SubscriptionOptions } from './SubscriptionOptions';
import { useBilling } from '../../hooks/useBilling';
import { useSubscriptionPlans } from '../../hooks/useSubscriptionPlans';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectActivePlaces } from '../../store/places/selectors';
import { showErrorToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { MessageCard } from '../common/MessageCard';
import { ScrollContent, StackScreen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { Row } from '../common/Stack';

function getSubtitleKey(feature, activePlace) {
  if (feature === 'activePlaces' && activePlace) return 'paywall.placeLimitSubtitle';
  return feature === 'upgrade' ? 'paywall.upgradeSubtitle' : 'paywall.subtitle';
}

/** Starter's Paywall for `feature`. `onSettle` receives 'upgraded' or 'replace'. */
export function PlusOffer({ feature, onSettle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [activePlace] = useSelector(selectActivePlaces);
  const { plans, failureCause, reloadPlans } = useSubscriptionPlans();
  const [chosenPlanId, setChosenPlanId] = useState(null);
  const [failureMessage, setFailureMessage] = useState(null);
  const { transaction, purchasePlan, restorePlan } = useBilling((message, outcome) => {
    // `PurchaseControls` shows a pending purchase for as long as it is pending.
    setFailureMessage(outcome === 'pending' ? null : message);
    if (!navigation.isFocused()) showErrorToast(message);
  });
  const selectedPlanId = transaction?.planId ?? chosenPlanId;
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];

  const isFocused = useIsFocused();
  // Waiting for the transaction keeps its toast from replacing the toast of the resumed action.
  const hasUpgraded = useSelector(selectIsPlus) && !transaction;
  useEffect(() => {
    if (hasUpgraded && isFocused) onSettle('upgraded');
  }, [hasUpgraded, isFocused, onSettle]);

  const footer = (
    <>
      {failureMessage && !transaction && (
        <Banner icon="information-circle" message={failureMessage} />
      )}
      {selectedPlan && <PurchaseControls plan={selectedPlan} onPurchase={purchasePlan} />}
      {feature === 'activePlaces' && (
        <Button
          variant="secondary"
          label={t('paywall.replace')}
          isDisabled={transaction?.type === 'purchase'}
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
          message={t(getSubtitleKey(feature, activePlace), { name: activePlace?.name })}
        />
        {plans === null && <Skeleton label={t('common.loading')} height={66} />}
        {failureCause && (
          <MessageCard
            icon={failureCause === 'noPlans' ? 'pricetag-outline' : 'cloud-offline-outline'}
            title={t(`paywall.plansFailure.${failureCause}.title`)}
            message={t(`paywall.plansFailure.${failureCause}.message`)}
            actionLabel={t('common.retry')}
            onAction={reloadPlans}
          />
        )}
        {selectedPlan && (
          <SubscriptionOptions
            plans={plans}
            selectedPlan={selectedPlan}
            isDisabled={transaction !== null}
            onSelect={({ id }) => setChosenPlanId(id)}
          />
        )}
        <BenefitList />
        <AppText variant="footnote" tone="textSecondary" isCentered>
          {t('paywall.renewal')}
        </AppText>
        <Row justify="center" canWrap style={{ marginTop: -12 }}>
          <Button
            variant="plain"
            label={t('paywall.restore')}
            isBusy={transaction?.type === 'restore'}
            isDisabled={transaction?.type === 'purchase'}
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
