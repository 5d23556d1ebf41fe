import { type ReactNode, useEffect } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { Paywall } from '@/subscription/paywall/Paywall';
import { useEntitlementStatus } from '@/subscription/useEntitlement';

/** The Paywall opened from Profile. A locked lesson shows it in LessonScreen. */
export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const isSubscribed = useEntitlementStatus() === 'active';

  useEffect(() => {
    if (isSubscribed) navigation.goBack();
  }, [isSubscribed, navigation]);

  return <Paywall />;
}
