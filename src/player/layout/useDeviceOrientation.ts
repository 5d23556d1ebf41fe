import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { useEffect, useState } from 'react';

import type { DeviceOrientation, Size } from './posture';

/** Until the device reports its orientation, `screenSize` stands in for it. */
export function useDeviceOrientation(screenSize: Size): DeviceOrientation {
  const [orientation, setOrientation] = useState(Orientation.UNKNOWN);

  useEffect(() => {
    void getOrientationAsync().then(setOrientation);
    const subscription = addOrientationChangeListener(({ orientationInfo }) =>
      setOrientation(orientationInfo.orientation),
    );
    return () => subscription.remove();
  }, []);

  switch (orientation) {
    case Orientation.PORTRAIT_UP:
    case Orientation.PORTRAIT_DOWN:
      return 'portrait';
    case Orientation.LANDSCAPE_LEFT:
    case Orientation.LANDSCAPE_RIGHT:
      return 'landscape';
    case Orientation.UNKNOWN:
      return screenSize.width > screenSize.height ? 'landscape' : 'portrait';
  }
}
