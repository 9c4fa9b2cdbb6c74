import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { PlusLimitNotice } from '../components/paywall/PlusLimitNotice';
import { PlusOffer } from '../components/paywall/PlusOffer';
import { usePaywall } from '../contexts/PaywallContext';
import { selectIsPlus } from '../store/entitlement/selectors';

/** Opened only by `openPaywall`. The `feature` parameter names what the user tried. */
export function PaywallScreen({ navigation, route: { params } }) {
  const { settlePaywall } = usePaywall();
  const isPlus = useSelector(selectIsPlus);
  const [wasPlusOnOpen] = useState(isPlus);

  useEffect(() => () => settlePaywall('closed'), [settlePaywall]);

  const closePaywall = useCallback(
    (outcome) => {
      settlePaywall(outcome);
      navigation.goBack();
    },
    [navigation, settlePaywall],
  );

  if (wasPlusOnOpen) return <PlusLimitNotice />;
  return <PlusOffer feature={params.feature} onSettle={closePaywall} />;
}
