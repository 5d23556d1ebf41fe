import { useSessionSync } from '@/account/useSessionSync';
import { useLiveCatalog } from '@/catalog/useLiveCatalog';
import { useEntitlementRefresh } from '@/subscription/useEntitlement';

/** Keeps the app's copies of remote state current, whichever screen is open. */
export function AppSync(): null {
  useEntitlementRefresh();
  useLiveCatalog();
  useSessionSync();
  return null;
}
