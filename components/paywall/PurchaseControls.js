import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsAwaitingApproval } from '../../store/entitlement/selectors';
import { approvalDismissed, selectTransaction } from '../../store/entitlement/slice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

/** The Subscribe button for `plan`, disabled while a purchase runs or waits for approval. */
export function PurchaseControls({ plan, onPurchase }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const transaction = useSelector(selectTransaction);
  const isAwaitingApproval = useSelector(selectIsAwaitingApproval);
  const price = t(`paywall.price.${plan.period}`, { price: plan.priceText });
  return (
    <>
      {isAwaitingApproval && (
        <Banner icon="hourglass-outline" message={t('paywall.outcome.pending')} />
      )}
      <Button
        label={t('paywall.subscribe', { price })}
        isBusy={transaction?.type === 'purchase'}
        isDisabled={isAwaitingApproval || transaction?.type === 'restore'}
        onPress={() => onPurchase(plan)}
      />
      {isAwaitingApproval && (
        <Button
          variant="plain"
          label={t('paywall.dismissApproval')}
          onPress={() => dispatch(approvalDismissed())}
        />
      )}
    </>
  );
}
