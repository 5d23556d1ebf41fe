import { type Connectivity, deviceConnectivity } from '@/device/connectivity';

import { getSwitches, subscribeToSwitches } from '../panel/switches';

/** The device's connectivity, unless the panel switches the network off. */
export const switchedConnectivity: Connectivity = {
  subscribe(listener) {
    let isDeviceOnline = true;
    const notifyListener = () => listener(isDeviceOnline && getSwitches().network === 'online');
    const unsubscribeFromSwitches = subscribeToSwitches(notifyListener);
    const unsubscribeFromDevice = deviceConnectivity.subscribe((isOnline) => {
      isDeviceOnline = isOnline;
      notifyListener();
    });
    notifyListener();
    return () => {
      unsubscribeFromSwitches();
      unsubscribeFromDevice();
    };
  },
};
