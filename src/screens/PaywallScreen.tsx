import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { Paywall } from '@/subscription/paywall/Paywall';
import { useEntitlementStatus } from '@/subscription/useEntitlement';

/** The Paywall opened from Profile. A locked lesson shows it in LessonScreen. */
export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const isSubscribed = useEntitlementStatus() === 'active';
  const isFocused = useIsFocused();

  useEffect(() => {
    // goBack pops the top route, which may be a lesson that a link opened above this one.
    if (isSubscribed && isFocused) navigation.goBack();
  }, [isSubscribed, isFocused, navigation]);

  return <Paywall />;
}
