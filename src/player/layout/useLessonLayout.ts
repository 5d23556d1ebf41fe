import { Dimensions, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { computeFrames, type LessonFrames } from './frames';
import { getHandheldLayout, type Layout, listAvailableLayouts, resolveLayout } from './layoutRules';
import { layoutChosen } from './layoutSlice';
import { type DisplayMetrics, getPosture, isUnfoldedSize } from './posture';
import { useDeviceOrientation } from './useDeviceOrientation';

export interface LessonLayout {
  layout: Layout;
  frames: LessonFrames;
  availableLayouts: Layout[];
  isUnfolded: boolean;
  chooseLayout: (layout: Layout) => void;
  toggleTabletop: () => void;
}

function useDisplayMetrics(): DisplayMetrics {
  const windowSize = useWindowDimensions();
  const screenSize = Dimensions.get('screen');
  const orientation = useDeviceOrientation(screenSize);
  const hasBeenUnfolded = useAppSelector((state) => state.layout.hasBeenUnfolded);
  return { windowSize, screenSize, orientation, hasBeenUnfolded };
}

export function useLessonLayout(): LessonLayout {
  const dispatch = useAppDispatch();
  const display = useDisplayMetrics();
  const insets = useSafeAreaInsets();
  const posture = getPosture(display);
  const override = useAppSelector((state) => state.layout.overridesByPosture[posture]);
  const layout = resolveLayout(display, override);

  function chooseLayout(chosenLayout: Layout): void {
    dispatch(layoutChosen({ posture, layout: chosenLayout }));
  }

  return {
    layout,
    frames: computeFrames(layout, display.windowSize, insets),
    availableLayouts: listAvailableLayouts(display),
    isUnfolded: isUnfoldedSize(display.windowSize),
    chooseLayout,
    toggleTabletop: () =>
      chooseLayout(layout === 'tabletop' ? getHandheldLayout(display) : 'tabletop'),
  };
}
