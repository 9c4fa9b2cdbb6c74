import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import {
  selectHasPlusExpired,
  selectIsAwaitingApproval,
  selectTier,
} from '../../store/entitlement/selectors';
import { ChoiceSection } from './ChoiceSection';
import { setSubscription } from './thunks';

const SUBSCRIPTION_OPTIONS = [
  { value: 'starter', label: 'Starter' },
  { value: 'plus', label: 'Plus' },
  { value: 'lapsed', label: 'Lapsed' },
];
const OUTCOME_OPTIONS = [
  { value: 'success', label: 'OK' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'pending', label: 'Pending' },
  { value: 'failed', label: 'Failure' },
  { value: 'slow', label: 'Slow' },
];

const selectSubscription = (state) => (selectHasPlusExpired(state) ? 'lapsed' : selectTier(state));

export function BillingControls({ services: { billing } }) {
  const dispatch = useDispatch();
  const subscription = useSelector(selectSubscription);
  const isAwaitingApproval = useSelector(selectIsAwaitingApproval);
  const [nextOutcome, setNextOutcome] = useState(billing.getNextOutcome);

  function changeNextOutcome(outcome) {
    billing.setNextOutcome(outcome);
    setNextOutcome(outcome);
  }

  return (
    <>
      <ChoiceSection
        title="Tier"
        options={SUBSCRIPTION_OPTIONS}
        value={subscription}
        onChange={(value) => dispatch(setSubscription(value))}
      />
      <ChoiceSection
        title="Next purchase or restore"
        options={OUTCOME_OPTIONS}
        value={nextOutcome}
        onChange={changeNextOutcome}
      />
      {isAwaitingApproval && (
        <Button
          variant="secondary"
          label="Approve the pending purchase"
          onPress={billing.approvePendingPurchase}
        />
      )}
    </>
  );
}
