import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useMemo, useRef } from 'react';

import { useApprovalToast } from '../hooks/useBilling';

const PaywallContext = createContext(null);

export function PaywallProvider({ children }) {
  const navigation = useNavigation();
  useApprovalToast();
  const resolveRef = useRef(null);
  const paywall = useMemo(() => {
    function settlePaywall(outcome) {
      resolveRef.current?.(outcome);
      resolveRef.current = null;
    }
    function openPaywall(feature) {
      settlePaywall('closed');
      navigation.navigate('Paywall', { feature });
      return new Promise((resolve) => {
        resolveRef.current = resolve;
      });
    }
    return { openPaywall, settlePaywall };
  }, [navigation]);
  return <PaywallContext value={paywall}>{children}</PaywallContext>;
}

/**
 * `openPaywall(feature)` resolves to the outcome that the Paywall passes to `settlePaywall`:
 * 'upgraded', 'replace' or 'closed'.
 */
export function usePaywall() {
  return useContext(PaywallContext);
}
