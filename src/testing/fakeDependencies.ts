import { act } from '@testing-library/react-native';

import type { TokenStorage } from '@/account/tokenStorage';
import type { AppDependencies } from '@/dependencies';
import type { Connectivity } from '@/device/connectivity';

import { createFakeVideoDependencies } from './fakeVideoHost';
import { createMemoryFiles } from './memoryFiles';
import { type BillingSwitches, createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createSimulatedSpeech } from '../../dev/fakes/simulatedSpeech';

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const connectivity = {
    isOnline: true,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => listeners.delete(listener);
    },
    async setOnline(isOnline: boolean) {
      connectivity.isOnline = isOnline;
      await act(async () => listeners.forEach((listener) => listener(isOnline)));
    },
  };
  return connectivity satisfies Connectivity;
}

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** A test changes `switches` as the development panel would. */
function createSwitchedBilling(connectivity: { isOnline: boolean }) {
  const switches: BillingSwitches = {
    billingService: 'available',
    purchaseResult: 'success',
    subscription: 'none',
  };
  const billing = createFakeBilling({
    getSwitches: () => switches,
    getIsOnline: () => connectivity.isOnline,
    setSubscription: (subscription) => void (switches.subscription = subscription),
  });
  return { ...billing, switches };
}

export function createFakeDependencies() {
  const connectivity = createFakeConnectivity();
  return {
    apiUrl: 'https://api.example.com',
    billing: createSwitchedBilling(connectivity),
    connectivity,
    files: createMemoryFiles(),
    speech: createSimulatedSpeech(),
    tokenStorage: createMemoryTokenStorage(),
    ...createFakeVideoDependencies(),
  } satisfies AppDependencies;
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;
