import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { REQUEST_TIMEOUT_MS } from '@/api/useApiClient';
import { withTimeout } from '@/api/withTimeout';
import { subscribeToForeground } from '@/device/foreground';
import type { AppThunk } from '@/store/createAppStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { type Entitlement, type EntitlementStatus, getEntitlementStatus } from './entitlement';
import { entitlementReceived } from './entitlementSlice';

/** The prefix of every query that calls Billing. */
export const BILLING_QUERY_KEY = ['billing'];

function refreshEntitlement(): AppThunk<Promise<Entitlement>> {
  return async (dispatch, getState, { billing }) => {
    const previousEntitlement = getState().entitlement;
    const entitlement = await withTimeout(billing.getEntitlement(), REQUEST_TIMEOUT_MS);
    // A purchase or restore that ended during the call has the newer result.
    if (getState().entitlement === previousEntitlement) dispatch(entitlementReceived(entitlement));
    return entitlement;
  };
}

/** Refreshes the cached entitlement on mount, on return to the foreground and on reconnect. */
export function useEntitlementRefresh(isEnabled = true): { hasRefreshSettled: boolean } {
  const dispatch = useAppDispatch();
  const query = useQuery({
    queryKey: [...BILLING_QUERY_KEY, 'entitlement'],
    queryFn: () => dispatch(refreshEntitlement()),
    enabled: isEnabled,
  });
  return { hasRefreshSettled: query.isFetchedAfterMount };
}

/** Evaluated on every render and on return to the foreground. */
export function useEntitlementStatus(): EntitlementStatus {
  const entitlement = useAppSelector((state) => state.entitlement);
  return useSyncExternalStore(subscribeToForeground, () =>
    getEntitlementStatus(entitlement, new Date()),
  );
}
