import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { PlusLimitNotice } from '../components/paywall/PlusLimitNotice';
import { PlusOffer } from '../components/paywall/PlusOffer';
import { usePaywall } from '../contexts/PaywallContext';
import { selectIsPlus } from '../store/entitlement/selectors';

/** Opened only by `usePlusAction`. The `feature` parameter names what the user tried. */
export function PaywallScreen({ navigation, route: { params } }) {
  const { settlePaywall } = usePaywall();
  const isFocused = useIsFocused();
  const isPlus = useSelector(selectIsPlus);
  const [wasPlusOnOpen] = useState(isPlus);
  const hasUpgraded = isPlus && !wasPlusOnOpen;

  useEffect(() => {
    if (!hasUpgraded || !isFocused) return;
    settlePaywall('upgraded');
    navigation.goBack();
  }, [hasUpgraded, isFocused, navigation, settlePaywall]);

  useEffect(() => () => settlePaywall('closed'), [settlePaywall]);

  function replacePlace() {
    settlePaywall('replace');
    navigation.goBack();
  }

  if (wasPlusOnOpen) return <PlusLimitNotice />;
  return <PlusOffer feature={params.feature} onReplace={replacePlace} />;
}
