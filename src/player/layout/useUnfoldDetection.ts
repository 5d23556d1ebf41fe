import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { useAppDispatch } from '@/store/hooks';

import { deviceUnfolded } from './layoutSlice';
import { isUnfoldedSize } from './posture';

/** Records that the device unfolds, since some cover screens have an ordinary phone's shape. */
export function useUnfoldDetection(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    function checkWindowSize(): void {
      if (isUnfoldedSize(Dimensions.get('window'))) dispatch(deviceUnfolded());
    }
    checkWindowSize();
    const subscription = Dimensions.addEventListener('change', checkWindowSize);
    return () => subscription.remove();
  }, [dispatch]);
}
